import { startLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createBackgroundLocation } from '../backgroundLocation';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const NOTIFICATION = { title: 'Title', body: 'Body' };
const LOCATION = { timestamp: 1, coords: { latitude: 22, longitude: 114, accuracy: 5, speed: 9 } };

const runTask = () => defineTask.mock.lastCall[1]({ data: { locations: [LOCATION] }, error: null });

beforeEach(() => {
  startLocationUpdatesAsync.mockResolvedValue();
  stopLocationUpdatesAsync.mockReset().mockResolvedValue();
});

test("the task's locations reach the listener", async () => {
  const listener = jest.fn();
  await createBackgroundLocation().watchFixes(listener, NOTIFICATION);
  await runTask();
  expect(listener).toHaveBeenCalledWith({
    timeMs: 1,
    lat: 22,
    lng: 114,
    accuracyM: 5,
    speedMps: 9,
  });
});

test('a task left by a killed process stops itself', async () => {
  createBackgroundLocation();
  await runTask();
  expect(stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a refused start leaves no listener', async () => {
  const listener = jest.fn();
  startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Refused'));
  await expect(createBackgroundLocation().watchFixes(listener, NOTIFICATION)).rejects.toThrow();
  await runTask();
  expect(listener).not.toHaveBeenCalled();
});
