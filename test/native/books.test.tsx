import { fireEvent, screen } from '@testing-library/react-native';

import { addHours } from '../support/books';
import { prepareSignedInPorts, renderApp } from './renderApp';

async function renderWithShift(path, hoursAgo) {
  const { ports, driver } = await prepareSignedInPorts();
  const startAt = addHours(new Date(ports.clock.now()).toISOString(), -hoursAgo);
  const shiftId = await driver.logbook.shifts.createPast({
    startAt,
    endAt: addHours(startAt, 10),
    vehicleId: null,
    note: null,
    incomeHkd: 1500,
    rentHkd: 500,
    fuelHkd: null,
  });
  await renderApp(ports, path.replace(':shiftId', shiftId).replace(':startAt', startAt));
  return ports;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test.each([
  ['/shifts', 'HK$100 an hour'],
  ['/shifts/best-hours', 'Too few shifts so far'],
  ['/shifts/export', 'Share PDF'],
  ['/shifts/export?unit=week&startAt=:startAt', 'Share CSV'],
])('%s shows "%s"', async (path, text) => {
  await renderWithShift(path, 0);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a shift opens its handover sheet', async () => {
  await renderWithShift('/shift/:shiftId', 12);
  await pressButton('Handover');
  expect(await screen.findByText('Cash after expenses')).toBeOnTheScreen();
});

test('a bar is a button that names its day and net', async () => {
  await renderWithShift('/shifts', 0);
  await pressButton(/, Net HK\$1,000 · 1 shift$/);
  expect(await screen.findByTestId('selected-bar')).toBeOnTheScreen();
});
