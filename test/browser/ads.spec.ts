import { randomUUID } from 'node:crypto';

import { publishBanner } from '@server/account/banners';
import { grantSubscription } from '@server/account/subscriptions';

import { expect, test } from '../support/browser';

const publishCarWashBanner = (server) =>
  publishBanner(
    server.parts.database,
    {
      id: randomUUID(),
      text: { zh: '洗車八折', en: '20% off a car wash' },
      url: 'https://example.com/wash',
      expiresAt: null,
    },
    Date.now(),
  );

for (const [outcome, message] of [
  ['cancelled', 'Purchase cancelled'],
  ['declined', 'The purchase did not go through'],
  ['pending', 'waiting for approval'],
]) {
  test(`a ${outcome} purchase says so and leaves the ads on`, async ({
    phone,
    account,
    server,
  }) => {
    await fetch(`${server.standInsUrl}/store/outcome`, {
      method: 'PUT',
      body: JSON.stringify({ outcome }),
    });
    await phone.signIn(account.email);
    await phone.getByTestId('ad-banner').click();
    await phone.tapButton('Subscribe');
    await expect(phone.getText(message)).toBeVisible();
    await phone.tapButton('Back');
    await expect(phone.getByTestId('ad-banner')).toBeVisible();
  });
}

test('Restore with no purchase says so', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.getByTestId('ad-banner').click();
  await phone.tapButton('Restore purchase');
  await expect(phone.getText('no subscription to restore')).toBeVisible();
});

test("the operator's banner opens its link", async ({ phone, account, server }) => {
  await publishCarWashBanner(server);
  await phone.signIn(account.email);
  await phone.page.getByRole('link', { name: 'Ad 20% off a car wash' }).click();
  expect(await phone.readDeviceLog('openUrl')).toEqual(['https://example.com/wash']);
});

test("a cached banner shows offline, in the driver's language", async ({
  phone,
  account,
  server,
}) => {
  await publishCarWashBanner(server);
  await phone.signIn(account.email);
  await expect(phone.getByTestId('ad-banner')).toContainText('car wash');
  await phone.setOffline(true);
  await phone.openPath('/settings');
  await phone.chooseOption('繁體中文');
  await phone.tapButton('返回');
  await expect(phone.getByTestId('ad-banner')).toHaveText('廣告洗車八折');
});

test("no banner is ever drawn at a subscriber's first or second launch", async ({
  phone,
  account,
  server,
}) => {
  await grantSubscription(server.parts.database, account.userId, null);
  let wasBannerDrawn = false;
  await phone.page.exposeFunction('reportBanner', () => (wasBannerDrawn = true));
  await phone.page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('[data-testid=ad-banner]')) reportBanner();
    }).observe(document, { childList: true, subtree: true });
  });
  // Home draws before the status arrives, as on a slow network.
  await phone.page.route(`${server.apiUrl}/subscription`, async (route) => {
    await phone.page.getByRole('tablist').waitFor();
    await route.continue();
  });

  for (const launchApp of [() => phone.signIn(account.email), () => phone.openPath()]) {
    await launchApp();
    await phone.tapTab('More');
    await expect(phone.getText('Subscribed, no ads')).toBeVisible();
  }
  expect(wasBannerDrawn).toBe(false);
});

test('a whole touch target lies between the banner and the keypad', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.tapButton('Start');
  const keypad = await phone.getByTestId('keypad').boundingBox();
  const banner = await phone.getByTestId('ad-banner').boundingBox();
  expect(keypad.y - (banner.y + banner.height)).toBeGreaterThanOrEqual(48);
});
