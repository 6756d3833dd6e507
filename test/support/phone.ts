import axios from 'axios';

import { openAppServices } from '@/services/appServices';

import { createTestPorts } from './ports';

/** The app's real services on in-memory ports, talking to `server` over HTTP. */
export async function openTestPhone(server, portOverrides = {}) {
  const client = axios.create({ baseURL: server.apiUrl, proxy: false });
  const http = {
    async request(request) {
      if (phone.isOffline) throw new Error('No network');
      const forward = () => client.request(request);
      return phone.interceptRequest?.(request, forward) ?? forward();
    },
  };
  const ports = createTestPorts({ http, ...portOverrides });
  const phone = {
    ports,
    isOffline: false,
    /** Takes `(request, forward)`, and returns a response, or undefined to forward the request. */
    interceptRequest: undefined,
    services: undefined,
    get session() {
      return phone.services.session;
    },
    get driver() {
      return phone.session.getState().driver;
    },
    get logbook() {
      return phone.driver.logbook;
    },
    get state() {
      return phone.driver.records.getState();
    },
    get accountStorage() {
      return ports.openStorage(`account-${phone.session.getState().account.storeId}`);
    },
    syncNow: () => phone.driver.sync.syncNow(),
    async signIn(email) {
      await phone.session.signIn((await server.signIn(email)).grant);
      await phone.syncNow();
    },
    /** Drops everything in memory and opens the same storage again. */
    async restartApp() {
      const driver = phone.services?.session.getState().driver;
      driver?.sync.stop();
      await driver?.records.close();
      phone.services = await openAppServices(ports);
    },
  };
  await phone.restartApp();
  return phone;
}

export async function openSignedInPhone(server, email) {
  const phone = await openTestPhone(server);
  await phone.signIn(email);
  return phone;
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.syncNow();
}

export async function waitUntil(isSatisfied, timeoutMs = 10_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Condition not met within ${timeoutMs} ms`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

/** Logs fares to the open shift, starting one if needed, and returns its id. */
export async function logFares({ logbook }, count) {
  const shiftId = await logbook.shifts.start();
  for (let index = 0; index < count; index += 1)
    await logbook.income.add(shiftId, { amountHkd: 29, method: 'cash' });
  return shiftId;
}
