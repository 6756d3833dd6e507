import * as views from '@expo/ui/jetpack-compose';
import { createCustomNotification } from 'expo-widgets';

import { ACTIVITY_CONTENT, evaluateLayout } from '../../../../test/support/widgetLayout';
import { createSystemLiveActivity } from '../liveActivity';

jest.mock('expo-widgets', () => ({ createCustomNotification: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `flagfall://${path}` }));

let factory, liveActivity;

beforeEach(() => {
  jest.useFakeTimers({ now: ACTIVITY_CONTENT.endMs - 60_000 });
  factory = { post: jest.fn(async (_props, { id }) => ({ id })), cancelAll: jest.fn() };
  createCustomNotification.mockReturnValue(factory);
  liveActivity = createSystemLiveActivity();
});

test('start posts an ongoing notification that the system removes at the end time', async () => {
  expect(await liveActivity.start(ACTIVITY_CONTENT)).toBe('next-booking');
  expect(factory.post).toHaveBeenCalledWith(ACTIVITY_CONTENT, {
    id: 'next-booking',
    channelId: 'next-booking',
    title: 'Next booking 23:40',
    text: '機場',
    url: 'flagfall:///booking/b1',
    ongoing: true,
    timeoutAfter: 60_000,
  });
});

test('update replaces the notification, with the time that remains', async () => {
  const activityId = await liveActivity.start(ACTIVITY_CONTENT);
  jest.advanceTimersByTime(45_000);
  expect(await liveActivity.update(activityId, ACTIVITY_CONTENT)).toBe(true);
  expect(factory.post.mock.lastCall[1]).toMatchObject({ id: activityId, timeoutAfter: 15_000 });
});

test('start gives null where notifications are off', async () => {
  factory.post.mockRejectedValue(new Error('Notifications are disabled'));
  expect(await liveActivity.start(ACTIVITY_CONTENT)).toBeNull();
});

test('end removes a notification that this launch did not post', async () => {
  await liveActivity.end();
  expect(factory.cancelAll).toHaveBeenCalledTimes(1);
});

test.each(['collapsed', 'expanded'])(
  'the serialised %s layout has the time and pickup',
  (section) => {
    const source = createCustomNotification.mock.lastCall[1];
    expect(evaluateLayout(source, views, { colorScheme: 'dark' })[section]).toMatch(/23:40.*機場/);
  },
);
