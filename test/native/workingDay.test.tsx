import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestPorts } from '../support/ports';
import { VEHICLE_DETAILS } from '../support/records';
import { prepareSignedInPorts, renderApp } from './renderApp';

test('a fresh install opens on Sign-in', async () => {
  await renderApp(createTestPorts(), '/');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test.each([
  ['/', 'No shift'],
  ['/more', 'Profile and vehicles'],
  ['/profile', 'UX 2718'],
  ['/profile/edit', 'What do you drive?'],
  ['/vehicle/new', 'Vehicle type'],
  ['/vehicle/:vehicleId/edit', 'Delete vehicle'],
  ['/shifts', 'Add a past shift'],
  ['/shift/new', 'Total income'],
  ['/shift/:shiftId', 'Delete shift'],
  ['/settings', 'Language'],
])('%s shows "%s"', async (path, text) => {
  const { ports, driver } = await prepareSignedInPorts();
  const vehicleId = await driver.logbook.vehicles.create(VEHICLE_DETAILS);
  const shiftId = await driver.logbook.shifts.start();
  await driver.logbook.shifts.stop(shiftId);

  await renderApp(ports, path.replace(':vehicleId', vehicleId).replace(':shiftId', shiftId));
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the keypad logs a fare, and says so to a screen reader', async () => {
  const { ports, driver } = await prepareSignedInPorts();
  await driver.logbook.shifts.start();
  await renderApp(ports, '/');
  for (const name of ['1', '2', '8', 'Cash'])
    await fireEvent.press(await screen.findByRole('button', { name }));
  expect(await screen.findByText(/Last \$128/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Last $128');
});
