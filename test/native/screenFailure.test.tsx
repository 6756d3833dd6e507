import { fireEvent, screen } from '@testing-library/react-native';

import * as fareToolModule from '@/ui/fares/useFareTool';

import { prepareSignedInPorts, renderApp } from './renderApp';

/** Opens the form for a past shift, whose date picker throws until `picker.isBroken` is cleared. */
async function openBrokenScreen() {
  const picker = { isBroken: true };
  const { ports } = await prepareSignedInPorts({
    DateTimePicker({ children }) {
      if (picker.isBroken) throw new Error('DateTimePicker failed to render');
      return children;
    },
  });
  await renderApp(ports, '/shift/new');
  await screen.findByText(/This screen could not be shown/);
  return picker;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('a screen that throws leads back to Home', async () => {
  await openBrokenScreen();
  await pressButton('Go to Home');
  expect(await screen.findByText('No shift')).toBeOnTheScreen();
});

test('a screen that threw can be tried again', async () => {
  const picker = await openBrokenScreen();
  picker.isBroken = false;
  await pressButton('Try again');
  expect(await screen.findByText('Total income')).toBeOnTheScreen();
});

test('a tab that throws leads back to Home', async () => {
  const { ports } = await prepareSignedInPorts();
  const useFareTool = jest.spyOn(fareToolModule, 'useFareTool');
  useFareTool.mockImplementation(() => {
    throw new Error('useFareTool failed');
  });
  await renderApp(ports, '/fares');
  await pressButton('Go to Home');
  expect(await screen.findByText('No shift')).toBeOnTheScreen();
  useFareTool.mockRestore();
});

test('an unknown route leads back to Home', async () => {
  const { ports } = await prepareSignedInPorts();
  await renderApp(ports, '/nowhere');
  await pressButton('Go to Home');
  expect(await screen.findByText('No shift')).toBeOnTheScreen();
});
