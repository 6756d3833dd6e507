import { renderRouter } from 'expo-router/testing-library';

import { PortsProvider } from '@/providers/PortsProvider';
import { openAppServices } from '@/services/appServices';

import { createTestPorts } from '../support/ports';
import { buildProfile } from '../support/records';

const GRANT = {
  token: 'token',
  userId: 'driver-1',
  email: 'chan@example.com',
  profileExists: true,
};

/** Ports whose storage holds a signed-in driver, and that driver's services for adding records. */
export async function prepareSignedInPorts(overrides) {
  const ports = createTestPorts(overrides);
  const { session } = await openAppServices(ports);
  await session.signIn(GRANT);
  const { driver } = session.getState();
  await driver.logbook.profile.create(buildProfile());
  return { ports, driver };
}

/** Renders the app's real routes on `ports`. */
export function renderApp(ports, initialUrl) {
  return renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <PortsProvider ports={ports}>{children}</PortsProvider>,
  });
}
