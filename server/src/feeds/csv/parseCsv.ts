import { pickText, type Bilingual } from '@/core/contract/bilingual';
import type { InfoKind } from '@/core/contract/info';

import { ImportError } from '../../info/importError';
import { hashContent, type InfoDraft } from '../../info/items';
import { parseClockTime } from '../parsing/dates';
import type { InputFile } from '../parsing/inputFile';
import { tagLanguage } from '../parsing/text';
import { normalizeDateCells, type DateOrder } from './dateCells';
import type { CsvLayout } from './layout';
import { CSV_LAYOUTS } from './layouts';
import { readTable, type Cell, type Row, type Table } from './table';

const BILINGUAL_FIELDS = ['title', 'body', 'district', 'venue', 'shortName'];
const SAME_DAY_FIELDS = ['scheduledAt', 'startAt', 'endAt'];

export interface CsvResult {
  drafts: InfoDraft[];
  ignoredHeaders: string[];
}

/** Joins the languages of a field, and a time of day with the row's `date`. */
function collectFields(cells: Cell[]): Record<string, string | Bilingual> {
  const date = cells.find((cell) => cell.field === 'date')?.text;
  const texts: Record<string, string> = {};
  const bilinguals: Record<string, Bilingual> = {};
  for (const { field, language, text } of cells) {
    if (BILINGUAL_FIELDS.includes(field)) {
      bilinguals[field] = {
        ...bilinguals[field],
        ...(language ? { [language]: text } : tagLanguage(text)),
      };
    } else {
      const isTimeOfDay =
        SAME_DAY_FIELDS.includes(field) && parseClockTime(text.normalize('NFKC')) !== null;
      texts[field] = date && isTimeOfDay ? `${date} ${text}` : text;
    }
  }
  return { ...texts, ...bilinguals };
}

function parseRow({ location, cells }: Row, layout: CsvLayout, table: Table): InfoDraft {
  const fields = collectFields(cells);
  const result = layout.rowSchema.safeParse(fields);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const column = table.columns.find(({ field }) => field === issue?.path[0]);
  if (!column) throw new ImportError(`${location}: ${issue?.message}`);
  const problem = column.field in fields ? issue?.message : 'the cell is empty';
  throw new ImportError(`${location}, column "${column.header}": ${problem}`);
}

export function parseCsv(file: InputFile, kind: InfoKind, dateOrder?: DateOrder): CsvResult {
  const layout = CSV_LAYOUTS[kind];
  const table = readTable(file, layout.fields);
  const missingField = layout.requiredFields.find(
    (field) => !table.columns.some((column) => column.field === field),
  );
  if (missingField)
    throw new ImportError(`${file.name}: no "${missingField}" column, which ${kind} items need`);
  if (table.rows.length === 0) throw new ImportError(`${file.name}: no rows under the header`);

  const idCounts = new Map<string, number>();
  const drafts = normalizeDateCells(table.rows, dateOrder).map((row) => {
    const draft = parseRow(row, layout, table);
    // Without an id the title identifies the row, so that a new price counts as a change.
    const baseId = draft.id || hashContent(pickText(draft.title, 'en')).slice(0, 12);
    const count = (idCounts.get(baseId) ?? 0) + 1;
    idCounts.set(baseId, count);
    if (draft.id && count > 1)
      throw new ImportError(`${row.location}: the id "${draft.id}" is used twice`);
    return { ...draft, id: count === 1 ? baseId : `${baseId}-${count}` };
  });
  return { drafts, ignoredHeaders: table.ignoredHeaders };
}
