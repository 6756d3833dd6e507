import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import * as fc from 'fast-check';

import { INFO_KINDS } from '@/core/contract/info';

import { startFeedServer } from '../../../../dev/services/feeds/feedServer';
import { ImportError } from '../../info/importError';
import { completeDrafts } from '../../info/items';
import { CSV_LAYOUTS } from '../csv/layouts';
import { parseCsv } from '../csv/parseCsv';
import { downloadFile, expandDatePlaceholder } from '../download';
import { FEED_FORMATS } from '../formats';
import { parseFeed } from './feedFiles';

const NOW = Date.parse('2027-03-01T04:00:00Z');
const PARAMETERS = { seed: 1, numRuns: 40 };
const fraction = fc.integer({ min: 0, max: 9999 }).map((value) => value / 10_000);

const textsByFormat = {};
before(async () => {
  const feedServer = await startFeedServer(() => NOW);
  for (const { format, urls } of feedServer.feeds) {
    const files = await Promise.all(
      urls.map((url) => downloadFile(expandDatePlaceholder(url, NOW)[0])),
    );
    textsByFormat[format.name] = files.map((file) => file.text);
  }
  await feedServer.close();
});

function assertReadOrRefused(parse) {
  try {
    parse();
  } catch (error) {
    assert.ok(error instanceof ImportError, error);
  }
}

for (const { name } of FEED_FORMATS) {
  test(`${name} refuses a file that is cut off anywhere`, async () => {
    const [text, ...others] = textsByFormat[name];
    const property = fc.property(fraction, (position) => {
      assert.throws(
        () => parseFeed(name, text.slice(0, position * text.length), ...others),
        ImportError,
      );
    });
    await fc.assert(property, PARAMETERS);
  });

  test(`${name} refuses the files of every other format`, () => {
    for (const other of FEED_FORMATS.filter((format) => format.name !== name)) {
      assert.throws(() => parseFeed(name, ...textsByFormat[other.name]), ImportError);
    }
  });

  test(`${name} reads or refuses a file with overwritten characters`, async () => {
    const [text, ...others] = textsByFormat[name];
    const property = fc.property(
      fraction,
      fc.stringMatching(/^[-\d:<>"a ]{1,3}$/),
      (position, noise) => {
        const index = Math.floor(position * text.length);
        const damaged = text.slice(0, index) + noise + text.slice(index + noise.length);
        assertReadOrRefused(() => parseFeed(name, damaged, ...others));
      },
    );
    await fc.assert(property, PARAMETERS);
  });
}

const cell = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constantFrom(
    '4',
    '24:00',
    'CX5',
    '2027-03-25 20:15',
    '2027-02-30',
    '0001-01-01',
    '9999-12-31',
    '"',
  ),
);

for (const kind of INFO_KINDS) {
  test(`a ${kind} spreadsheet with arbitrary cells is read or refused`, async () => {
    const { fields, requiredFields } = CSV_LAYOUTS[kind];
    const property = fc.property(
      fc.subarray(fields, { maxLength: 3 }),
      fc.array(cell, { minLength: 6 }),
      (extraFields, cells) => {
        const headers = [...new Set([...requiredFields, ...extraFields])];
        const text = `${headers}\n${cells.slice(0, headers.length)}`;
        assertReadOrRefused(() =>
          completeDrafts('csv', parseCsv({ name: 'file', text }, kind).drafts, NOW),
        );
      },
    );
    await fc.assert(property, { ...PARAMETERS, numRuns: 300 });
  });
}
