import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_MS } from '@/ui/interaction/useIsSettled';

import { PAYLOADS } from '../support/payloads';
import { prepareSignedInPorts, renderApp } from './renderApp';

async function prepareWallet(overrides) {
  const { ports, driver } = await prepareSignedInPorts(overrides);
  await driver.wallet.codes.save({ scheme: 'fps', payload: PAYLOADS.fps, label: 'Chan' });
  await driver.logbook.shifts.start();
  return ports;
}

async function pressButtons(ports, ...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(() => ports.clock.advance(DOUBLE_TAP_MS));
    await fireEvent.press(button);
  }
}

test.each([
  ['/wallet', 'Chan'],
  ['/wallet/fps', '轉數快 FPS · Chan'],
  ['/wallet/fps?amount=83.6', '83.6'],
  ['/wallet/fps/edit', 'Pays to 1234567'],
  ['/wallet/payme/new', 'Choose a picture'],
  ['/wallet/octopus', 'WeChat Pay'],
])('%s shows "%s"', async (path, text) => {
  await renderApp(await prepareWallet(), path);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a failed read shows a retry, and no empty slot', async () => {
  const ports = await prepareWallet();
  const failingGet = jest.spyOn(ports.walletSecrets, 'get').mockRejectedValue(new Error('Locked'));
  await renderApp(ports, '/wallet');
  expect(await screen.findAllByText('Could not be opened')).toHaveLength(4);

  failingGet.mockRestore();
  await pressButtons(ports, 'Try again');
  expect(await screen.findByText('Chan')).toBeOnTheScreen();
});

test('the screen is kept awake only while a code shows', async () => {
  const awakeTags = new Set();
  const keepScreenAwake = (tag) => {
    awakeTags.add(tag);
    return () => void awakeTags.delete(tag);
  };
  const ports = await prepareWallet({ keepScreenAwake });
  await renderApp(ports, '/wallet');
  await pressButtons(ports, 'Show FPS Chan code');
  expect(awakeTags).toContain('wallet');

  await pressButtons(ports, 'Done');
  expect(awakeTags).not.toContain('wallet');
});

test('a received fare that cannot be stored can be logged on a second try', async () => {
  const ports = await prepareWallet();
  await renderApp(ports, '/');
  await pressButtons(ports, '8', '8', 'QR');
  const storage = ports.databases.get('account-driver-1');
  storage.failWrites = true;
  await pressButtons(ports, 'Received $88');
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();

  storage.failWrites = false;
  await pressButtons(ports, 'OK', 'Received $88');
  expect(await screen.findByText(/Last \$88/)).toBeOnTheScreen();
});

test('a blocked camera offers the settings and the library', async () => {
  const ports = await prepareWallet();
  ports.camera.permission = 'blocked';
  await renderApp(ports, '/wallet/payme/new');
  await pressButtons(ports, 'Take a photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a picture' })).toBeOnTheScreen();
});

test('reading can be cancelled', async () => {
  const imageFiles = { pickFromLibrary: async () => 'copy.png', open: () => new Promise(() => {}) };
  const ports = await prepareWallet({ imageFiles });
  await renderApp(ports, '/wallet/payme/new');
  await pressButtons(ports, 'Choose a picture');
  expect(await screen.findByText('Looking for the code')).toBeOnTheScreen();

  await pressButtons(ports, 'Cancel');
  expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
});
