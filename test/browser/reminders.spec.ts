import {
  addMinutesToNow,
  changeSystemSettings,
  fillBookingForm,
  readLiveActivities,
  readNotificationCentre,
  readReminderTimes,
  uploadBooking,
} from '../support/bookings';
import { expect, test } from '../support/browser';

test('with exact alarms denied, saving a booking says so and opens the setting', async ({
  phone,
  account,
}) => {
  await phone.signIn(account.email);
  await changeSystemSettings(phone, { hasExactAlarms: false });
  await phone.tapButton('Add booking');
  await fillBookingForm(phone, addMinutesToNow(120));
  await phone.tapButton('Save');
  await expect(phone.getText('Saved, but the reminder may be late')).toBeVisible();
  await phone.tapDialogButton('Open the setting');

  await expect(phone.getByTestId('next-booking')).toBeVisible();
  expect((await readNotificationCentre(phone)).exactAlarmRequestCount).toBe(1);
});

test('a new phone has 3 reminders for 3 upcoming bookings and 1 cancelled, after each sync', async ({
  phone,
  account,
}) => {
  for (const minutes of [120, 240, 3000])
    await uploadBooking(account, { pickupAt: addMinutesToNow(minutes) });
  const cancelled = await uploadBooking(account, { status: 'cancelled' });
  await phone.signIn(account.email);
  await expect.poll(() => readReminderTimes(phone)).toHaveLength(3);

  await account.put(`/bookings/${cancelled.id}`, {
    ...cancelled,
    passengerName: 'Mr Ho',
    updatedAt: addMinutesToNow(0),
  });
  await phone.openPath(`/booking/${cancelled.id}`);
  await expect(phone.getText('Mr Ho')).toBeVisible();
  expect(await readReminderTimes(phone)).toHaveLength(3);
  expect(await readLiveActivities(phone)).toHaveLength(1);
});

test('a tapped reminder opens its booking', async ({ phone, account }) => {
  const { id } = await uploadBooking(account, { pickupAt: addMinutesToNow(40) });
  await phone.page.clock.install();
  await phone.signIn(account.email);
  await expect.poll(() => readReminderTimes(phone)).toHaveLength(1);
  await phone.page.clock.fastForward('10:00');
  await phone.page.evaluate((reminderId) => fakeNotifications.tap(reminderId), `booking:${id}`);
  await expect(phone.getByTestId('booking-trip')).toContainText('City One Shatin');
});

test('a reminder tapped before launch opens its booking, with Home behind it', async ({
  phone,
  account,
}) => {
  const { id } = await uploadBooking(account);
  await phone.signIn(account.email);
  await phone.page.addInitScript(
    (tappedPath) => localStorage.setItem('standIn.notifications', JSON.stringify({ tappedPath })),
    `/booking/${id}`,
  );
  await phone.openPath();
  await expect(phone.getByTestId('booking-trip')).toContainText('City One Shatin');
  await phone.tapButton('Back');
  await expect(phone.getText('No shift')).toBeVisible();
});

test('a declined permission disables the toggle, until it is granted in settings', async ({
  phone,
  account,
}) => {
  await uploadBooking(account);
  await phone.signIn(account.email);
  await changeSystemSettings(phone, { permission: 'denied', pending: [] });
  await phone.openPath('/settings');
  const toggle = phone.page.getByRole('switch', { name: 'Booking reminders' });
  await expect(toggle).toBeDisabled();
  await expect(phone.getText('Notifications are off for Flagfall, so nothing')).toBeVisible();

  await changeSystemSettings(phone, { permission: 'granted' });
  await expect(toggle).toBeChecked();
  await expect.poll(() => readReminderTimes(phone)).toHaveLength(1);
});

test('the test reminder rings after 5 seconds', async ({ phone, account }) => {
  await phone.page.clock.install();
  await phone.signIn(account.email);
  await phone.openPath('/settings');
  await phone.tapButton('Send a test reminder');
  await expect(phone.getText('It rings in 5 seconds')).toBeVisible();
  await phone.page.clock.fastForward(5000);
  expect((await readNotificationCentre(phone)).delivered).toMatchObject([
    { title: 'Test reminder' },
  ]);
});
