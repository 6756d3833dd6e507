import { findAllMatches, foldVariants, fragment } from './patterns';

/** Private-use characters that overwrite consumed text and record what it was. */
export const MASKS = {
  date: '\ue000',
  flight: '\ue001',
  phone: '\ue002',
  clock: '\ue003',
  other: '\ue004',
} as const;
export const ANY_MASK = fragment`[\ue000-\ue004]`;

/** Overwrites a room or street number: it stays part of an address and matches no number. */
export const ADDRESS_NUMBER = '\ue005';

export type Label =
  | 'pickup'
  | 'dropoff'
  | 'name'
  | 'phone'
  | 'price'
  | 'flight'
  | 'date'
  | 'time'
  | 'arrivalTime'
  | 'departureTime'
  | 'remark'
  | 'ignored';

export interface Span {
  start: number;
  end: number;
}

/** The nearest text on the same line as a span. */
interface Context {
  before: string;
  after: string;
}

export interface Token extends Span, Context {
  /** The match as the sender wrote it. `groups`, `before` and `after` are folded and masked. */
  source: string;
  groups: Partial<Record<string, string>>;
  /** The form label whose value contains the match. */
  label: Label | null;
}

export interface Scanner {
  /** The folded message, with every consumed character masked. */
  getText(): string;
  getSource(span: Span): string;
  getContext(span: Span): Context;
  find(pattern: RegExp): Token[];
  /** Reads each match of `pattern`, and masks those for which `read` does not return null. */
  consume<Value>(pattern: RegExp, read: (token: Token) => Value | null, mask?: string): Value[];
  discard(pattern: RegExp, mask?: string): Token[];
  maskSpans(spans: readonly Span[], mask?: string): void;
  setLabel(span: Span, label: Label): void;
}

const CONTEXT_LENGTH = 32;

/** Field readers share one scanner, so that no character is read as part of two fields. */
export function createScanner(source: string): Scanner {
  let text = foldVariants(source);
  const labels = new Array<Label | null>(source.length).fill(null);

  function getContext({ start, end }: Span): Context {
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    return {
      before: before.slice(before.lastIndexOf('\n') + 1),
      after: text.slice(end, end + CONTEXT_LENGTH).split('\n', 1)[0] ?? '',
    };
  }

  function find(pattern: RegExp): Token[] {
    return findAllMatches(pattern, text).map((match) => {
      const start = match.index;
      const end = start + match[0].length;
      return {
        start,
        end,
        source: source.slice(start, end),
        groups: match.groups ?? {},
        ...getContext({ start, end }),
        label: labels[start] ?? null,
      };
    });
  }

  /** `spans` must be in order and must not overlap. */
  function maskSpans(spans: readonly Span[], mask: string = MASKS.other): void {
    let masked = '';
    for (const { start, end } of spans) {
      masked += text.slice(masked.length, start) + mask.repeat(end - start);
    }
    text = masked + text.slice(masked.length);
  }

  const consume: Scanner['consume'] = (pattern, read, mask) => {
    const consumed: Token[] = [];
    const values = find(pattern).flatMap((token) => {
      const value = read(token);
      if (value === null) return [];
      consumed.push(token);
      return [value];
    });
    maskSpans(consumed, mask);
    return values;
  };

  return {
    getText: () => text,
    getSource: ({ start, end }) => source.slice(start, end),
    getContext,
    find,
    consume,
    discard: (pattern, mask) => consume(pattern, (token) => token, mask),
    maskSpans,
    setLabel: ({ start, end }, label) => void labels.fill(label, start, end),
  };
}
