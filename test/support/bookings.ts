import { formatClockTime, formatIsoDate, MINUTE_MS, toInstant } from '@/core/time';

import { buildBooking } from './records';

/** The instant `minutes` after the start of the current minute. */
export const addMinutesToNow = (minutes) =>
  toInstant((Math.floor(Date.now() / MINUTE_MS) + minutes) * MINUTE_MS);

export async function uploadBooking(account, fields) {
  const booking = buildBooking({ pickupAt: addMinutesToNow(120), ...fields });
  await account.put(`/bookings/${booking.id}`, booking);
  return booking;
}

export async function pickPickupTime({ page }, clockTime) {
  const input = page.getByLabel(/^Pickup time/);
  // The input starts at the current time, and reports no change if it is given that value.
  await input.fill(clockTime === '00:00' ? '00:01' : '00:00');
  await input.fill(clockTime);
}

/** Fills the required fields of the booking form, which must be showing. */
export async function fillBookingForm(phone, pickupAt, pickupAddress = 'Taikoo Shing') {
  await pickPickupTime(phone, formatClockTime(pickupAt));
  await phone.page.getByLabel('Pickup date').fill(formatIsoDate(pickupAt));
  await phone.fillField('Pickup address', pickupAddress);
}

export async function copyToClipboard({ page }, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
}

export const readNotificationCentre = ({ page }) =>
  page.evaluate(() => fakeNotifications.centre.getState());

export const readReminderTimes = async (phone) =>
  (await readNotificationCentre(phone)).pending.map(({ fireAt }) => fireAt);

export const readLiveActivities = ({ page }) =>
  page.evaluate(() => Object.values(fakeLiveActivity.lockScreen.getState().activities));

/** Changes the system's notification settings, and resumes the app as returning from them would. */
export const changeSystemSettings = ({ page }, changes) =>
  page.evaluate((state) => {
    fakeNotifications.centre.setState(state);
    document.dispatchEvent(new Event('visibilitychange'));
  }, changes);

export const readServerBookings = async (account) => (await account.get('/changes')).body.bookings;
