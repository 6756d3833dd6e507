import { readFeed } from '../feedFormat';
import { FEED_FORMATS } from '../formats';

export const findFormat = (name) => FEED_FORMATS.find((format) => format.name === name);

/** Parses texts, or values as JSON, as the files of one import. */
export function parseFeed(formatName, ...contents) {
  const files = contents.map((content) => ({
    name: 'feed',
    text: typeof content === 'string' ? content : JSON.stringify(content),
  }));
  return readFeed(findFormat(formatName), files, 0).items;
}

export const toHongKongInstant = (text) =>
  new Date(`${text.replace(' ', 'T')}+08:00`).toISOString();
