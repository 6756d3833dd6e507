import { z } from 'zod';

import { readSettings } from '../settings';
import type { FeedFormat } from './feedFormat';
import { FEED_FORMATS } from './formats';

/** A format with the addresses that the operator has set for it. */
export interface Feed {
  format: FeedFormat;
  urls: string[];
}

export const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected an http:// or https:// address',
});

const urlListSchema = z
  .string()
  .transform((text) => text.trim().split(/[\s,]+(?=https?:)|\s+/))
  .pipe(z.array(httpUrlSchema))
  .optional();

/** `td-traffic` is set by `FEED_TD_TRAFFIC`. */
export function getSettingName(format: FeedFormat): string {
  return `FEED_${format.name.toUpperCase().replaceAll('-', '_')}`;
}

export function readFeedSettings(environment: Record<string, string | undefined>): Feed[] {
  const shape = Object.fromEntries(
    FEED_FORMATS.map((format) => [getSettingName(format), urlListSchema]),
  );
  const settings = readSettings(z.object(shape), environment);
  return FEED_FORMATS.flatMap((format) => {
    const urls = settings[getSettingName(format)];
    return urls ? { format, urls } : [];
  });
}
