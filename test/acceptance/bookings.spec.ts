import { formatClockTime, MINUTE_MS, SECOND_MS, toInstant, toMillis } from '@/core/time';

import { addMinutesToNow, fillBookingForm, readReminderTimes } from '../support/bookings';
import { expect, test } from '../support/browser';

/** Saves a booking 40 minutes ahead with a 30-minute reminder, beside the workbench. */
async function createBookingAhead(openPhone, account) {
  const phone = await openPhone({ viewport: { width: 1200, height: 800 }, isMobile: false });
  const startMs = toMillis(addMinutesToNow(0));
  await phone.page.clock.install({ time: startMs });
  await phone.signIn(account.email);
  await phone.tapButton('Add booking');
  await fillBookingForm(phone, startMs + 40 * MINUTE_MS);
  await phone.fillField('Phone', '9123 4567');
  await phone.chooseOption('30 min');
  await phone.tapButton('Save');

  const reminderMs = startMs + 10 * MINUTE_MS;
  await expect.poll(() => readReminderTimes(phone)).toEqual([toInstant(reminderMs)]);
  const pickupTime = formatClockTime(startMs + 40 * MINUTE_MS);
  const lockScreen = phone.page.getByRole('region', { name: 'Lock screen' });
  return {
    phone,
    reminderMs,
    activity: lockScreen.getByRole('button', { name: `Next booking ${pickupTime}` }),
    reminder: lockScreen.getByRole('button', { name: `Pickup at ${pickupTime}` }),
  };
}

test('check 8: a 30-minute reminder for 40 minutes ahead fires in 10, with a live activity', async ({
  openPhone,
  account,
}) => {
  const { phone, reminderMs, activity, reminder } = await createBookingAhead(openPhone, account);
  await expect(activity).toContainText('Taikoo Shing');
  await expect(activity).not.toContainText('4567');

  await phone.page.clock.pauseAt(reminderMs - SECOND_MS);
  await expect(reminder).toBeHidden();
  await phone.page.clock.runFor(SECOND_MS);
  await expect(reminder).toBeVisible();
  await expect(activity).toBeVisible();
});

test('check 9: cancelling the booking removes its reminder and ends the live activity', async ({
  openPhone,
  account,
}) => {
  const { phone, activity, reminder } = await createBookingAhead(openPhone, account);
  await expect(activity).toBeVisible();
  await phone.getByTestId('next-booking').click();
  await phone.tapButton('Cancel booking');

  await expect.poll(() => readReminderTimes(phone)).toEqual([]);
  await expect(activity).toBeHidden();
  await phone.page.clock.fastForward('15:00');
  await expect(reminder).toBeHidden();
});
