import type { Bilingual } from '@/core/contract/bilingual';
import type { InfoItem, InfoKind } from '@/core/contract/info';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';

import { ImportError } from '../info/importError';
import type { SourceContent } from '../info/imports';
import { completeDrafts, type InfoDraft } from '../info/items';
import type { InputFile } from './parsing/inputFile';

/** A job runs by `cron`, and skips a source read less than `minAgeMs` ago. */
export const CADENCES = {
  live: { cron: '*/2 * * * *', minAgeMs: MINUTE_MS, quietAfterMs: 15 * MINUTE_MS },
  daily: { cron: '17 * * * *', minAgeMs: 23 * HOUR_MS, quietAfterMs: 3 * DAY_MS },
} as const;

/** The port behind which each publisher's format has one adapter. */
export interface FeedFormat {
  /** The format's name on the command line, and the name of its source. */
  name: string;
  description: string;
  kind: InfoKind;
  publisher: Bilingual;
  cadence: keyof typeof CADENCES;
  canBeEmpty?: boolean;
  /** Throws an ImportError for files that are not whole and of this format. */
  parse(files: InputFile[]): InfoDraft[];
  /** Narrows or refuses what the worker has fetched, which is expected to be about the present. */
  reviewFetched?(items: InfoItem[], now: number): InfoItem[];
}

export function readFeed(format: FeedFormat, files: InputFile[], now: number): SourceContent {
  const items = completeDrafts(format.name, format.parse(files), now);
  if (items.length === 0 && !format.canBeEmpty) {
    const names = files.map((file) => file.name).join(', ');
    throw new ImportError(`${names}: no ${format.kind} items found`);
  }
  return {
    source: format.name,
    kind: format.kind,
    items,
    credit: { name: format.publisher, asOf: null },
    // A daily list that the operator imports from a file stays good until it is replaced.
    quietAfterMs: format.cadence === 'live' ? CADENCES.live.quietAfterMs : null,
  };
}
