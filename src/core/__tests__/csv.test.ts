import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { formatCsv } from '../csv';

const parseCsv = (text: string) => parse(text, { bom: true, record_delimiter: '\r\n' });

test('a file starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    formatCsv([
      ['日期', 1],
      [null, undefined],
    ]),
  ).toBe('\uFEFF日期,1\r\n,\r\n');
});

test('text with a comma, quotes, an astral character and a line break is read back whole', () => {
  const note = '紅隧,"𠝹"\n第二行';
  expect(parseCsv(formatCsv([[note, 'end']]))).toEqual([[note, 'end']]);
});

test.each(['=1+1', '+852 9123 4567', '-2+3', '@SUM(A1)', ' =1', '\t=1', '\n=1', '＝1+1'])(
  'the text %j is prefixed so that it is not evaluated',
  (text) => {
    expect(parseCsv(formatCsv([[text]]))).toEqual([[`'${text}`]]);
  },
);

test('a negative number stays a number', () => {
  expect(parseCsv(formatCsv([[-80.5]]))).toEqual([['-80.5']]);
});

test('any text is read back in its own cell, with at most an apostrophe added', async () => {
  const unit = fc.constantFrom(...'",;\t\r\n =+-@\'a隧𠝹');
  await fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const rows = parseCsv(formatCsv([['start', text, 'end']]));
      expect([[['start', text, 'end']], [['start', `'${text}`, 'end']]]).toContainEqual(rows);
    }),
  );
});
