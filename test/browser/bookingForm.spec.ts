import { getReminderTime } from '@/core/bookings/schedule';
import { DAY_MS, formatClockTime, formatIsoDate } from '@/core/time';

import {
  addMinutesToNow,
  copyToClipboard,
  readReminderTimes,
  readServerBookings,
  fillBookingForm,
  pickPickupTime,
  uploadBooking,
} from '../support/bookings';
import { expect, test } from '../support/browser';
import { toHongKongInstant } from '../support/records';

const PICKUP_DATE = formatIsoDate(Date.now() + 3 * DAY_MS);
const MESSAGE = `${PICKUP_DATE} 18:30 太古城>機場 $380 陳生 91234567`;

test('a pasted message becomes a booking in two taps', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.tapTab('Bookings');
  await copyToClipboard(phone, MESSAGE);
  await phone.tapButton('Paste message');
  await phone.tapButton('Save');

  await expect(phone.getByTestId('upcoming-booking')).toContainText('太古城 → 機場');
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([
      {
        pickupAt: toHongKongInstant(`${PICKUP_DATE} 18:30`),
        passengerName: '陳生',
        passengerPhone: '+85291234567',
        priceHkd: 380,
        note: MESSAGE,
      },
    ]);
});

test('a message pasted into the empty form is saved, and leads back to Home', async ({
  phone,
  account,
}) => {
  await phone.signIn(account.email);
  await copyToClipboard(phone, MESSAGE);
  await phone.tapButton('Add booking');
  await phone.tapButton('Paste message');
  await expect(phone.getText('Filled in from this message')).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getByTestId('next-booking')).toContainText('太古城 → 機場');
});

test('an ambiguous time is marked, and must be chosen before saving', async ({
  phone,
  account,
}) => {
  await phone.signIn(account.email);
  await phone.tapTab('Bookings');
  await copyToClipboard(phone, `${PICKUP_DATE} 7點 太古城去機場`);
  await phone.tapButton('Paste message');
  await expect(phone.getText('Not sure. Please check.')).toBeVisible();
  await phone.tapButton('Save');
  await expect(phone.getText('Choose the date and time.')).toBeVisible();

  await pickPickupTime(phone, '19:00');
  await expect(phone.getText('Not sure. Please check.')).toBeHidden();
  await phone.tapButton('Save');
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([{ pickupAt: toHongKongInstant(`${PICKUP_DATE} 19:00`) }]);
});

for (const [text, expectedTitle] of [
  [' ', 'No message to paste'],
  ['x'.repeat(10_241), 'This message is too long'],
]) {
  test(`a clipboard of ${text.length} characters gets "${expectedTitle}"`, async ({
    phone,
    account,
  }) => {
    await phone.signIn(account.email);
    await phone.tapTab('Bookings');
    await copyToClipboard(phone, text);
    await phone.tapButton('Paste message');
    await expect(phone.getText(expectedTitle)).toBeVisible();
  });
}

test('a new booking cannot be in the past', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.tapButton('Add booking');
  await fillBookingForm(phone, addMinutesToNow(-10));
  await phone.tapButton('Save');
  await expect(phone.getText('The pickup must be in the future')).toBeVisible();
});

test('the form says that a lead time has passed, and saves a shorter one', async ({
  phone,
  account,
}) => {
  const pickupAt = addMinutesToNow(25);
  const fireAt = getReminderTime({ pickupAt, reminderMin: 15 });
  await phone.signIn(account.email);
  await phone.tapButton('Add booking');
  await fillBookingForm(phone, pickupAt);
  await expect(phone.getText('has already passed')).toContainText(formatClockTime(fireAt));
  await phone.tapButton('Save');
  await expect.poll(() => readReminderTimes(phone)).toEqual([fireAt]);
});

test('editing the note after the reminder has rung keeps its lead time', async ({
  phone,
  account,
}) => {
  await uploadBooking(account, { pickupAt: addMinutesToNow(20), reminderMin: 30 });
  await phone.signIn(account.email);
  await phone.getByTestId('next-booking').click();
  await phone.tapButton('Edit');
  await phone.fillField('Note', 'Two suitcases');
  await phone.tapButton('Save');
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([{ note: 'Two suitcases', reminderMin: 30 }]);
});

test('a pickup close to another gets a warning, and a double tap saves it once', async ({
  phone,
  account,
}) => {
  await uploadBooking(account, { pickupAt: addMinutesToNow(120) });
  await phone.signIn(account.email);
  await phone.tapTab('Bookings');
  await phone.tapButton('Add booking');
  await fillBookingForm(phone, addMinutesToNow(150));
  await expect(phone.getText(/Close to another booking.*Ms Lee/)).toBeVisible();
  await phone.getButton('Save').dblclick({ delay: 50 });
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([{ passengerName: 'Ms Lee' }, { pickupAddress: 'Taikoo Shing' }]);
});

test('a past passenger and address are offered while typing', async ({ phone, account }) => {
  await uploadBooking(account, { pickupAt: addMinutesToNow(-100_000) });
  await phone.signIn(account.email);
  await phone.tapButton('Add booking');
  await fillBookingForm(phone, addMinutesToNow(150), 'city');
  await phone.tapButton('Use City One Shatin');
  await phone.fillField('Passenger name', 'lee');
  await phone.tapButton('Use Ms Lee · 9123 4567');
  await phone.tapButton('Save');

  const expected = {
    passengerName: 'Ms Lee',
    passengerPhone: '+85291234567',
    pickupAddress: 'City One Shatin',
  };
  await expect.poll(() => readServerBookings(account)).toMatchObject([expected, expected]);
});

test('an edit keeps a cancellation that another phone made meanwhile', async ({
  phone,
  account,
}) => {
  const booking = await uploadBooking(account);
  await phone.signIn(account.email);
  await phone.getByTestId('next-booking').click();
  await phone.tapButton('Edit');
  await phone.fillField('Price', '');
  await account.put(`/bookings/${booking.id}`, {
    ...booking,
    status: 'cancelled',
    statusUpdatedAt: addMinutesToNow(0),
  });
  await phone.tapButton('Save');
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([{ status: 'cancelled', priceHkd: null, priceMode: 'none' }]);
});

async function saveHourlyPrice(phone) {
  await phone.tapTab('Fares');
  await phone.chooseOption('Ride-hail');
  await phone.chooseOption('Hourly');
  await phone.fillField('Hourly rate', '300');
  await phone.fillField('Hours', '2');
  await phone.tapButton('Save as booking price');
}

test('a calculated price is saved to a new booking', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await saveHourlyPrice(phone);
  await fillBookingForm(phone, addMinutesToNow(120));
  await phone.tapButton('Save');
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([{ priceHkd: 600, priceMode: 'hourly' }]);
});

test('a calculated price is saved to an existing booking', async ({ phone, account }) => {
  await uploadBooking(account, { priceHkd: null, priceMode: 'none' });
  await phone.signIn(account.email);
  await phone.getByTestId('next-booking').waitFor();
  await saveHourlyPrice(phone);
  await phone.getText(/\d · Ms Lee/).click();
  await phone.tapButton('Save');
  await expect
    .poll(() => readServerBookings(account))
    .toMatchObject([{ priceHkd: 600, priceMode: 'hourly' }]);
});
