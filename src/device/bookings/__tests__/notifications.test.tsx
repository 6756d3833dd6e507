import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'booking:b1',
  channelId: 'bookings',
  title: 'Pickup at 23:40',
  body: 'Airport',
  path: '/booking/b1',
};
const FIRE_AT = '2027-01-07T15:10:00.000Z';
const buildResponse = (data, trigger = null) => ({
  notification: { request: { content: { data }, trigger } },
});
let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  notifications = createNotifications();
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the system status %j reads as %s', async (status, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await notifications.getPermission()).toBe(expected);
});

test('a reminder is a time-sensitive alarm with its own id, channel and link', async () => {
  await notifications.schedule(REMINDER, FIRE_AT);
  expect(ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'booking:b1',
    content: { sound: true, interruptionLevel: 'timeSensitive', data: { path: '/booking/b1' } },
    trigger: {
      type: 'date',
      date: Date.parse(FIRE_AT),
      channelId: 'bookings',
      delivery: 'alarmClock',
    },
  });
});

test('a scheduled reminder is listed with its time', async () => {
  await notifications.schedule(REMINDER, FIRE_AT);
  const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifications.listPending()).toEqual([{ id: 'booking:b1', fireAt: FIRE_AT }]);
});

test('remove cancels and dismisses', async () => {
  await notifications.remove('booking:b1');
  expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('booking:b1');
  expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('booking:b1');
});

test.each([
  [null, true],
  [{ type: 'date' }, true],
  [{ type: 'push' }, false],
])(
  'in the foreground, a notification with trigger %j shows a banner: %s',
  async (trigger, expected) => {
    const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;
    expect((await handleNotification({ request: { trigger } })).shouldShowBanner).toBe(expected);
  },
);

test('the tap that launched the app is reported, and then cleared', () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(
    buildResponse({ path: '/booking/b1' }),
  );
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['/booking/b1']]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap on an iOS push reports the path in its payload', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [onResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  onResponse(buildResponse(null, { type: 'push', payload: { path: '/info/traffic' } }));
  expect(listener.mock.calls).toEqual([['/info/traffic']]);
});
