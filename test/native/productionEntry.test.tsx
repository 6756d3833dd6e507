/** The production entry's ports, over jest-expo's mocks of the native modules. */
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { isTaskDefined } from 'expo-task-manager';

import { launch } from '@/launch';

import '../../index';
import { createTestPorts } from '../support/ports';
import { prepareSignedInPorts, renderApp } from './renderApp';

// `launch` needs Metro's `require.context`, and jest-expo's mocks do not cover these libraries.
jest.mock('@/launch', () => ({ launch: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('expo-widgets', () => ({
  createLiveActivity: () => ({ getInstances: () => [] }),
  createCustomNotification: () => ({ cancelAll: async () => undefined }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-haptics');
jest.mock('expo-splash-screen');
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@/device/settings', () => ({ buildSettings: { apiUrl: 'https://api.example.com' } }));

const [productionPorts] = launch.mock.lastCall;

/** Replaces only the network and what would make a test depend on the time or the machine. */
function createIsolatedPorts() {
  const { clock, http, uuid, systemLocale } = createTestPorts();
  return { ...productionPorts, clock, http, uuid, systemLocale };
}

afterEach(clearAllMockStorages);

test("the client calls the build's server", () => {
  expect(productionPorts.http.defaults.baseURL).toBe('https://api.example.com');
});

test('the location task is defined before any view mounts', () => {
  expect(isTaskDefined('gps-fare-fixes')).toBe(true);
});

test('the splash screen stays until the first screen is drawn', async () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await renderApp(createIsolatedPorts(), '/');
  await screen.findByLabelText('E-mail address');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the keypad logs a fare', async () => {
  const { ports, driver } = await prepareSignedInPorts(createIsolatedPorts());
  await driver.logbook.shifts.start();
  await renderApp(ports, '/');
  for (const name of ['1', '2', '8', 'Cash'])
    await fireEvent.press(await screen.findByRole('button', { name }));
  expect(await screen.findByText(/Last \$128/)).toBeOnTheScreen();
});
