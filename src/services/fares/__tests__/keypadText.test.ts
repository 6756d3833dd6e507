import { createTestPorts } from '../../../../test/support/ports';
import { openKeypadText } from '../keypadText';

const openKeypad = (ports) =>
  openKeypadText({ ports, accountStorage: ports.openStorage('account') });

async function typeAndLeaveApp(text) {
  const ports = createTestPorts();
  const keypadText = await openKeypad(ports);
  keypadText.setState(text);
  ports.lifecycle.setActive(false);
  return { ports, keypadText };
}

async function readTextAfterRestart(ports) {
  await new Promise((resolve) => setImmediate(resolve));
  return (await openKeypad(ports)).getState();
}

test('a typed amount survives the app being ended in the background', async () => {
  const { ports } = await typeAndLeaveApp('102.5');
  expect(await readTextAfterRestart(ports)).toBe('102.5');
});

test('an amount that was logged after the return does not come back', async () => {
  const { ports, keypadText } = await typeAndLeaveApp('102.5');
  ports.lifecycle.setActive(true);
  keypadText.setState('');
  expect(await readTextAfterRestart(ports)).toBe('');
});
