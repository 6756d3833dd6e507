import { CsvError, parse } from 'csv-parse/sync';

import { ImportError } from '../../info/importError';
import type { InputFile } from '../parsing/inputFile';
import { MAX_ROW_COUNT } from '../parsing/rows';
import { cleanText } from '../parsing/text';
import { matchHeader, type Column } from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_HEADER_OFFSET = 20_000;
const MAX_ROW_LENGTH = 50_000;
const MAX_COLUMN_COUNT = 1024;

export interface Cell extends Column {
  text: string;
}

export interface Row {
  /** The file and the row number that a spreadsheet shows. */
  location: string;
  /** The cells that are not blank. */
  cells: Cell[];
}

export interface Table {
  columns: Column[];
  ignoredHeaders: string[];
  rows: Row[];
}

function countKnownHeaders(record: string[], fields: string[]): number {
  return record.filter((header) => matchHeader(header, fields)).length;
}

function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(1, ...scores))];
}

/** The delimiter that splits one of the first lines into the most known headers. */
function findDelimiter(text: string, fields: string[]): string | undefined {
  const lines = text.slice(0, MAX_HEADER_OFFSET).split(/\r\n?|\n/, MAX_HEADER_LINE_NUMBER);
  return findBest(DELIMITERS, (delimiter) =>
    Math.max(...lines.map((line) => countKnownHeaders(line.split(delimiter), fields))),
  );
}

function parseRecords(file: InputFile, delimiter: string): string[][] {
  try {
    return parse(file.text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      max_record_size: MAX_ROW_LENGTH,
      ignore_last_delimiters: MAX_COLUMN_COUNT,
      to: MAX_ROW_COUNT + 1,
    }).map((record) => record.map(cleanText));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError(`${file.name}, row ${Number(error.records) + 1}: ${error.message}`);
  }
}

function requireDistinctColumns(file: InputFile, columns: Column[]): void {
  const groups = Map.groupBy(columns, ({ field, language }) => `${field} ${language}`);
  const repeated = [...groups.values()].find((group) => group.length > 1);
  if (!repeated) return;
  const headers = repeated.map(({ header }) => `"${header}"`).join(' and ');
  throw new ImportError(`${file.name}: the columns ${headers} mean the same. Keep one.`);
}

/** Reads the rows under the header, which is the row near the top that names the most `fields`. */
export function readTable(file: InputFile, fields: string[]): Table {
  const delimiter = findDelimiter(file.text, fields);
  const records = delimiter === undefined ? [] : parseRecords(file, delimiter);
  if (records.length > MAX_ROW_COUNT)
    throw new ImportError(`${file.name}: more than ${MAX_ROW_COUNT} rows`);
  const headers = findBest(records.slice(0, MAX_HEADER_LINE_NUMBER), (record) =>
    countKnownHeaders(record, fields),
  );
  if (!headers) throw new ImportError(`${file.name}: no header row with a "title" column`);

  const matches = headers.map((header) => matchHeader(header, fields));
  const columns = matches.filter((column) => column !== undefined);
  requireDistinctColumns(file, columns);

  const headerIndex = records.indexOf(headers);
  const rows = records.flatMap((record, index): Row[] => {
    const isBlank = record.every((text) => text === '');
    if (index <= headerIndex || isBlank || record.join() === headers.join()) return [];
    const location = `${file.name}, row ${index + 1}`;
    const counts = `${record.length} cells under ${headers.length} headers`;
    if (record.slice(headers.length).some(Boolean)) {
      throw new ImportError(`${location}: ${counts}. Quote text that contains "${delimiter}".`);
    }
    const isUnterminated = index === records.length - 1 && !/[\r\n]/.test(file.text.slice(-1));
    if (isUnterminated && record.length < headers.length) {
      throw new ImportError(`${location}: ${counts}. The file is cut off.`);
    }
    const cells = record.flatMap((text, columnIndex) => {
      const column = matches[columnIndex];
      return column && text !== '' && text !== '-' ? { ...column, text } : [];
    });
    return [{ location, cells }];
  });

  const ignoredHeaders = headers.filter((header, index) => header !== '' && !matches[index]);
  return { columns, ignoredHeaders, rows };
}
