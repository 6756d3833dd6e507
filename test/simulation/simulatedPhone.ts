import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { openAppServices } from '@/services/appServices';

import { createManualClock } from '../support/manualClock';
import { createTestPorts } from '../support/ports';

const SYNC_PATH = /^\/(changes|profile|vehicles|shifts|bookings)/;
const hangForever = () => new Promise(() => {});

/**
 * The app's real services on a disk that outlives them. Killing the app makes every port of that
 * launch hang, so its code stops at whichever `await` it has reached.
 */
export function createSimulatedPhone({ random, network, startTime }) {
  const device = createTestPorts();
  const clock = createManualClock(startTime);
  let currentLaunch;

  function createLaunchPorts(launch) {
    const guardCall =
      (call) =>
      (...args) =>
        launch === currentLaunch ? call(...args) : hangForever();

    async function writeWithFaults(storage, entries) {
      const fault = phone.writeFaults.shift();
      if (fault === 'fail') throw new Error('Disk is full');
      if (fault !== 'killBefore') await storage.setMany(entries);
      if (fault === 'killBefore' || fault === 'killAfter') {
        phone.kill();
        await hangForever();
      }
    }

    return createTestPorts({
      uuid: random.nextUuid,
      random: random.nextFloat,
      secrets: device.secrets,
      clock: {
        now: () => clock.now() + phone.clockErrorMs,
        schedule: (task, delayMs) => clock.schedule(guardCall(task), delayMs),
      },
      openStorage(name) {
        const storage = device.openStorage(name);
        return { ...storage, setMany: guardCall((entries) => writeWithFaults(storage, entries)) };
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
    /** What happens to each coming disk write: 'none', 'fail', 'killBefore' or 'killAfter'. */
    writeFaults: [],
    session: null,
    get driver() {
      return phone.session?.getState().driver;
    },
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
