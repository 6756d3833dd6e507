import { fireEvent, screen } from '@testing-library/react-native';

import { formatIsoDate, DAY_MS, HOUR_MS, toInstant } from '@/core/time';

import { buildInfoItem, createInfoHttp } from '../support/infoItems';
import { prepareSignedInPorts, renderApp } from './renderApp';

const FIELDS_BY_KIND = {
  traffic: { closure: 'full' },
  flight: { flightNos: ['CX505'], scheduledAt: toInstant(Date.now() + HOUR_MS / 2), hall: 'A' },
  toilet: { district: { en: 'Wan Chai' }, lat: 22.28, lng: 114.17 },
  stand: { taxiTypes: ['lantauTaxi'] },
  lpg: { priceHkd: 4.2 },
  border: { type: 'queue', code: 'SBC', arrival: 'veryBusy', departure: 'normal' },
  event: { venue: { en: 'Coliseum' }, occurrences: [{ date: formatIsoDate(Date.now() + DAY_MS) }] },
  fleet: { plannedTaxiCount: 1000 },
};

function preparePorts() {
  const lists = Object.entries(FIELDS_BY_KIND).map(([kind, fields]) => [
    kind,
    [buildInfoItem(kind, fields)],
  ]);
  return prepareSignedInPorts({ http: createInfoHttp(Object.fromEntries(lists)) });
}

test.each([
  ['/info', '1 in the next hour'],
  ['/info/traffic', 'All lanes closed'],
  ['/info/flight', /Hall A/],
  ['/info/toilet', 'Wan Chai'],
  ['/info/stand', 'Lantau taxi'],
  ['/info/tunnel', 'Passenger pays $28'],
  ['/info/lpg', '$4.20'],
  ['/info/border', 'Very busy'],
  ['/info/event', 'Coliseum'],
  ['/info/fleet', '1,000 taxis planned'],
])('%s shows "%s"', async (path, text) => {
  await renderApp((await preparePorts()).ports, path);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('granting location shows distances, and a build without a map offers none', async () => {
  const { ports } = await preparePorts();
  Object.assign(ports.location, {
    permission: 'undetermined',
    promptAnswer: 'granted',
    position: { lat: 22.281, lng: 114.17 },
  });
  await renderApp(ports, '/info/toilet');
  await fireEvent.press(await screen.findByRole('button', { name: 'Show nearest first' }));
  expect(await screen.findByText('110 m')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
});
