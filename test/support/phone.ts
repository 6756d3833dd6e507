import axios from 'axios';

import { openAppServices } from '@/services/appServices';

import { createTestPorts } from './ports';

/** The app's real services on in-memory ports, talking to `server` over HTTP. */
export async function openTestPhone(server, portOverrides = {}) {
  const client = axios.create({ baseURL: server.apiUrl, proxy: false });
  const http = {
    request: (request) =>
      phone.isOffline ? Promise.reject(new Error('No network')) : client.request(request),
  };
  const ports = createTestPorts({ http, ...portOverrides });
  const phone = {
    ports,
    isOffline: false,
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
