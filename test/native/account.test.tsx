import { fireEvent, screen } from '@testing-library/react-native';

import { createTestPorts } from '../support/ports';
import { prepareSignedInPorts, renderApp } from './renderApp';

test.each([
  ['/', 'Remove ads with a subscription'],
  ['/more', 'Free, with ads'],
  ['/settings', 'chan@example.com'],
  ['/settings/subscription', 'HK$28'],
  ['/settings/feedback/new', 'Your message'],
  ['/settings/privacy', 'Never leaves this phone'],
  ['/settings/delete-account', 'QR codes'],
])('%s shows "%s"', async (path, text) => {
  const { ports } = await prepareSignedInPorts();
  await renderApp(ports, path);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the privacy statement opens from Sign-in', async () => {
  await renderApp(createTestPorts(), '/');
  await fireEvent.press(await screen.findByText('Privacy'));
  expect(await screen.findByText('Never leaves this phone')).toBeOnTheScreen();
});

test('without Billing, the subscription page says so and offers no purchase', async () => {
  const { ports } = await prepareSignedInPorts({ billing: null });
  await renderApp(ports, '/settings/subscription');
  expect(await screen.findByText('Purchases are not available')).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe')).toBeNull();
});

test.each([
  [0, 'without', null],
  [1, 'with', { requestCredential: async () => null }],
])('Sign-in has %d Apple buttons %s Apple settings', async (count, _condition, appleAuthorizer) => {
  await renderApp(createTestPorts({ appleAuthorizer }), '/');
  await screen.findByText('Send code');
  expect(screen.queryAllByText('Sign in with Apple')).toHaveLength(count);
});

test('choosing a language that has no voice says how to add one', async () => {
  const speech = { speakText: () => Promise.reject(new Error('No voice')) };
  const { ports } = await prepareSignedInPorts({ speech });
  await renderApp(ports, '/settings');
  await fireEvent.press(await screen.findByText('In Cantonese'));
  expect(await screen.findByText(/no voice for that language/)).toBeOnTheScreen();
});
