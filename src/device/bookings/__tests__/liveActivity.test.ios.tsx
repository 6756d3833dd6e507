import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';

import { ACTIVITY_CONTENT, evaluateLayout } from '../../../../test/support/widgetLayout';
import { createSystemLiveActivity } from '../liveActivity';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `flagfall://${path}` }));

const STALE_DATE = new Date(ACTIVITY_CONTENT.endMs);
const buildInstance = (id) => ({ getId: () => id, update: jest.fn(), end: jest.fn() });
let factory, instances, liveActivity;

beforeEach(() => {
  instances = [buildInstance('first'), buildInstance('second')];
  factory = { start: jest.fn(() => buildInstance('started')), getInstances: () => instances };
  createLiveActivity.mockReturnValue(factory);
  liveActivity = createSystemLiveActivity();
});

const renderSections = (environment) =>
  evaluateLayout(createLiveActivity.mock.lastCall[1], { ...views, ...modifiers }, environment);

test('start passes the link and the stale date, and gives the id', async () => {
  expect(await liveActivity.start(ACTIVITY_CONTENT)).toBe('started');
  expect(factory.start).toHaveBeenCalledWith(
    ACTIVITY_CONTENT,
    'flagfall:///booking/b1',
    STALE_DATE,
  );
});

test('start gives null where Live Activities are off', async () => {
  factory.start.mockImplementation(() => {
    throw new Error('Live Activities are not supported');
  });
  expect(await liveActivity.start(ACTIVITY_CONTENT)).toBeNull();
});

test('update finds an activity from before a restart by its id', async () => {
  expect(await liveActivity.update('second', ACTIVITY_CONTENT)).toBe(true);
  expect(instances[1].update).toHaveBeenCalledWith(ACTIVITY_CONTENT, STALE_DATE);
  expect(instances[0].update).not.toHaveBeenCalled();
});

test('update gives false for a dismissed activity', async () => {
  expect(await liveActivity.update('dismissed', ACTIVITY_CONTENT)).toBe(false);
});

test('end removes every activity at once', async () => {
  await liveActivity.end();
  for (const instance of instances) expect(instance.end).toHaveBeenCalledWith('immediate');
});

test.each([
  ['banner', '23:40'],
  ['banner', '2027-01-07T15:40:00.000Z'],
  ['banner', '機場'],
  ['compactLeading', '23:40'],
  ['compactTrailing', '"countsDown":true'],
  ['expandedBottom', '機場'],
])('the serialised layout has a %s with %s', (section, expected) => {
  expect(renderSections({ isStale: false })[section]).toContain(expected);
});

test('a stale activity says that it is over, and hides the address', () => {
  const { banner } = renderSections({ isStale: true });
  expect(banner).toContain('The pickup time has passed');
  expect(banner).not.toContain('機場');
});
