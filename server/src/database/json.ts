import {
  Column,
  getTableColumns,
  is,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

const COMMA = sql`, `;

/** A JSON object of `fields`, with each timestamp in the form of an `Instant`. */
export function buildJsonObject(fields: Record<string, Column | SQL>): SQL {
  const items = Object.entries(fields).map(([key, field]) => {
    const isTimestamp = is(field, Column) && field.getSQLType().startsWith('timestamp');
    const value = isTimestamp
      ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : field;
    return sql`${value} as ${sql.identifier(key)}`;
  });
  return sql`(select to_json(fields) from (select ${sql.join(items, COMMA)}) fields)`;
}

/**
 * Selects rows for `table` from `json`, an array of objects keyed like the table's columns, joined
 * with `source`. A column named in `sourceValues` takes that value instead.
 */
export function selectJsonRows(
  table: PgTable,
  json: Placeholder,
  source: SQLWrapper,
  sourceValues: Record<string, SQLWrapper>,
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map(([key]) => sourceValues[key] ?? sql`item.${sql.identifier(key)}`);
  const types = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select ${sql.join(values, COMMA)}
    from ${source}, json_to_recordset(${json}) as item(${sql.join(types, COMMA)})`;
}
