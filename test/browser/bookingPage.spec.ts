import { formatClockTime, MINUTE_MS, toInstant, toMillis } from '@/core/time';

import {
  addMinutesToNow,
  fillBookingForm,
  readServerBookings,
  readReminderTimes,
  uploadBooking,
} from '../support/bookings';
import { expect, test } from '../support/browser';
import { publishItems } from '../support/info';
import { buildShift, buildVehicle } from '../support/records';

const AIRPORT_PICKUP = { pickupAddress: 'Airport', dropoffAddress: 'Central', flightNo: 'CX505' };

async function openNextBooking(phone, account) {
  await phone.signIn(account.email);
  await phone.getByTestId('next-booking').filter({ hasText: '→' }).click();
}

const uploadOpenShift = (account, shift = buildShift({ startAt: addMinutesToNow(-60) })) =>
  account.put(`/shifts/${shift.id}`, shift);

const readServerShifts = async (account) => (await account.get('/changes')).body.shifts;
const readServerIncome = async (account) =>
  (await readServerShifts(account))
    .flatMap((shift) => shift.incomeLines)
    .filter((line) => line.deletedAt === null);

test('a priced booking becomes income in two taps', async ({ phone, account }) => {
  const { id } = await uploadBooking(account);
  await uploadOpenShift(account);
  await openNextBooking(phone, account);
  await phone.tapButton('Mark as done');
  await phone.tapDialogButton('Octopus');
  await expect
    .poll(() => readServerIncome(account))
    .toMatchObject([{ id, amountHkd: 350, method: 'octopus' }]);
});

test('a booking done again in a later shift, offline, is not logged twice', async ({
  phone,
  account,
}) => {
  const { id } = await uploadBooking(account);
  await uploadOpenShift(account);
  await openNextBooking(phone, account);
  await phone.setOffline(true);
  await phone.tapButton('Mark as done');
  await phone.tapDialogButton('Cash');
  await phone.tapButton('Not done yet');
  await phone.tapButton('Back');
  await phone.tapButton('Start');
  await phone.tapDialogButton('Close it and start a new one');
  await expect(phone.getText(/^0 min$/)).toBeVisible();

  await phone.openPath(`/booking/${id}`);
  await phone.tapButton('Mark as done');
  await expect(phone.getText('Logged as income')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
});

test('a booking logged on two offline phones counts once', async ({ openPhone, account }) => {
  await uploadBooking(account);
  const phones = [await openPhone(), await openPhone()];
  for (const phone of phones) {
    await openNextBooking(phone, account);
    await phone.setOffline(true);
    await phone.tapButton('Mark as done');
    await phone.tapDialogButton('Cash');
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: /^Start/ })
      .click();
    await expect(phone.getText('Logged as income')).toBeVisible();
  }
  for (const phone of phones) await phone.setOffline(false);
  await expect.poll(() => readServerShifts(account)).toHaveLength(2);
  expect(await readServerIncome(account)).toHaveLength(1);
});

test('Call dials the passenger', async ({ phone, account }) => {
  await uploadBooking(account);
  await openNextBooking(phone, account);
  await phone.tapButton('Call');
  expect(await phone.readDeviceLog('openUrl')).toEqual(['tel:+85291234567']);
});

test('the confirmation is in both languages, without the private note', async ({
  phone,
  account,
}) => {
  const vehicle = buildVehicle();
  await account.put(`/vehicles/${vehicle.id}`, vehicle);
  await uploadBooking(account, { pickupAt: '2099-01-08T22:30:00.000Z', note: 'Never tips' });
  await openNextBooking(phone, account);
  await phone.tapButton('Share');
  const [text] = await phone.readDeviceLog('shareText');
  expect(text.split('\n')).toEqual([
    '預約確認 Booking confirmed',
    '日期 Date: 1月9日（五） Fri 9 Jan',
    '時間 Time: 06:30',
    '乘客 Passenger: Ms Lee',
    '上車 From: City One Shatin',
    '落車 To: Airport',
    '車費 Price: HK$350',
    '車牌 Plate: UX 2718',
    '司機 Driver: Chan',
  ]);
});

for (const passengerName of ['陳生', 'MR WILLIAM WOLFESCHLEGEL and family']) {
  test(`the pickup sign shows ${passengerName} large and whole`, async ({ phone, account }) => {
    await uploadBooking(account, { passengerName });
    await openNextBooking(phone, account);
    await phone.tapButton('Name sign');
    const sign = phone.page.getByRole('heading', { name: passengerName });
    await expect
      .poll(() => sign.evaluate((text) => parseInt(getComputedStyle(text).fontSize)))
      .toBeGreaterThan(40);
    await expect(sign).toBeInViewport({ ratio: 1 });
  });
}

test('deleting a booking leaves nothing about its passenger on the server', async ({
  phone,
  account,
}) => {
  await uploadBooking(account);
  await openNextBooking(phone, account);
  await phone.tapButton('Delete booking');
  await phone.tapDialogButton('Delete');
  await expect(phone.getText('No upcoming bookings')).toBeVisible();
  const readFields = async () =>
    Object.keys((await account.get('/changes')).body.bookings[0]).sort();
  await expect.poll(readFields).toEqual(['deletedAt', 'id', 'updatedAt']);
});

test('a delayed code share moves the pickup and its reminder, once, when asked', async ({
  phone,
  account,
  server,
}) => {
  const scheduledAt = addMinutesToNow(80);
  const addToSchedule = (minutes) => toInstant(toMillis(scheduledAt) + minutes * MINUTE_MS);
  await publishItems(server, 'flight', [
    {
      title: { en: 'Tokyo' },
      flightNos: ['CX505', 'JL7045'],
      scheduledAt,
      estimatedAt: addToSchedule(55),
      status: 'estimated',
      hall: 'A',
    },
  ]);
  await uploadBooking(account, {
    ...AIRPORT_PICKUP,
    flightNo: 'JL7045',
    pickupAt: addToSchedule(40),
  });
  await openNextBooking(phone, account);
  await expect(phone.getByTestId('booking-flight')).toContainText(/Delayed to.*Hall A.*Updated/i);
  await expect.poll(() => readReminderTimes(phone)).toEqual([addToSchedule(10)]);

  await phone.tapButton(`Move pickup to ${formatClockTime(addToSchedule(95))}`);
  await expect.poll(() => readReminderTimes(phone)).toEqual([addToSchedule(65)]);
  await expect(phone.getText('Move pickup to')).toBeHidden();
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([{ flightArrivalAt: addToSchedule(55) }]);
});

const publishArrival = (server, fields) =>
  publishItems(server, 'flight', [{ title: { en: 'Tokyo' }, flightNos: ['CX505'], ...fields }]);

test('a pickup moved earlier than its lead time still gets a reminder', async ({
  phone,
  account,
  server,
}) => {
  const [scheduledAt, estimatedAt] = [addMinutesToNow(60), addMinutesToNow(25)];
  await publishArrival(server, { scheduledAt, estimatedAt, status: 'estimated' });
  await uploadBooking(account, { ...AIRPORT_PICKUP, pickupAt: scheduledAt, reminderMin: 30 });
  await openNextBooking(phone, account);
  await phone.tapButton(`Move pickup to ${formatClockTime(estimatedAt)}`);
  await expect
    .poll(() => readReminderTimes(phone))
    .toEqual([toInstant(toMillis(estimatedAt) - 15 * MINUTE_MS)]);
});

test('a booking entered for a flight already late is not offered that delay again', async ({
  phone,
  account,
  server,
}) => {
  const [scheduledAt, estimatedAt] = [addMinutesToNow(60), addMinutesToNow(150)];
  await publishArrival(server, { scheduledAt, estimatedAt, status: 'estimated' });
  await phone.signIn(account.email);
  await phone.tapTab('Info');
  await expect(phone.getByTestId('card-flight')).toContainText('Updated');
  await phone.tapTab('Home');
  await phone.tapButton('Add booking');
  await fillBookingForm(phone, addMinutesToNow(180), 'Airport');
  await phone.fillField('Flight number', 'cx 505');
  await phone.tapButton('Save');
  await expect(phone.getText('CX505 Delayed to')).toBeVisible();
  await expect(phone.getText('Move to')).toBeHidden();
});

for (const [status, estimatedMinutes, expectedText] of [
  ['estimated', 180, 'Delayed to'],
  ['cancelled', null, 'Cancelled'],
]) {
  test(`Home says "${expectedText}" above the keypad for the next booking's flight`, async ({
    phone,
    account,
    server,
  }) => {
    const estimatedAt = estimatedMinutes && addMinutesToNow(estimatedMinutes);
    await publishArrival(server, { scheduledAt: addMinutesToNow(90), estimatedAt, status });
    await uploadBooking(account, AIRPORT_PICKUP);
    await uploadOpenShift(account);
    await phone.signIn(account.email);
    await phone.getByTestId('keypad').waitFor();
    await expect(phone.getByTestId('next-booking')).toContainText(expectedText);
  });
}
