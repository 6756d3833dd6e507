import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseMessage } from './parseMessage';

// Made-up messages with model-labelled values. An empty cell is null, and `?` is not compared.
const [header, ...rows] = readFileSync(join(__dirname, 'messages.tsv'), 'utf8')
  .split('\n')
  .filter((line) => line !== '')
  .map((line) => line.split('\t'));
const fieldNames = header.slice(2);

test.each(rows.map(([now, text, ...cells]) => ({ now, text, cells })))(
  'reads $text',
  ({ now, text, cells }) => {
    const booking = parseMessage(text.replaceAll('\\n', '\n'), now);

    const actualCells = fieldNames.map((field, index) =>
      cells[index] === '?' ? '?' : String(booking[field] ?? ''),
    );
    expect(actualCells).toEqual(cells);
  },
);
