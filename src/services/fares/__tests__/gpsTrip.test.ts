import { BUNDLED_TUNNELS } from '@/core/tunnels/bundled';
import { createI18n } from '@/i18n';

import { SAMPLE_DRIVES } from '../../../../dev/sample/sampleDrives';
import { createTestPorts } from '../../../../test/support/ports';
import { generateEastwardDrive } from '../../../../test/support/traces';
import { openGpsTrip } from '../gpsTrip';
import { createLocationAccess } from '../locationAccess';

/** One fix a second, 10 m apart. */
const CRUISE = generateEastwardDrive([{ meters: 3000, durationS: 300 }]);
const [FIRST_KM, SECOND_KM, THIRD_KM] = [
  CRUISE.slice(0, 101),
  CRUISE.slice(101, 200),
  CRUISE.slice(200),
];

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function openPhone(ports = createTestPorts()) {
  const accountStorage = ports.openStorage('account');
  const access = createLocationAccess(ports);
  const gpsTrip = await openGpsTrip({ ports, accountStorage, i18n: createI18n('en') }, access);
  return {
    ports,
    accountStorage,
    access,
    gpsTrip,
    getTrip: () => gpsTrip.getState().trip,
    startTrip: () => gpsTrip.start('urbanTaxi', BUNDLED_TUNNELS),
    async emitFixes(fixes, source = ports.location) {
      for (const fix of fixes) {
        ports.clock.advance(1000);
        source.emitFix(fix);
        await flushPromises();
      }
    },
    async setActive(isActive) {
      ports.lifecycle.setActive(isActive);
      await flushPromises();
    },
  };
}

async function openPhoneAfterFirstKm(ports) {
  const phone = await openPhone(ports);
  await phone.startTrip();
  await phone.emitFixes(FIRST_KM);
  return phone;
}

test.each([
  ['denied', { promptAnswer: 'denied' }],
  ['approximate', { restriction: 'approximate' }],
  ['servicesOff', { restriction: 'servicesOff' }],
])('tracking does not start when location is %s', async (obstacle, settings) => {
  const phone = await openPhone();
  Object.assign(phone.ports.location, settings);
  await phone.startTrip();
  expect(phone.access.getState().obstacle).toBe(obstacle);
  expect(phone.getTrip()).toBeNull();
  expect(phone.ports.location.listeners.size).toBe(0);
});

test('two starts at once give one watch', async () => {
  const phone = await openPhone();
  await Promise.all([phone.startTrip(), phone.startTrip()]);
  expect(phone.ports.location.listeners.size).toBe(1);
});

test.each(['stop', 'close'])('%s releases the screen and both watches', async (method) => {
  const releaseScreen = jest.fn();
  const ports = createTestPorts({ keepScreenAwake: () => releaseScreen });
  ports.backgroundLocation.permission = 'granted';
  const phone = await openPhoneAfterFirstKm(ports);
  await phone.gpsTrip[method]();
  await flushPromises();
  expect(releaseScreen).toHaveBeenCalledTimes(1);
  expect([...ports.location.listeners, ...ports.backgroundLocation.listeners]).toEqual([]);
});

test('without background permission, the time off screen is not charged', async () => {
  const phone = await openPhoneAfterFirstKm();
  await phone.setActive(false);
  await phone.emitFixes(SECOND_KM);
  await phone.setActive(true);
  await phone.emitFixes([FIRST_KM.at(-1), ...THIRD_KM]);
  expect(phone.getTrip()).toMatchObject({
    totals: { distanceM: 2000, waitingS: 0 },
    pauseCause: 'background',
  });
});

test('a notification warns for as long as the trip is paused', async () => {
  const phone = await openPhoneAfterFirstKm();
  const { notifications } = phone.ports;
  await notifications.requestPermission();
  await phone.setActive(false);
  expect(await notifications.listDeliveredIds()).toEqual(['gps-fare-paused']);
  await phone.setActive(true);
  expect(await notifications.listDeliveredIds()).toEqual([]);
});

test('with background permission, the trip goes on off screen', async () => {
  const ports = createTestPorts();
  ports.backgroundLocation.permission = 'granted';
  const phone = await openPhoneAfterFirstKm(ports);
  await phone.setActive(false);
  await phone.emitFixes(SECOND_KM, ports.backgroundLocation);
  await phone.setActive(true);
  await phone.emitFixes(THIRD_KM);
  expect(phone.getTrip()).toMatchObject({
    totals: { distanceM: 3000, estimatedM: 0 },
    pauseCause: null,
  });
});

test('background permission granted during a trip takes effect on return', async () => {
  const phone = await openPhoneAfterFirstKm();
  await phone.setActive(false);
  phone.ports.backgroundLocation.permission = 'granted';
  await phone.setActive(true);
  expect(phone.ports.backgroundLocation.listeners.size).toBe(1);
});

test('a background service that fails to start leaves a trip that pauses', async () => {
  const ports = createTestPorts();
  ports.backgroundLocation.permission = 'granted';
  ports.backgroundLocation.watchFixes = () => Promise.reject(new Error('Service not allowed'));
  const phone = await openPhoneAfterFirstKm(ports);
  await phone.setActive(false);
  expect(phone.getTrip()).toMatchObject({ totals: { distanceM: 1000 }, pauseCause: 'background' });
});

test('a killed app resumes within 3 s of where it was, without charging the gap', async () => {
  const { ports } = await openPhoneAfterFirstKm();
  ports.location.listeners.clear();
  const phone = await openPhone(ports);
  expect(phone.gpsTrip.getState()).toMatchObject({ isTracking: false, trip: { isStopped: false } });

  await phone.gpsTrip.resume(BUNDLED_TUNNELS);
  await phone.emitFixes(THIRD_KM);
  const { totals, pauseCause } = phone.getTrip();
  expect(totals.distanceM).toBeGreaterThanOrEqual(1970);
  expect(totals.distanceM).toBeLessThanOrEqual(2000);
  expect(pauseCause).toBe('appClosed');
});

test('a tunnel is offered and not charged', async () => {
  const phone = await openPhone();
  await phone.startTrip();
  await phone.emitFixes(SAMPLE_DRIVES['Mong Kok to Admiralty']());
  expect(phone.getTrip()).toMatchObject({
    offeredTunnelIds: ['cross-harbour'],
    extras: { tolls: { tunnelIds: [] } },
  });
});

test('storage holds totals and no position', async () => {
  const phone = await openPhoneAfterFirstKm();
  await phone.gpsTrip.stop();
  const storedText = [...phone.accountStorage.values.values()].join();
  expect(storedText).toContain('"distanceM":1000');
  expect(storedText).not.toMatch(/"lat"|"lng"|114\.\d/);
});

test('a full disk does not stop the live estimate', async () => {
  const ports = createTestPorts();
  ports.openStorage('account').failWrites = true;
  const phone = await openPhoneAfterFirstKm(ports);
  expect(phone.getTrip().totals.distanceM).toBe(1000);
});
