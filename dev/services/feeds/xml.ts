import { toWallClock } from '@/core/time';

export function buildElement(
  name: string,
  fields: Record<string, string | number>,
  id?: number,
): string {
  const children = Object.entries(fields).map(
    ([field, value]) => `<${field}><![CDATA[${value}]]></${field}>`,
  );
  return `<${name}${id === undefined ? '' : ` id="${id}"`}>${children.join('')}</${name}>`;
}

export function buildDocument(root: string, elements: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<${root}>\n${elements.join('\n')}\n</${root}>`;
}

/** Hong Kong time without an offset, as the Transport Department writes it. */
export function formatFeedTime(time: number): string {
  return toWallClock(time).format('YYYY-MM-DDTHH:mm:00');
}
