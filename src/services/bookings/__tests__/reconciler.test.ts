import * as fc from 'fast-check';

import { getReminderTime } from '@/core/bookings/schedule';
import { MINUTE_MS, toInstant, toMillis } from '@/core/time';
import { openRecordStore } from '@/db/recordStore';
import { createI18n } from '@/i18n';
import { openLogbook } from '@/repositories/logbook';

import { createManualClock } from '../../../../test/support/manualClock';
import { createTestPorts } from '../../../../test/support/ports';
import { buildBooking, toHongKongInstant } from '../../../../test/support/records';
import { openBookingServices } from '..';

const START_MS = toMillis(toHongKongInstant('2027-01-07 22:00'));
const addMinutes = (minutes) => toInstant(START_MS + minutes * MINUTE_MS);
/** Every port is in memory, so all pending work ends within one turn of the event loop. */
const flushPromises = () => new Promise(setImmediate);

async function launchApp(ports = createTestPorts({ clock: createManualClock(START_MS) })) {
  const accountStorage = ports.openStorage('account');
  const records = await openRecordStore(accountStorage, ports.clock.now);
  const { bookings } = openLogbook({ records, now: ports.clock.now, uuid: ports.uuid });
  const i18n = createI18n('en');
  const services = await openBookingServices({ ports, accountStorage, records, i18n });
  await flushPromises();
  const { centre } = ports.notifications;
  const { lockScreen } = ports.liveActivity;
  return {
    ports,
    records,
    bookings,
    i18n,
    services,
    centre,
    lockScreen,
    async addBooking(minutes, fields) {
      const booking = buildBooking({ pickupAt: addMinutes(minutes), ...fields });
      await bookings.create(booking.id, booking);
      await flushPromises();
      return booking.id;
    },
    async advanceMinutes(minutes) {
      ports.clock.advance(minutes * MINUTE_MS);
      await flushPromises();
    },
    async resumeApp() {
      ports.lifecycle.setActive(false);
      ports.lifecycle.setActive(true);
      await flushPromises();
    },
    async readReminderTimes() {
      await flushPromises();
      return centre.getState().pending.map(({ fireAt }) => fireAt);
    },
    async readActivityTimes() {
      await flushPromises();
      return Object.values(lockScreen.getState().activities).map(({ timeText }) => timeText);
    },
  };
}

let app;
beforeEach(async () => {
  app = await launchApp();
});

describe('reminders', () => {
  test('an edit moves the reminder', async () => {
    await app.bookings.update(await app.addBooking(100), { reminderMin: 15 });
    expect(await app.readReminderTimes()).toEqual([addMinutes(85)]);
  });

  test('an edit that puts the lead time in the past removes the reminder', async () => {
    await app.bookings.update(await app.addBooking(100), { pickupAt: addMinutes(20) });
    expect(await app.readReminderTimes()).toEqual([]);
  });

  test('the nearest 60 are pending, and later ones follow as those fire', async () => {
    for (let hour = 70; hour > 0; hour--) await app.addBooking(hour * 60, { reminderMin: 0 });
    expect(await app.readReminderTimes()).toHaveLength(60);
    await app.advanceMinutes(121);
    expect((await app.readReminderTimes()).at(-1)).toBe(addMinutes(62 * 60));
  });

  test('a language change rewords the reminder', async () => {
    await app.addBooking(100);
    await app.i18n.changeLanguage('zh-Hant');
    await flushPromises();
    expect(app.centre.getState().pending).toMatchObject([{ title: '23:40 接客 · Ms Lee' }]);
  });

  test('the toggle removes the reminders and brings them back', async () => {
    await app.addBooking(100);
    await app.services.areRemindersOn.update(() => false);
    expect(await app.readReminderTimes()).toEqual([]);
    await app.services.areRemindersOn.update(() => true);
    expect(await app.readReminderTimes()).toEqual([addMinutes(70)]);
  });

  test('a reminder that the system is late with is not removed', async () => {
    await app.addBooking(40);
    const pending = await app.ports.notifications.listPending();
    jest.spyOn(app.ports.notifications, 'listPending').mockResolvedValue(pending);
    const remove = jest.spyOn(app.ports.notifications, 'remove');
    app.ports.clock.setTime(addMinutes(15));
    await app.resumeApp();
    expect(remove).not.toHaveBeenCalled();
  });

  test('a delivered reminder stays until its booking is cancelled', async () => {
    const id = await app.addBooking(40);
    await app.advanceMinutes(11);
    await app.resumeApp();
    expect(app.centre.getState().delivered).toHaveLength(1);
    await app.bookings.setStatus(id, 'cancelled');
    await flushPromises();
    expect(app.centre.getState().delivered).toEqual([]);
  });

  test('the notifications of other features are left alone', async () => {
    await app.addBooking(100);
    await app.ports.notifications.show({ id: 'alert', channelId: 'bookings' });
    await app.resumeApp();
    expect(await app.ports.notifications.listDeliveredIds()).toEqual(['alert']);
  });

  test.each([
    ['a resume', 0, () => app.resumeApp()],
    ['a restart', 1, () => launchApp(app.ports)],
    [
      'a change of the exact-alarm permission',
      1,
      () => {
        app.centre.setState({ hasExactAlarms: false });
        return app.resumeApp();
      },
    ],
  ])('%s schedules an unchanged reminder %d times', async (_name, expectedCount, act) => {
    await app.addBooking(100);
    const schedule = jest.spyOn(app.ports.notifications, 'schedule');
    await act();
    expect(schedule).toHaveBeenCalledTimes(expectedCount);
  });

  test('a failure is reported, and retried on resume', async () => {
    await app.addBooking(100);
    jest.spyOn(app.ports.notifications, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    await app.addBooking(200);
    expect(app.services.reconciler.getState().haveRemindersFailed).toBe(true);
    await app.resumeApp();
    expect(await app.readReminderTimes()).toHaveLength(2);
  });

  test('after any series of changes, the pending reminders are those of the bookings', async () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('add', 'move', 'cancelled', 'upcoming', 'remove', 'wait'),
      minutes: fc.integer({ min: 1, max: 200 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5 }), async (steps) => {
        app = await launchApp();
        for (const { action, minutes } of steps) {
          const stored = app.records.getState().bookings;
          const id = stored[minutes % stored.length]?.id;
          if (action === 'add' || !id) await app.addBooking(minutes);
          else if (action === 'wait') await app.advanceMinutes(minutes / 4);
          else if (action === 'move')
            await app.bookings.update(id, { pickupAt: addMinutes(minutes) });
          else if (action === 'remove') await app.bookings.remove(id);
          else await app.bookings.setStatus(id, action);
        }
        const expected = app.records
          .getState()
          .bookings.filter(({ status }) => status === 'upcoming')
          .map(getReminderTime)
          .filter((fireAt) => toMillis(fireAt) > app.ports.clock.now());
        expect(await app.readReminderTimes()).toEqual(expected);
      }),
    );
  });
});

describe('permission', () => {
  test('is requested only when the first booking arrives', async () => {
    expect(app.centre.getState().permission).toBe('undetermined');
    await app.addBooking(100);
    expect(app.centre.getState().permission).toBe('granted');
  });

  test('is not requested again after a refusal that Android lets the app repeat', async () => {
    app.centre.setState({ permissionAnswer: 'undetermined' });
    const requestPermission = jest.spyOn(app.ports.notifications, 'requestPermission');
    await app.addBooking(100);
    await app.resumeApp();
    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(app.services.notificationAccess.getState().permission).toBe('denied');
  });
});

describe('the live activity', () => {
  test('starts 8 hours before the pickup', async () => {
    await app.addBooking(482);
    await app.advanceMinutes(1);
    expect(await app.readActivityTimes()).toEqual([]);
    await app.advanceMinutes(1);
    expect(await app.readActivityTimes()).toEqual(['06:02']);
  });

  test('passes to the next booking 30 minutes after the pickup', async () => {
    await app.addBooking(120);
    await app.addBooking(10);
    await app.advanceMinutes(39);
    expect(await app.readActivityTimes()).toEqual(['22:10']);
    await app.advanceMinutes(1);
    expect(await app.readActivityTimes()).toEqual(['00:00']);
  });

  test('ends on resume if its time passed while the app was suspended', async () => {
    await app.addBooking(10);
    app.ports.clock.setTime(addMinutes(45));
    await app.resumeApp();
    expect(await app.readActivityTimes()).toEqual([]);
  });

  test('follows an edit', async () => {
    await app.bookings.update(await app.addBooking(40), { pickupAt: addMinutes(50) });
    expect(await app.readActivityTimes()).toEqual(['22:50']);
  });

  test('is found again after a restart', async () => {
    await app.addBooking(40);
    await launchApp(app.ports);
    expect(app.lockScreen.getState().startCount).toBe(1);
  });

  test('shows neither the name nor the phone of the passenger', async () => {
    await app.addBooking(40);
    const shownText = JSON.stringify(app.lockScreen.getState().activities);
    expect(shownText).toContain('City One Shatin');
    expect(shownText).not.toMatch(/Ms Lee|9123 ?4567/);
  });

  test('is skipped where unsupported, and the reminder is still set', async () => {
    app.lockScreen.setState({ isSupported: false });
    await app.addBooking(40);
    expect(await app.readActivityTimes()).toEqual([]);
    expect(await app.readReminderTimes()).toEqual([addMinutes(10)]);
  });
});

test('closing, as at sign-out, removes the reminders and ends the live activity', async () => {
  await app.addBooking(40);
  await app.services.close();
  expect(await app.readReminderTimes()).toEqual([]);
  expect(await app.readActivityTimes()).toEqual([]);
});
