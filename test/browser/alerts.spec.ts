import { MINUTE_MS } from '@/core/time';

import { expect, test } from '../support/browser';
import { publishItems, sendAlert } from '../support/info';

const getToggle = (phone, name) => phone.page.getByRole('switch', { name });
const listDelivered = (phone) =>
  phone.page.evaluate(() => fakeNotifications.centre.getState().delivered);

async function turnOnTrafficAlerts(phone, account) {
  await phone.signIn(account.email);
  await phone.openPath('/settings');
  await getToggle(phone, 'Traffic alerts').click();
  await expect(getToggle(phone, 'Traffic alerts')).toBeChecked();
}

test("tapping an alert's notification opens its list with the message", async ({
  phone,
  server,
  account,
}) => {
  await phone.page.clock.install();
  await turnOnTrafficAlerts(phone, account);
  server.clock.offsetMs = MINUTE_MS;
  await sendAlert(server);
  await expect(async () => {
    await phone.page.clock.fastForward(MINUTE_MS);
    expect(await listDelivered(phone)).toMatchObject([{ title: 'Tunnel closed' }]);
  }).toPass();

  const [{ id }] = await listDelivered(phone);
  await phone.page.evaluate((notificationId) => fakeNotifications.tap(notificationId), id);
  await expect(phone.page).toHaveURL(/\/info\/traffic/);
  await expect(phone.getText('Use the Eastern crossing.')).toBeVisible();
});

test('an alert in the hub opens the list with its subject first', async ({
  phone,
  server,
  account,
}) => {
  await publishItems(server, 'traffic', [
    { title: { en: 'Tolo Highway' }, closure: 'full' },
    { title: { en: 'Lion Rock Tunnel' } },
  ]);
  const { items } = (await account.get('/info?kind=traffic')).body;
  await sendAlert(server, { itemId: items.find(({ closure }) => closure === null).id });
  await phone.signIn(account.email);
  await phone.tapTab('Info');
  await phone.getByTestId('recent-alert').click();
  await expect(phone.getByTestId('info-item')).toHaveText([/^Lion Rock/, /^Tolo Highway/]);
});

test('declining the permission disables both toggles and says why', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.openPath('/settings');
  await getToggle(phone, 'Airport alerts').waitFor();
  await phone.page.evaluate(() =>
    fakeNotifications.centre.setState({ permissionAnswer: 'denied' }),
  );
  await getToggle(phone, 'Airport alerts').click();
  for (const name of ['Traffic alerts', 'Airport alerts']) {
    await expect(getToggle(phone, name)).toBeDisabled();
    await expect(getToggle(phone, name)).not.toBeChecked();
  }
  await expect(phone.getText('To turn this on, allow notifications')).toHaveCount(2);
});

test('the workbench sends an alert to the phone', async ({ openPhone, account }) => {
  const phone = await openPhone({ viewport: { width: 1200, height: 900 }, isMobile: false });
  await turnOnTrafficAlerts(phone, account);
  await expect(phone.getText('Subscribed to: traffic')).toBeVisible();
  await phone.tapButton('Send traffic alert');
  await expect.poll(() => listDelivered(phone)).toMatchObject([{ channelId: 'traffic' }]);
});
