import assert from 'node:assert/strict';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { excludeDeleted, isVisibleShift } from '@/core/shifts/totals';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { buildApi } from '@server/api';
import { grantSession } from '@server/auth/sessions';
import { findOrCreateUser } from '@server/auth/users';
import { readShifts } from '@server/records/shiftRows';

import { createSeededRandom } from '../../dev/sample/random';
import { VEHICLE_DETAILS } from '../support/records';
import { generateEmail } from '../support/server';
import { createDriverActions } from './driverActions';
import { createSimulatedNetwork } from './simulatedNetwork';
import { createSimulatedPhone } from './simulatedPhone';

const START_TIME = Date.parse('2027-01-06T09:00:00Z');
const PHONE_COUNT = 3;
const STEP_COUNT = 200;
const CONVERGENCE_ROUND_COUNT = 3;

const sortById = (records) =>
  [...records].sort((first, second) => first.id.localeCompare(second.id));

function assertInvariants(serverShifts, phoneStates, expectedFares) {
  const fares = serverShifts.flatMap((shift) => excludeDeleted(shift.incomeLines));
  for (const [id, amounts] of expectedFares) {
    const copies = fares.filter((line) => line.id === id);
    assert.equal(copies.length, 1, `Fare ${id} is stored ${copies.length} times`);
    assert.ok(
      amounts.includes(copies[0].amountHkd),
      `Fare ${id} has an amount that nobody entered`,
    );
  }
  assert.ok(
    serverShifts.filter((shift) => shift.endAt === null).length <= 1,
    'Two shifts are open',
  );
  for (const state of phoneStates) {
    assert.deepEqual(state.unsentEntries, []);
    assert.equal(state.unreadableCount, 0);
    assert.deepEqual(sortById(state.shifts), sortById(serverShifts.filter(isVisibleShift)));
  }
}

/** Runs one seeded history of three phones under faults. Returns how many fares it checked. */
export async function runHistory(server, seed) {
  const random = createSeededRandom(seed);
  let serverTime = START_TIME;
  // Each reading differs, as on a real clock.
  const parts = { ...server.parts, now: () => (serverTime += 1) };
  const user = await findOrCreateUser(parts.database, generateEmail(), START_TIME);
  const network = createSimulatedNetwork({ api: buildApi(parts), random });
  const { expectedFares, runRandomAction } = createDriverActions(random);
  const phones = Array.from({ length: PHONE_COUNT }, () =>
    createSimulatedPhone({ random, network, startTime: START_TIME }),
  );

  /** Not awaited, because a kill leaves the promise pending. A rejection is shown as "Not saved". */
  async function startOnPhone(promise) {
    promise.catch(() => {});
    await flushMicrotasks();
  }

  async function launchAndSignIn(phone) {
    if (!phone.session) await phone.launch();
    if (phone.session && phone.session.getState().account?.status !== 'active') {
      const grant = await grantSession(parts, user);
      await startOnPhone(phone.session.signIn(grant));
    }
  }

  function advanceTime(durationMs) {
    serverTime += durationMs;
    for (const phone of phones) phone.advanceClock(durationMs);
  }

  async function syncWithoutFaults(phone) {
    await launchAndSignIn(phone);
    await startOnPhone(phone.driver.sync.syncNow());
    while (network.hasMessages()) {
      await network.deliverMessage({ hasFaults: false });
      await flushMicrotasks();
    }
    if (phone.session.getState().account.status !== 'active') await syncWithoutFaults(phone);
  }

  const phoneFaults = {
    kill: (phone) => phone.kill(),
    killAtWrite: (phone) =>
      phone.writeFaults.push(
        ...Array(random.nextInt(0, 2)).fill('none'),
        random.pickOne(['killBefore', 'killAfter']),
      ),
    failWrites: (phone) => phone.writeFaults.push(...Array(random.nextInt(1, 3)).fill('fail')),
    setWrongClock: (phone) => (phone.clockErrorMs = random.nextInt(-DAY_MS, DAY_MS)),
    expireSessions: () => server.runSql('delete from sessions where user_id = $1', [user.id]),
  };

  await launchAndSignIn(phones[0]);
  await phones[0].driver.logbook.vehicles.create(VEHICLE_DETAILS);
  for (const phone of phones) await syncWithoutFaults(phone);

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const phone = random.pickOne(phones);
    const roll = random.nextFloat();
    if (roll < 0.05) await random.pickOne(Object.values(phoneFaults))(phone);
    else if (roll < 0.13) advanceTime(random.nextInt(1, 5 * MINUTE_MS));
    else if (roll < 0.2 || !phone.driver) await launchAndSignIn(phone);
    else if (roll < 0.4 || !network.hasMessages())
      await startOnPhone(runRandomAction(phone.driver));
    else await network.deliverMessage({ hasFaults: true });
    await flushMicrotasks();

    for (const { driver } of phones) {
      const openShifts =
        driver?.records.getState().shifts.filter((shift) => shift.endAt === null) ?? [];
      assert.ok(openShifts.length <= 1, `A phone shows two open shifts at step ${step}`);
    }
  }

  for (const phone of phones) phone.writeFaults = [];
  for (let round = 0; round < CONVERGENCE_ROUND_COUNT; round += 1) {
    for (const phone of phones) await syncWithoutFaults(phone);
  }
  // What counts is what is on disk, so each phone is read after a fresh launch.
  for (const phone of phones) {
    phone.kill();
    await phone.launch();
    await phone.driver.records.loadHistory();
  }
  const phoneStates = phones.map((phone) => phone.driver.records.getState());
  assertInvariants(await readShifts(parts.database, user.id), phoneStates, expectedFares);
  return expectedFares.size;
}
