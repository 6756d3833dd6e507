import { buildClosedShift } from '../support/books';
import { expect, test } from '../support/browser';
import { buildIncome, toHongKongInstant } from '../support/records';
import { buildDailyShifts, openShiftList, TWO_WEEKS } from '../support/shiftList';

test('an empty period says so and offers to add a shift', async ({ phone, account }) => {
  await openShiftList({ phone, account }, []);
  await expect(phone.getText('No shifts in this period')).toBeVisible();
  await expect(phone.getButton('Add a past shift')).toBeVisible();
});

test('at 02:00 on Monday, the open shift is one row under Sunday', async ({ phone, account }) => {
  const incomeLines = [
    buildIncome({ amountHkd: 800, at: toHongKongInstant('2027-01-31 22:00') }),
    buildIncome({ amountHkd: 600, at: toHongKongInstant('2027-02-01 01:00') }),
  ];
  const shift = buildClosedShift('2027-01-31 17:00', { endAt: null, incomeLines });
  await openShiftList({ phone, account }, [shift], '2027-02-01 02:00');
  await expect(phone.getByTestId('shift-row')).toHaveText(['Sun 31 Jan17:00–now · 2 fares1,400']);
});

for (const [unit, currentName, earlierName] of [
  ['Week', '1–7 Feb', '25–31 Jan'],
  ['Month', 'February 2027', 'January 2027'],
]) {
  test(`a shift counts once, in the ${unit} of its Hong Kong start`, async ({ phone, account }) => {
    await openShiftList({ phone, account }, [
      buildClosedShift('2027-01-31 17:00', { incomeHkd: 1400 }),
      buildClosedShift('2027-02-01 06:00', { incomeHkd: 900 }),
    ]);
    await phone.chooseOption(unit);
    await expect(phone.getByTestId('period-name')).toHaveText(currentName);
    await expect(phone.getByTestId('period-net')).toHaveText('HK$900');
    await expect(phone.getByTestId('shift-row')).toHaveText([/^Mon 1 Feb/]);
    await phone.tapButton('Earlier');
    await expect(phone.getByTestId('period-name')).toHaveText(earlierName);
    await expect(phone.getByTestId('period-net')).toHaveText('HK$1,400');
    await expect(phone.getByTestId('shift-row')).toHaveText([/^Sun 31 Jan/]);
  });
}

test('stepping forward stops at the current period', async ({ phone, account }) => {
  await openShiftList({ phone, account }, []);
  await phone.tapButton('Earlier');
  await phone.tapButton('Later');
  await expect(phone.getByTestId('period-name')).toHaveText('1–7 Feb');
  await expect(phone.getButton('Later')).toBeDisabled();
});

test('two shifts of one day share a date and a day total', async ({ phone, account }) => {
  await openShiftList({ phone, account }, [
    buildClosedShift('2027-02-01 06:00', { hours: 4, incomeHkd: 500.5 }),
    buildClosedShift('2027-02-01 17:00', { incomeHkd: 1000 }),
  ]);
  await expect(phone.getByTestId('day-total')).toHaveText('Mon 1 Feb · 2 shifts1,500.5');
  await expect(phone.getByTestId('shift-row')).toHaveText([/^17:00–05:00/, /^06:00–10:00/]);
});

test('the overview compares each figure with the period before', async ({ phone, account }) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await expect(phone.getByTestId('hourly-net')).toHaveText('HK$50 an hour');
  await expect(phone.getText('HK$200 more than this time last week')).toBeVisible();
  await phone.tapButton('Breakdown');
  await expect(phone.getByTestId('comparison-change')).toHaveText([
    '+200',
    '−30',
    '+800',
    '+600',
    '+10 h',
  ]);
});

test('the breakdown lists income by method and expenses by kind', async ({ phone, account }) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await phone.tapButton('Breakdown');
  await expect(phone.getByTestId('category-row')).toHaveText([
    'Cash · 75%1,500',
    'Octopus · 25%500',
    'Rent · 90%900',
    'Fuel · 10%100',
  ]);
});

test('a loss is drawn below the zero line', async ({ phone, account }) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  const getBarBox = (name) =>
    phone
      .getButton(name)
      .locator('..')
      .locator('rect')
      .evaluate((rect) => {
        const { y, height } = rect.getBBox();
        return { top: y, bottom: y + height };
      });
  const loss = await getBarBox('Tue 2 Feb, Net −HK$250 · 1 shift');
  const gain = await getBarBox('Mon 1 Feb, Net HK$1,250 · 1 shift');
  expect(loss.top).toBeCloseTo(gain.bottom);
});

test('tapping a bar narrows the list to its shifts', async ({ phone, account }) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await phone.tapButton(/^Mon 1 Feb, Net/);
  await expect(phone.getByTestId('shift-row')).toHaveText([/^Mon 1 Feb/]);
  await phone.tapButton('Show all shifts');
  await expect(phone.getByTestId('shift-row')).toHaveCount(2);
});

test("a month opens from its bar in the tax year's chart", async ({ phone, account }) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await phone.chooseOption('Tax year');
  await phone.tapButton('January 2027, Net HK$800 · 1 shift');
  await phone.tapButton('Open');
  await expect(phone.getByTestId('period-name')).toHaveText('January 2027');
});

test('the latest shift shows without scrolling at 360 by 640', async ({ openPhone, account }) => {
  const phone = await openPhone({ viewport: { width: 360, height: 640 } });
  await openShiftList({ phone, account }, TWO_WEEKS);
  await expect(phone.getByTestId('shift-row').first()).toBeInViewport({ ratio: 0.8 });
});

test('a long list renders its last rows only once scrolled to them', async ({ phone, account }) => {
  await openShiftList({ phone, account }, buildDailyShifts('2026-04-01', 120));
  await phone.chooseOption('Tax year');
  await expect(phone.getByTestId('period-net')).toHaveText('HK$42,000');
  const oldestRow = phone.getByTestId('shift-row').filter({ hasText: 'Wed 1 Apr' });
  await expect(oldestRow).toHaveCount(0);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(oldestRow).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a shift added to another week brings that week into view', async ({ phone, account }) => {
  await openShiftList({ phone, account }, [], '2027-02-01 12:00');
  await phone.getText('No shifts in this period').waitFor();
  await phone.tapButton('Add a past shift');
  await phone.fillField('Total income', '1200');
  await phone.tapButton('Save');
  await phone.tapButton('Done');
  await expect(phone.getByTestId('shift-row')).toHaveText([/^Sun 31 Jan.*1,200$/]);
});

test('a shift is marked until it is uploaded', async ({ phone, account }) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await phone.getByTestId('shift-row').first().click();
  await phone.setOffline(true);
  await phone.fillField('Note', 'Flat tyre');
  await phone.tapButton('Save');
  const marks = phone.page.getByLabel('Only on this phone');
  await expect(marks).toHaveCount(1);
  await expect(phone.getText('not uploaded yet')).toBeVisible();
  await phone.setOffline(false);
  await expect(marks).toHaveCount(0);
});

test('an unreadable shift is reported, and comes back from the server', async ({
  phone,
  account,
}) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await expect(phone.getByTestId('shift-row')).toHaveCount(2);
  await expect(phone.getText('Restoring')).toHaveCount(0);
  await phone.page.evaluate(async (key) => {
    const awaitResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find((info) => info.name.startsWith('account-'));
    const database = await awaitResult(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    const transaction = database.transaction(storeName, 'readwrite');
    transaction.objectStore(storeName).put('{', key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, `shift:${TWO_WEEKS[1].id}`);
  await phone.page.reload();
  await expect(phone.page.getByRole('alert')).toContainText('damaged');
  await expect(phone.getByTestId('shift-row')).toHaveCount(2);
});
