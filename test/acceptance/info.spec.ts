import { CARD_KINDS } from '@/core/contract/info';

import { expect, test } from '../support/browser';
import { fillInfo } from '../support/info';

test('check 10: reopened in airplane mode, the Info hub shows cached items labelled stale', async ({
  phone,
  server,
  account,
}) => {
  await fillInfo(server);
  await phone.signIn(account.email);
  await phone.tapTab('Info');
  for (const kind of CARD_KINDS) {
    await expect(phone.getByTestId(`card-${kind}`)).toContainText(/Updated .*\d\d:\d\d/);
  }
  await expect(phone.getText('Stale')).toHaveCount(0);

  await phone.setOffline(true);
  await phone.openPath();
  await phone.tapTab('Info');
  for (const kind of CARD_KINDS) {
    await expect(phone.getByTestId(`card-${kind}`)).toContainText(/Updated .*\d\d:\d\dStale/);
  }
  await expect(phone.getByTestId('card-lpg')).toContainText('$4.19');
  await phone.getByTestId('card-fleet').click();
  await expect(phone.getByTestId('info-item')).toHaveCount(5);
  await expect(phone.getText('You are offline')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getText('Stale')).toHaveCount(0);
});
