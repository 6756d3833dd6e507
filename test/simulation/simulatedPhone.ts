import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { openAppServices } from '@/services/appServices';

import { createManualClock } from '../support/manualClock';
import { createTestPorts } from '../support/ports';

const SYNC_PATH = /^\/(changes|profile|vehicles|shifts|bookings|health|auth)/;
const hangForever = () => new Promise(() => {});

/**
 * The app's real services on a disk that outlives them. Killing the app makes every port of that
 * launch hang, so its code stops at whichever `await` it has reached.
 */
export function createSimulatedPhone({ random, network, countEvent, startTime }) {
  const device = createTestPorts();
  const clock = createManualClock(startTime);
  let currentLaunch;

  function createLaunchPorts(launch) {
    const guardCall =
      (call) =>
      (...args) =>
        launch === currentLaunch ? call(...args) : hangForever();

    const addWriteFaults = (write) =>
      guardCall(async (...args) => {
        const fault = phone.writeFaults.shift() ?? 'none';
        if (fault === 'none') return write(...args);
        countEvent(fault);
        if (fault === 'failWrite') throw new Error('Disk is full');
        if (fault === 'killAfterWrite') await write(...args);
        phone.kill();
        await hangForever();
      });

    return createTestPorts({
      uuid: random.nextUuid,
      random: random.nextFloat,
      secrets: { ...device.secrets, set: addWriteFaults(device.secrets.set) },
      clock: {
        now: phone.readClock,
        schedule: (task, delayMs) => clock.schedule(guardCall(task), delayMs),
      },
      openStorage(name) {
        const storage = device.openStorage(name);
        return {
          ...storage,
          setMany: addWriteFaults(storage.setMany),
          removeMany: addWriteFaults(storage.removeMany),
        };
      },
      http: {
        request: guardCall((request) =>
          SYNC_PATH.test(request.url)
            ? network.send(request)
            : Promise.reject(new Error('Not simulated')),
        ),
      },
    });
  }

  const phone = {
    clockErrorMs: 0,
    damagedRecordCount: 0,
    /** For each coming write: 'none', 'failWrite', 'killBeforeWrite' or 'killAfterWrite'. */
    writeFaults: [],
    session: null,
    get driver() {
      return phone.session?.getState().driver;
    },
    get account() {
      return phone.session?.getState().account;
    },
    openStorage: device.openStorage,
    readClock: () => clock.now() + phone.clockErrorMs,
    advanceClock: clock.advance,
    kill() {
      currentLaunch = undefined;
      phone.session = null;
    },
    async launch() {
      const launch = (currentLaunch = {});
      openAppServices(createLaunchPorts(launch)).then((services) => {
        if (launch === currentLaunch) phone.session = services.session;
      }, phone.kill);
      await flushMicrotasks();
    },
  };
  return phone;
}
