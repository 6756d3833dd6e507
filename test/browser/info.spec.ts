import { CARD_KINDS } from '@/core/contract/info';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toInstant } from '@/core/time';
import { BUNDLED_TUNNELS } from '@/core/tunnels/bundled';

import { expect, test } from '../support/browser';
import { fillInfo, publishItems } from '../support/info';
import { parseHongKongTime } from '../support/infoItems';
import { buildVehicle } from '../support/records';

const IN_MONG_KOK = {
  geolocation: { latitude: 22.319, longitude: 114.169 },
  permissions: ['geolocation'],
};
const ALL_DAY = [{ from: '00:00', to: '24:00' }];
const TOILETS = [
  {
    title: { en: 'Portland Street', zh: '砵蘭街公廁' },
    district: { en: 'Yau Tsim Mong' },
    lat: 22.321,
  },
  { title: { zh: '灣仔道公廁' }, district: { en: 'Wan Chai' }, lat: 22.277 },
  { title: { en: 'Apliu Street' }, district: { en: 'Sham Shui Po' }, lat: 22.33, closure: {} },
].map((toilet) => ({ lng: 114.169, hours: ALL_DAY, ...toilet }));

async function openList(phone, account, kind) {
  await phone.signIn(account.email);
  await phone.tapTab('Info');
  await phone.getByTestId(`card-${kind}`).click();
  return phone.getByTestId('info-item');
}

/** FlashList recycles its rows, so after a new sort the DOM order is not the order on screen. */
async function expectScreenOrder(items, expectedTexts) {
  const readTexts = () =>
    items.evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
  await expect.poll(readTexts).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
}

test('with the API up and one feed dead, only its card is stale', async ({
  phone,
  server,
  account,
}) => {
  await fillInfo(server, { time: Date.now() - 3 * HOUR_MS });
  await fillInfo(server, { deadSources: ['immd-queues'] });
  await phone.signIn(account.email);
  await phone.tapTab('Info');
  await expect(phone.getText(/^Updated/)).toHaveCount(9);
  await expect(phone.getByTestId('card-border')).toContainText('Stale');
  await expect(phone.getText('Stale')).toHaveCount(1);
});

test('the visible hub shows a new incident after five minutes', async ({
  phone,
  server,
  account,
}) => {
  await publishItems(server, 'traffic', []);
  await phone.page.clock.install();
  await phone.signIn(account.email);
  await phone.tapTab('Info');
  await expect(phone.getByTestId('card-traffic')).toContainText('No incidents reported');
  await publishItems(server, 'traffic', [{ title: { en: 'Lung Cheung Road' } }]);
  await phone.page.clock.fastForward(5 * MINUTE_MS);
  await expect(phone.getByTestId('card-traffic')).toContainText('1 incidentLung Cheung Road');
});

test('a list with no copy says that it failed, and loads on Refresh', async ({
  phone,
  server,
  account,
}) => {
  await publishItems(server, 'toilet', TOILETS);
  await phone.page.route('**/info?*', (route) => route.abort());
  const items = await openList(phone, account, 'toilet');
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.page.unroute('**/info?*');
  await phone.tapButton('Refresh');
  await expect(items).toHaveCount(3);
});

test('toilets are listed by district without location permission', async ({
  phone,
  server,
  account,
}) => {
  await publishItems(server, 'toilet', TOILETS);
  const items = await openList(phone, account, 'toilet');
  await expect(items).toHaveText([/^Apliu Street/, /^灣仔道公廁/, /^Portland Street/]);
});

test('toilets are listed by distance with location permission', async ({
  openPhone,
  server,
  account,
}) => {
  await publishItems(server, 'toilet', TOILETS);
  const items = await openList(await openPhone(IN_MONG_KOK), account, 'toilet');
  await expectScreenOrder(items, ['Portland Street220 m', 'Apliu Street1.2 km', '4.7 km']);
});

test('toilets are sorted again when the driver moves', async ({ openPhone, server, account }) => {
  await publishItems(server, 'toilet', TOILETS);
  const phone = await openPhone(IN_MONG_KOK);
  await phone.page.clock.install();
  const items = await openList(phone, account, 'toilet');
  await expectScreenOrder(items, ['220 m', '1.2 km', '4.7 km']);
  await phone.page.context().setGeolocation({ latitude: 22.278, longitude: 114.169 });
  await phone.page.clock.fastForward(15 * SECOND_MS);
  await expectScreenOrder(items, ['灣仔道公廁110 m', 'Portland Street', 'Apliu Street']);
});

test('toilets are filtered by open now and by text in the other language', async ({
  phone,
  server,
  account,
}) => {
  await publishItems(server, 'toilet', TOILETS);
  const items = await openList(phone, account, 'toilet');
  await phone.page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(items).toHaveCount(2);
  await phone.fillField('Street or district', '砵蘭');
  await expect(items).toHaveText([/^Portland Street/]);
});

test('a pin on the map shows its place, and Back returns to the list', async ({
  openPhone,
  server,
  account,
}) => {
  await publishItems(server, 'toilet', TOILETS);
  const phone = await openPhone(IN_MONG_KOK);
  const items = await openList(phone, account, 'toilet');
  await phone.getText('1.2 km').click();
  await phone.tapButton('Portland Street');
  await expect(items).toHaveText([/^Portland Street220 m/]);
  await phone.tapButton('Back');
  await expect(items).toHaveCount(3);
});

test('stands are filtered by taxi type and by cross-harbour', async ({
  phone,
  server,
  account,
}) => {
  await publishItems(server, 'stand', [
    { title: { en: 'Sha Tin' }, taxiTypes: ['urbanTaxi', 'ntTaxi'] },
    { title: { en: 'Admiralty' }, taxiTypes: ['urbanTaxi'], isCrossHarbour: true },
  ]);
  const items = await openList(phone, account, 'stand');
  await phone.chooseOption('NT');
  await expect(items).toHaveText([/^Sha Tin/]);
  await phone.chooseOption('Urban');
  await phone.page.getByRole('checkbox', { name: 'Cross-harbour' }).click();
  await expect(items).toHaveText([/^Admiralty/]);
});

test('flights are found by time window and by a code share', async ({ phone, server, account }) => {
  const buildFlight = (flightNos, hoursAhead) => ({
    flightNos,
    title: { en: 'Tokyo' },
    scheduledAt: toInstant(Date.now() + hoursAhead * HOUR_MS),
  });
  await publishItems(server, 'flight', [
    buildFlight(['UO1'], -0.5),
    buildFlight(['HX2'], 1),
    { ...buildFlight(['CX505', 'AC7'], 6), hall: 'B', belt: '12' },
  ]);
  const items = await openList(phone, account, 'flight');
  await expect(items).toHaveText([/^HX2/]);
  await phone.chooseOption('Last hour');
  await expect(items).toHaveText([/^UO1/]);
  await phone.fillField('Flight number or city', 'ac 007');
  await expect(items).toHaveText([/^CX505 · Tokyo.*Hall B · Belt 12Also AC7/]);
});

test("a private car's toll is given both ways until the holidays are loaded", async ({
  phone,
  server,
  account,
}) => {
  const vehicle = buildVehicle({ type: 'privateCar' });
  await account.put(`/vehicles/${vehicle.id}`, vehicle);
  await phone.page.clock.install({ time: parseHongKongTime('2027-01-01 09:00') });
  const items = await openList(phone, account, 'tunnel');
  const western = items.filter({ hasText: 'Western Harbour Crossing' });
  await expect(western).toContainText(/If a weekday\$60.*If a holiday\$20/);
  await publishItems(server, 'holiday', [{ title: { en: 'New Year' }, date: '2027-01-01' }]);
  await expect(async () => {
    await phone.tapButton('Refresh');
    await expect(western).toHaveText('Western Harbour Crossing$20$21 from 10:11', {
      timeout: 2000,
    });
  }).toPass();
});

test('the chosen starting point of the harbour times is remembered', async ({
  phone,
  server,
  account,
}) => {
  const journeys = [
    ['H2', 'CH', 9],
    ['H2', 'EH', 12],
    ['K03', 'CH', 25],
    ['K03', 'EH', 14],
  ].map(([originCode, destinationCode, minutes]) => ({
    type: 'journey',
    title: { en: destinationCode },
    origin: { en: `Road ${originCode}` },
    originCode,
    destinationCode,
    minutes,
    status: 'timed',
    capturedAt: toInstant(Date.now()),
  }));
  await publishItems(server, 'tunnel', journeys);
  await openList(phone, account, 'tunnel');
  await phone.getText('Change start').click();
  await phone.chooseOption('Road K03');
  await expect(phone.getByTestId('crossing-time')).toHaveText(['CH25 min', 'EH14 minFastest']);
  await phone.openPath('/info');
  await expect(phone.getByTestId('card-tunnel')).toContainText('EH fastest, 14 min');
});

test("the operator's tunnel data replaces the bundled tolls", async ({
  phone,
  server,
  account,
}) => {
  const definition = { ...BUNDLED_TUNNELS[0], taxiTollHkd: 30 };
  await publishItems(server, 'tunnel', [{ type: 'toll', title: definition.name, definition }]);
  const items = await openList(phone, account, 'tunnel');
  await expect(items).toHaveText(['Cross-Harbour Tunnel$30Passenger pays $60 with return toll']);
});

test('every list has items and a source', async ({ openPhone, server, account }) => {
  test.slow();
  await fillInfo(server);
  const phone = await openPhone(IN_MONG_KOK);
  await phone.signIn(account.email);
  await phone.tapTab('Info');
  for (const kind of CARD_KINDS) {
    await phone.getByTestId(`card-${kind}`).click();
    await expect(phone.getByTestId('info-item').first()).toBeVisible();
    await expect(phone.getText(/^Source: /)).toHaveCount(1);
    await phone.tapButton('Back');
  }
});
