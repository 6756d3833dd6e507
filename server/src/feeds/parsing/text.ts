import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';

import type { Bilingual } from '@/core/contract/bilingual';

export const LINE_BREAK_TAG = /<\/?br ?\/?>/gi;

const MAX_FEED_TEXT_LENGTH = 5000;
const MAX_PARSED_TEXT_LENGTH = 300;
const BLANK_MARKER = /^(n\/a|n\.a\.?|\?+)$/i;
const CONTROL_CHARACTER = /[^\P{Cc}\n\t]|\p{Cs}|[\u200b\ufeff]/gu;
const RADICAL = /[\u2e80-\u2fdf]/g;

/** The supplementary radicals in Hong Kong place names, which NFKC leaves unchanged. */
const SUPPLEMENTARY_RADICALS: Record<string, string> = {
  '\u2ea0': '民',
  '\u2ec4': '西',
  '\u2ec6': '角',
  '\u2ed1': '長',
  '\u2ed8': '青',
};

/** Tidies spacing, and turns radicals into the characters that they stand for, so search finds them. */
export function cleanText(text: string): string {
  const cleaned = text
    .normalize('NFC')
    .replace(CONTROL_CHARACTER, '')
    .replace(RADICAL, (radical) => SUPPLEMENTARY_RADICALS[radical] ?? radical.normalize('NFKC'))
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
  return BLANK_MARKER.test(cleaned) ? '' : cleaned;
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${cleanText(text.slice(0, maxLength - 1))}…`;
}

/** A published text field, which may hold HTML. An absent or blank field is the empty string. */
export const feedTextSchema = z
  .string()
  .nullish()
  .transform((text) => {
    const decoded = decodeHTMLStrict(text ?? '').replace(LINE_BREAK_TAG, '\n');
    return truncateText(cleanText(decoded).replaceAll(' ,', ','), MAX_FEED_TEXT_LENGTH);
  });

export const requiredTextSchema = feedTextSchema.refine((text) => text !== '', 'missing');

export function toBilingual(zh: string | undefined, en: string | undefined): Bilingual {
  return { ...(zh && { zh }), ...(en && { en }) };
}

export function toOptionalBilingual(
  zh: string | undefined,
  en: string | undefined,
): Bilingual | null {
  return zh || en ? toBilingual(zh, en) : null;
}

/** A text field read by `parse`, which returns null for text that is not `expected`. */
export function createParsedSchema<Value>(
  parse: (text: string) => Value | null,
  expected: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = text.length <= MAX_PARSED_TEXT_LENGTH ? parse(text.trim()) : null;
    if (value !== null) return value;
    context.addIssue(`expected ${expected}, found "${truncateText(text, 60)}"`);
    return z.NEVER;
  });
}

/** Files `text` as Chinese if it has a Chinese character, and as English otherwise. */
export function tagLanguage(text: string): Bilingual {
  return /\p{Script=Han}/u.test(text) ? { zh: text } : toBilingual(undefined, text);
}
