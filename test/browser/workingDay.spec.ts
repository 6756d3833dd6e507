import { expect, test } from '../support/browser';
import { buildIncome, buildShift, buildVehicle, toHongKongInstant } from '../support/records';

async function startShift(phone, account) {
  const vehicle = buildVehicle();
  await account.put(`/vehicles/${vehicle.id}`, vehicle);
  await phone.signIn(account.email);
  await phone.tapButton('Start');
}

async function openStoredShift(phone, account, [startAt, endAt]) {
  const shift = buildShift({
    startAt: toHongKongInstant(startAt),
    endAt: toHongKongInstant(endAt),
    incomeLines: [buildIncome()],
  });
  await account.put(`/shifts/${shift.id}`, shift);
  await phone.page.clock.install({ time: toHongKongInstant('2027-02-03 12:00') });
  await phone.signIn(account.email);
  await phone.tapButton(/^Last shift/);
}

async function doubleTap({ page }, button) {
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  // Dispatched in the page, so that the taps stay 100 ms apart on a busy machine.
  await page.evaluate(
    async (point) => {
      const tapPoint = () =>
        document
          .elementFromPoint(...point)
          .dispatchEvent(new MouseEvent('click', { bubbles: true }));
      const delay = new Promise((resolve) => setTimeout(resolve, 100));
      tapPoint();
      await delay;
      tapPoint();
    },
    [x + width / 2, y + height / 2],
  );
}

const NIGHT_SHIFT = ['2027-02-01 17:00', '2027-02-02 05:00'];

test('a night of 30 fares, partly offline and reloaded, shows the same on a second phone', async ({
  phone,
  openPhone,
  account,
}) => {
  await phone.page.clock.install({ time: toHongKongInstant('2027-01-06 17:00') });
  await startShift(phone, account);
  for (let index = 0; index < 30; index += 1) {
    if (index === 10) await phone.setOffline(true);
    if (index === 15) await phone.page.reload();
    if (index === 25) {
      await expect(phone.getText('not uploaded yet')).toBeVisible();
      await phone.setOffline(false);
    }
    await phone.logFare(40.5 + index, index % 3 === 0 ? 'Octopus' : 'Cash');
    await expect(phone.getText(`Last $${40.5 + index}`)).toBeVisible();
    await phone.page.clock.fastForward('22:00');
  }
  await expect(phone.getByTestId('today-income')).toHaveText('HK$1,650');
  await phone.tapButton('Stop');
  await expect(phone.getByTestId('shift-net')).toHaveText('HK$1,200');
  await expect
    .poll(async () => (await account.get('/changes')).body.shifts[0].endAt)
    .not.toBeNull();

  const second = await openPhone();
  await second.signIn(account.email);
  await second.tapButton(/^Last shift/);
  await expect(second.page.getByRole('heading', { name: 'Wed 6 Jan' })).toBeVisible();
  await second.tapButton('Show all 30');
  await expect(second.getByTestId('income-line')).toHaveCount(30);
  await expect(second.getByTestId('shift-totals')).toHaveText(
    await phone.getByTestId('shift-totals').textContent(),
  );
});

test('a three-digit cash fare takes four taps and gives a haptic tick', async ({
  phone,
  account,
}) => {
  await startShift(phone, account);
  for (const key of ['1', '2', '8', 'Cash']) await phone.tapButton(key);
  await expect(phone.getByTestId('today-income')).toHaveText('HK$128');
  expect(await phone.readDeviceLog('haptic')).toHaveLength(1);
});

test('Home shows what is left to cover the rent, then the profit', async ({ phone, account }) => {
  await startShift(phone, account);
  await phone.logFare(300);
  await expect(phone.getByTestId('cost-balance')).toHaveText('To cover costs150');
  await phone.logFare(200);
  await expect(phone.getByTestId('cost-balance')).toHaveText('Profit+50');
});

test('a double tap on Undo removes one fare, which can be put back', async ({ phone, account }) => {
  await startShift(phone, account);
  await phone.logFare(29);
  await phone.logFare(60);
  await doubleTap(phone, phone.getButton(/60 · Undo/));
  await expect(phone.getByTestId('today-income')).toHaveText('HK$29');
  await phone.tapButton(/Put back/);
  await expect(phone.getByTestId('today-income')).toHaveText('HK$89');
});

test('a double tap on Start gives one shift and no prompt', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await doubleTap(phone, phone.getButton('Start'));
  await phone.logFare(29);
  await expect
    .poll(async () =>
      (await account.get('/changes')).body.shifts.map((shift) => shift.incomeLines.length),
    )
    .toEqual([1]);
});

test('a double tap on a method logs one fare, and a second 29 is a second fare', async ({
  phone,
  account,
}) => {
  await startShift(phone, account);
  await phone.typeAmount(29);
  await doubleTap(phone, phone.getButton('Cash'));
  await phone.logFare(29);
  await expect(phone.getByTestId('today-income')).toHaveText('HK$58');
});

test('a failed write is shown, and the amount stays on the keypad', async ({ phone, account }) => {
  await startShift(phone, account);
  await phone.typeAmount(87.5);
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Disk is full', 'QuotaExceededError');
    };
  });
  await phone.tapButton('Cash');
  await expect(phone.page.getByRole('heading', { name: 'Not saved' })).toBeVisible();
  await expect(phone.getByTestId('keypad-amount')).toHaveText('87.5');
  await expect(phone.getByTestId('today-income')).toHaveText('HK$0');
});

test("changing only the end's clock time keeps it on the next day", async ({ phone, account }) => {
  await openStoredShift(phone, account, NIGHT_SHIFT);
  await phone.page.getByLabel(/^End time/).fill('04:30');
  await phone.tapButton('Save');
  await expect(phone.getText('Last shift · 11 h 30 min')).toBeVisible();
});

test('a shift of over 24 hours asks for confirmation', async ({ phone, account }) => {
  await openStoredShift(phone, account, NIGHT_SHIFT);
  await phone.page.getByLabel(/^End date/).fill('2027-02-03');
  await phone.tapButton('Save');
  await expect(phone.getText('This shift would last 36 h.')).toBeVisible();
});

test('a shift from 06:00 on 1 February is under that date on a phone in Los Angeles', async ({
  phone,
  account,
}) => {
  await openStoredShift(phone, account, ['2027-02-01 06:00', '2027-02-01 17:00']);
  await expect(phone.page.getByRole('heading', { name: 'Mon 1 Feb' })).toBeVisible();
});

test('a negative amount is refused beside its field', async ({ phone, account }) => {
  await openStoredShift(phone, account, NIGHT_SHIFT);
  await phone.tapButton('Add income');
  await phone.fillField('Amount', '-5');
  await phone.tapDialogButton('Save');
  await expect(phone.page.getByRole('alert')).toHaveText('Enter 0 or more, with no minus sign.');
});

test('leaving an edited shift asks first', async ({ phone, account }) => {
  await openStoredShift(phone, account, NIGHT_SHIFT);
  await phone.fillField('Note', 'Typhoon');
  await phone.tapButton('Back');
  await phone.tapDialogButton('Keep editing');
  await expect(phone.page.getByRole('textbox', { name: 'Note' })).toHaveValue('Typhoon');
  await phone.tapButton('Back');
  await phone.tapDialogButton('Discard changes');
  await expect(phone.getButton('Start')).toBeVisible();
});

test('deleting a shift counts what goes with it', async ({ phone, account }) => {
  await openStoredShift(phone, account, NIGHT_SHIFT);
  await phone.tapButton('Delete shift');
  await expect(phone.getText('Its 1 fare (HK$29)')).toBeVisible();
  await phone.tapDialogButton('Delete');
  await expect(phone.getButton('Start')).toBeVisible();
  await expect(phone.getText('Last shift')).toHaveCount(0);
});

test('a past shift needs only its total', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.tapButton('Shifts');
  await phone.tapButton('Add a past shift');
  await phone.fillField('Total income', '１，２００');
  await doubleTap(phone, phone.getButton('Save'));
  await expect
    .poll(async () =>
      (await account.get('/changes')).body.shifts.map((shift) => shift.incomeLines[0].amountHkd),
    )
    .toEqual([1200]);
});
