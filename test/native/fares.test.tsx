import { act, fireEvent, screen } from '@testing-library/react-native';

import { TUNNEL_TRACE } from '../support/traces';
import { prepareSignedInPorts, renderApp } from './renderApp';

test('the taxi calculator shows the passenger a breakdown in both languages', async () => {
  const { ports } = await prepareSignedInPorts();
  await renderApp(ports, '/fares');
  await fireEvent.changeText(await screen.findByLabelText('Distance'), '5');
  await fireEvent.press(screen.getByRole('button', { name: 'Passenger' }));
  expect(screen.getByTestId('passenger-total')).toHaveTextContent('HK$60.5');
  expect(screen.getByText('跳錶 15 次 × 2.1')).toBeOnTheScreen();
});

test('the ride-hail calculator prices a fixed trip', async () => {
  const { ports } = await prepareSignedInPorts();
  await renderApp(ports, '/fares?tool=rideHail');
  await fireEvent.changeText(await screen.findByLabelText('Distance'), '10');
  await fireEvent.changeText(screen.getByLabelText('Rate per km'), '8.5');
  expect(screen.getByTestId('estimate')).toHaveTextContent('HK$85');
});

test('the GPS tool prices the fixes that it receives', async () => {
  const { ports } = await prepareSignedInPorts();
  await renderApp(ports, '/fares?tool=gps');
  const startButton = await screen.findByRole('button', { name: 'Start trip' });
  await act(async () => ports.clock.advance(1000));
  await fireEvent.press(startButton);
  await screen.findByRole('button', { name: 'Stop' });
  await act(async () => TUNNEL_TRACE.forEach(ports.location.emitFix));
  expect(screen.getByTestId('gps-estimate')).toHaveTextContent('HK$71.0');
});
