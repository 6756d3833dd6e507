import { buildFareTable } from '../../../../test/support/fares';
import { toHongKongInstant } from '../../../../test/support/records';
import { fareTablesSchema } from '../../contract/fareTable';
import { isBundledTable, selectFareTable } from '../fareTables';

const PUBLISHED_AT = toHongKongInstant('2027-01-01 12:00');
const TABLES = fareTablesSchema.parse([
  buildFareTable({ version: 'current', effectiveFrom: PUBLISHED_AT, publishedAt: PUBLISHED_AT }),
  buildFareTable({
    version: 'rise',
    effectiveFrom: toHongKongInstant('2027-07-14 00:00'),
    publishedAt: PUBLISHED_AT,
  }),
]);

const selectVersion = (time) =>
  selectFareTable(TABLES, 'urbanTaxi', toHongKongInstant(time)).version;

test('a table published ahead takes over at its effectiveFrom', () => {
  expect(selectVersion('2027-07-13 23:59')).toBe('current');
  expect(selectVersion('2027-07-14 00:00')).toBe('rise');
});

test('a phone with a slow clock uses a table that is already in force on the server', () => {
  expect(selectVersion('2027-01-01 11:00')).toBe('current');
});

test('a type without a published table uses the bundled one', () => {
  expect(isBundledTable(selectFareTable(TABLES, 'ntTaxi', PUBLISHED_AT))).toBe(true);
});
