import { DAY_MS, HOUR_MS } from '@/core/time';

import { expect, test } from '../support/browser';

async function buySubscription(phone) {
  await phone.getByTestId('ad-banner').click();
  await expect(phone.getText('HK$28')).toBeVisible();
  await phone.tapButton('Subscribe');
  await expect(phone.getText('You are subscribed')).toBeVisible();
  await phone.tapButton('Back');
}

async function expectHomeWithoutAds(phone) {
  await expect(phone.getText('No shift')).toBeVisible();
  await expect(phone.getByTestId('ad-banner')).toHaveCount(0);
}

test('check 11: a purchase removes the ads at once, and Restore brings it back after a reinstall', async ({
  phone,
  openPhone,
  account,
}) => {
  await phone.signIn(account.email);
  await buySubscription(phone);
  await expectHomeWithoutAds(phone);

  const reinstalled = await openPhone();
  await reinstalled.signIn(account.email);
  await reinstalled.getByTestId('ad-banner').click();
  await reinstalled.tapButton('Restore purchase');
  await expect(reinstalled.getText('You are subscribed')).toBeVisible();
  await reinstalled.tapButton('Back');
  await expectHomeWithoutAds(reinstalled);
});

test('check 11, offline: the ads stay off on day 7, return on day 8, and go again online', async ({
  phone,
  account,
}) => {
  await phone.signIn(account.email);
  await buySubscription(phone);
  await phone.setOffline(true);

  await phone.page.clock.install({ time: Date.now() + 7 * DAY_MS - HOUR_MS });
  const failedCheck = phone.page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/store/subscription'),
  );
  await phone.openPath('/more');
  await failedCheck;
  await expect(phone.getText('Subscribed, no ads')).toBeVisible();
  await phone.tapTab('Home');
  await expectHomeWithoutAds(phone);

  await phone.page.clock.setSystemTime(Date.now() + 7 * DAY_MS + HOUR_MS);
  await phone.openPath();
  await expect(phone.getByTestId('ad-banner')).toBeVisible();

  await phone.setOffline(false);
  await expectHomeWithoutAds(phone);
});
