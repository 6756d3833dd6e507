import assert from 'node:assert/strict';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { MINUTE_MS, toMillis } from '@/core/time';
import { buildApi } from '@server/api';
import { grantSession } from '@server/auth/sessions';
import { findOrCreateUser } from '@server/auth/users';
import { readBookings } from '@server/records/bookings';
import { readShifts } from '@server/records/shiftRows';

import { createSeededRandom } from '../../dev/sample/random';
import { VEHICLE_DETAILS } from '../support/records';
import { generateEmail } from '../support/server';
import { createDriverActions } from './driverActions';
import { createFaults } from './faults';
import { assertCopiesAgree, assertOneOpenShift, listActualValues } from './invariants';
import { createOracle } from './oracle';
import { createSimulatedNetwork } from './simulatedNetwork';
import { createSimulatedPhone } from './simulatedPhone';

const START_TIME = Date.parse('2027-01-06T09:00:00Z');
const PHONE_COUNT = 3;
const STEP_COUNT = 250;
/** One round finds a restore, one uploads again, and the rest spread what the server changed. */
const CONVERGENCE_ROUND_COUNT = 4;

/** Runs one seeded history of three phones under faults, and reports what happened in it. */
export async function runHistory(server, seed, countEvent) {
  const random = createSeededRandom(seed);
  let serverTime = START_TIME;
  // Each reading differs, as on a real clock.
  const parts = { ...server.parts, now: () => (serverTime += 1) };
  const user = await findOrCreateUser(parts.database, generateEmail(), START_TIME);
  const otherUser = await findOrCreateUser(parts.database, generateEmail(), START_TIME);
  const oracle = createOracle();
  const api = buildApi(parts);
  const network = createSimulatedNetwork({ api, random, countEvent, onUpload: exemptCappedStamps });
  const actions = createDriverActions({ random, oracle, countEvent });
  const phones = Array.from({ length: PHONE_COUNT }, () =>
    createSimulatedPhone({ random, network, countEvent, startTime: START_TIME }),
  );

  /** A stamp from the future takes the time of each arrival, so a repeat can overtake an edit. */
  function exemptCappedStamps(record) {
    const stamps = [
      [`booking ${record.id}`, record.incomeLines ? undefined : record.updatedAt],
      [`bookingStatus ${record.id}`, record.statusUpdatedAt],
      ...(record.incomeLines ?? []).map((line) => [`fare ${line.id}`, line.updatedAt]),
      ...(record.expenseLines ?? []).map((line) => [`expense ${line.id}`, line.updatedAt]),
    ];
    const isCapped = (stamp) => stamp && toMillis(stamp) > serverTime + MINUTE_MS;
    for (const [key, stamp] of stamps) if (isCapped(stamp)) oracle.allowAnyOrder(key);
  }

  /** Not awaited, because a kill leaves the promise pending. A rejection is shown as "Not saved". */
  async function startOnPhone(promise) {
    promise.catch(() => {});
    await flushMicrotasks();
  }

  async function launchAndSignIn(phone, identity = user) {
    if (!phone.session) await phone.launch();
    if (
      phone.session &&
      !(phone.account?.userId === identity.id && phone.account.status === 'active')
    )
      await startOnPhone(phone.session.signIn(await grantSession(parts, identity)));
  }

  function advanceTime(durationMs) {
    serverTime += durationMs;
    for (const phone of phones) phone.advanceClock(durationMs);
  }

  async function syncWithoutFaults(phone) {
    await launchAndSignIn(phone);
    await phone.driver.records.loadHistory();
    await startOnPhone(phone.driver.sync.syncNow());
    while (network.hasMessages()) {
      await network.deliverMessage({ hasFaults: false });
      await flushMicrotasks();
    }
    if (phone.account.status !== 'active') await syncWithoutFaults(phone);
  }

  const readServerRecords = async ({ id }) => ({
    shifts: await readShifts(parts.database, id),
    bookings: await readBookings(parts.database, id),
  });

  await launchAndSignIn(phones[0]);
  await phones[0].driver.logbook.vehicles.create(VEHICLE_DETAILS);
  // The last phone does its first download under faults.
  for (const phone of phones.slice(0, -1)) await syncWithoutFaults(phone);

  const faults = {
    ...(await createFaults({ server, random, userId: user.id })),
    signInOtherAccount: (phone) => launchAndSignIn(phone, otherUser),
  };

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const phone = random.pickOne(phones);
    const roll = random.nextFloat();
    if (roll < 0.06) {
      const name = random.pickOne(Object.keys(faults));
      countEvent(name);
      await faults[name](phone);
    } else if (roll < 0.14) advanceTime(random.nextInt(1, 5 * MINUTE_MS));
    else if (roll < 0.2) await launchAndSignIn(phone);
    else if (roll >= 0.4 && network.hasMessages())
      await network.deliverMessage({ hasFaults: true });
    else if (phone.account?.userId === user.id) await startOnPhone(actions.runRandomAction(phone));
    else await launchAndSignIn(phone);
    await flushMicrotasks();

    for (const { driver, account } of phones.filter((current) => current.driver)) {
      const { shifts, bookings } = driver.records.getState();
      assertOneOpenShift(shifts, `At step ${step}, a phone`);
      if (account.userId === otherUser.id) assert.deepEqual([...shifts, ...bookings], []);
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
    const { unreadableCount } = phone.driver.records.getState();
    assert.equal(unreadableCount > 0, phone.damagedRecordCount > 0, 'Damage is misreported');
  }
  const serverRecords = await readServerRecords(user);
  oracle.assertValues(listActualValues(serverRecords, actions), countEvent);
  assertCopiesAgree(
    serverRecords,
    phones.map((phone) => phone.driver.records.getState()),
  );
  assert.deepEqual(await readServerRecords(otherUser), { shifts: [], bookings: [] });
}
