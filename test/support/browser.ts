import { test as base, expect } from '@playwright/test';

import { startPreviewServer } from '../../dev/services/previewServer';
import { buildProfile } from './records';
import { generateEmail, startTestServer } from './server';

export { expect };

/** Chromium logs every failed request, and tests cause those on purpose. */
const NETWORK_MESSAGE = /^Failed to load resource/;

function wrapPage(page, server, previewUrl) {
  const phone = {
    page,
    openPath: (path = '/') => page.goto(previewUrl + path),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    /** Pages lower in the stack stay in the DOM, so these two match visible elements only. */
    getText: (text) => page.getByText(text).filter({ visible: true }),
    getByTestId: (testId) => page.getByTestId(testId).filter({ visible: true }),
    tapButton: (name) => phone.getButton(name).click(),
    tapDialogButton: (name) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    tapTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    chooseOption: (name) => page.getByRole('radio', { name, exact: true }).click(),
    fillField: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    readDeviceLog: (kind) =>
      page.evaluate(
        (eventKind) =>
          readDeviceLog()
            .filter((event) => event.kind === eventKind)
            .map((event) => event.detail),
        kind,
      ),

    async typeAmount(amount) {
      for (const key of String(amount)) await phone.tapButton(key === '.' ? 'Decimal point' : key);
    },
    async logFare(amount, method = 'Cash') {
      await phone.typeAmount(amount);
      await phone.tapButton(method);
    },

    /** Goes through the Sign-in screen, which must be showing. */
    async submitSignIn(email) {
      await phone.fillField('E-mail address', email);
      await phone.tapButton('Send code');
      const codeField = page.getByRole('textbox', { name: '6-digit code' });
      await codeField.waitFor();
      await codeField.fill(server.readCode(email));
      await codeField.waitFor({ state: 'detached' });
    },
    /** Opens the app and signs in to an account that has a profile, ending on Home. */
    async signIn(email) {
      await phone.openPath();
      await phone.submitSignIn(email);
      await page.getByRole('tablist').waitFor();
    },

    /** Airplane mode. The app's own files still load, as they do on a phone. */
    async setOffline(isOffline) {
      if (isOffline) {
        // Chromium treats a fulfilled document as public, which needs this to call the test's API.
        await page.context().grantPermissions(['local-network-access']);
        await page.route(`${previewUrl}/**`, async (route) => {
          const response = await fetch(route.request().url());
          await route.fulfill({
            contentType: response.headers.get('content-type'),
            body: Buffer.from(await response.arrayBuffer()),
          });
        });
      }
      await page.context().setOffline(isOffline);
    },
  };
  return phone;
}

export const test = base.extend({
  previewUrl: [
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  /** The real API on a fresh database for each test. */
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  /** An API client for an account that has an English taxi driver's profile and nothing else. */
  account: async ({ server }, provide) => {
    const account = await server.signIn(generateEmail());
    await account.put('/profile', buildProfile());
    await provide(account);
  },

  /** Opens a browser profile with empty storage. A console error or warning fails the test. */
  openPhone: async ({ browser, server, previewUrl }, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript((addresses) => (globalThis.devAddresses = addresses), {
        apiUrl: server.apiUrl,
        standInsUrl: server.standInsUrl,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_MESSAGE.test(message.text()))
          consoleProblems.push(message.text());
      });
      return wrapPage(page, server, previewUrl);
    });
    for (const context of contexts) await context.close();
    expect(consoleProblems).toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});
