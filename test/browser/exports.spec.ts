import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

import { SAMPLE_DRIVER_EMAIL } from '../../dev/defaults';
import { seedSampleDriver } from '../../dev/sample/seedSampleDriver';
import { buildClosedShift } from '../support/books';
import { expect, test } from '../support/browser';
import { buildBooking, buildProfile, buildVehicle, toHongKongInstant } from '../support/records';
import { openShiftList } from '../support/shiftList';

const HTML_TEXT = '</p><img src=x><script>document.title="run"</script>&amp;';
const NOTES = ['紅隧,"𠝹"\n第二行', '=1+1', HTML_TEXT];
const NOTED_SHIFTS = NOTES.map((note, index) =>
  buildClosedShift(`2027-02-0${index + 1} 05:00`, {
    hours: 6,
    incomeHkd: 1000.1,
    rentHkd: 450,
    note,
  }),
);

async function downloadFile(phone, buttonName) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

const parseCsv = (bytes) => parse(Buffer.from(bytes), { bom: true, columns: true });
const parseTenths = (text) =>
  Math.round(10 * Number(text.replace('−', '-').replace(/[^\d.-]/g, '')));
const sumTenths = (texts) => texts.reduce((total, text) => total + parseTenths(text), 0);

/** Exports the current tax year's summary and opens it in a new tab. */
async function openSummary(phone) {
  await phone.chooseOption('Tax year');
  await phone.tapButton('Export');
  const { bytes } = await downloadFile(phone, 'Share PDF');
  const summaryPage = await phone.page.context().newPage();
  await summaryPage.setContent(bytes.toString());
  return summaryPage;
}

test("the sample driver's tax year is read back from its CSV as the screen shows it", async ({
  openPhone,
  server,
}) => {
  const now = Date.parse(toHongKongInstant('2026-02-04 12:00'));
  await seedSampleDriver({ ...server.parts, now: () => now });
  const phone = await openPhone();
  await phone.page.clock.install({ time: now });
  await phone.signIn(SAMPLE_DRIVER_EMAIL);
  await phone.openPath('/settings');
  await phone.chooseOption('繁體中文');
  await phone.page.getByRole('heading', { name: '設定', exact: true }).waitFor();
  await phone.openPath('/shifts');
  await phone.chooseOption('課稅年度');
  await phone.tapButton('匯出');
  await phone.chooseOption('逐筆記錄');
  const file = await downloadFile(phone, '分享 CSV');
  await phone.tapButton('返回');

  const rows = parseCsv(file.bytes);
  const sumColumn = (header) => sumTenths(rows.map((row) => row[header]));
  const readFigure = async (testId) =>
    parseTenths(await phone.getByTestId('period-totals').getByTestId(testId).textContent());
  expect(file.name).toBe('Flagfall-2025-04-01-to-2026-03-31.csv');
  expect([...file.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(new Set(rows.map((row) => row['日期'])).size).toBeGreaterThan(70);
  expect(sumColumn('收入（港元）')).toBe(await readFigure('total-income'));
  expect(-sumColumn('支出（港元）')).toBe(await readFigure('total-expenses'));
  expect(sumColumn('淨額（港元）')).toBe(await readFigure('period-net'));
});

test('notes stay whole and stay text in the CSV', async ({ phone, account }) => {
  await openShiftList({ phone, account }, NOTED_SHIFTS);
  await phone.tapButton('Export');
  const rows = parseCsv((await downloadFile(phone, 'Share CSV')).bytes);
  expect(rows.map((row) => row.Note).filter(Boolean)).toEqual([NOTES[0], "'=1+1", HTML_TEXT]);
});

test("notes and the driver's name stay text in the summary", async ({ phone, account }) => {
  const updatedAt = toHongKongInstant('2026-01-07 00:00');
  await account.put('/profile', buildProfile({ displayName: '<b>Chan</b>', updatedAt }));
  await openShiftList({ phone, account }, NOTED_SHIFTS);
  const summaryPage = await openSummary(phone);
  const text = await summaryPage.locator('body').innerText();
  for (const expected of ['<b>Chan</b>', ...NOTES]) expect(text).toContain(expected);
  await expect(summaryPage.locator('script, img, b')).toHaveCount(0);
});

test('the summary totals the tax year by month, method and kind', async ({ phone, account }) => {
  const previousYearShift = buildClosedShift('2026-03-31 17:00', { incomeHkd: 5000 });
  await openShiftList({ phone, account }, [previousYearShift, ...NOTED_SHIFTS]);
  const summaryPage = await openSummary(phone);
  expect(await summaryPage.locator('tbody tr:last-child').allInnerTexts()).toEqual([
    'Total\t3\t18.0\t3,000.3\t1,350.0\t1,650.3',
    'Total\t3,000.3\t0.0\t0.0\t0.0\t0.0\t0.0\t3,000.3',
    'Total\t0.0\t0.0\t1,350.0\t0.0\t0.0\t1,350.0',
  ]);
});

test('any range of dates is exported offline, with both ends included', async ({
  phone,
  account,
}) => {
  await openShiftList({ phone, account }, NOTED_SHIFTS);
  await phone.tapButton('Export');
  await expect(phone.getByTestId('export-net')).toHaveText('HK$1,650.3');
  await expect(phone.getText('Restoring')).toHaveCount(0);
  await phone.setOffline(true);
  await phone.page.getByLabel(/^From date/).fill('2027-02-02');
  await phone.page.getByLabel(/^To date/).fill('2027-02-03');
  const rows = parseCsv((await downloadFile(phone, 'Share CSV')).bytes);
  expect([...new Set(rows.map((row) => row.Date))]).toEqual(['2027-02-02', '2027-02-03']);
});

test('a To date before the From date is refused beside its field', async ({ phone, account }) => {
  await openShiftList({ phone, account }, NOTED_SHIFTS);
  await phone.tapButton('Export');
  await phone.page.getByLabel(/^To date/).fill('2027-01-31');
  await expect(phone.page.getByRole('alert')).toHaveText(
    'Choose a date on or after the From date.',
  );
  await expect(phone.getButton('Share CSV')).toBeDisabled();
});

test('during an unfinished restore, an export asks first and is marked incomplete', async ({
  phone,
  account,
}) => {
  await phone.page.route(/\/changes\?/, (route) => route.abort());
  await phone.signIn(account.email);
  await phone.tapButton('Start');
  await phone.getButton('Stop').waitFor();
  await phone.openPath('/shifts/export');
  await phone.tapButton('Share PDF');
  await expect(phone.page.getByRole('alert')).toContainText('may not have reached this phone');
  expect(await phone.readDeviceLog('shareFile')).toEqual([]);

  const file = await downloadFile(phone, 'Export only what is here');
  expect(file.name).toContain('INCOMPLETE');
  expect(file.bytes.toString()).toContain('Incomplete: some records');
});

test('Settings exports every kind of record', async ({ phone, account }) => {
  const [vehicle, booking] = [buildVehicle(), buildBooking()];
  await account.put(`/vehicles/${vehicle.id}`, vehicle);
  await account.put(`/bookings/${booking.id}`, booking);
  await openShiftList({ phone, account }, [
    buildClosedShift('2020-06-01 17:00', { incomeHkd: 900 }),
  ]);
  await phone.openPath('/settings/privacy');
  const { bytes } = await downloadFile(phone, 'Export all my records');

  const tables = Object.entries(unzipSync(bytes)).map(([name, content]) => [
    name,
    parseCsv(content),
  ]);
  expect(Object.fromEntries(tables)).toEqual({
    'shifts.csv': [expect.objectContaining({ Date: '2020-06-01', 'Income (HK$)': '900' })],
    'bookings.csv': [
      expect.objectContaining({ Passenger: 'Ms Lee', 'Contact phone': "'+85291234567" }),
    ],
    'vehicles.csv': [expect.objectContaining({ Plate: 'UX 2718' })],
    'profile.csv': [expect.objectContaining({ 'Your name': 'Chan' })],
  });
});
