import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { PAYLOADS, SPENDING_PAYLOAD } from '../../../../test/support/payloads';
import { createTestPorts } from '../../../../test/support/ports';
import { eraseWallet, openWalletServices } from '..';
import { getSecretKey, isWalletEmpty } from '../codeStore';

const FPS_CODE = { scheme: 'fps', payload: PAYLOADS.fps, label: '陳大文' };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const rejectAsLocked = () => Promise.reject(new Error('User interaction is not allowed'));

let ports;
beforeEach(() => {
  ports = createTestPorts();
});

async function openWallet(storeId = 'driver-1') {
  const wallet = await openWalletServices({
    ports,
    storeId,
    accountStorage: createMemoryStorage(),
  });
  await flushPromises();
  return wallet;
}

describe('a saved code', () => {
  beforeEach(async () => (await openWallet()).codes.save(FPS_CODE));

  test('is there after a restart', async () => {
    expect((await openWallet()).codes.getState().fps.code).toMatchObject(FPS_CODE);
  });

  test("is not in another driver's wallet", async () => {
    expect(isWalletEmpty((await openWallet('driver-2')).codes.getState())).toBe(true);
  });

  test("is erased with its account, and another driver's is kept", async () => {
    await (await openWallet('driver-2')).codes.save(FPS_CODE);
    await eraseWallet(ports, 'driver-1');
    expect([...ports.walletSecrets.values.keys()]).toEqual([getSecretKey('driver-2', 'fps')]);
  });

  test('stays when its replacement cannot be written', async () => {
    const { codes } = await openWallet();
    ports.walletSecrets.set = rejectAsLocked;
    await expect(codes.save({ ...FPS_CODE, payload: 'other' })).rejects.toThrow();
    expect(codes.getState().fps.code).toMatchObject(FPS_CODE);
  });

  test('does not look like an empty wallet on a locked phone', async () => {
    ports.walletSecrets.get = rejectAsLocked;
    expect(isWalletEmpty((await openWallet()).codes.getState())).toBe(false);
  });

  test('is read when the app comes forward after a launch on a locked phone', async () => {
    const lockedGet = jest.spyOn(ports.walletSecrets, 'get').mockImplementation(rejectAsLocked);
    ports.lifecycle.setActive(false);
    const { codes } = await openWallet();

    lockedGet.mockRestore();
    ports.lifecycle.setActive(true);
    await flushPromises();

    expect(codes.getState().fps.code).toMatchObject(FPS_CODE);
  });

  test('is usable beside a damaged slot', async () => {
    await ports.walletSecrets.set(getSecretKey('driver-1', 'payme'), '{"payl');
    expect((await openWallet()).codes.getState()).toMatchObject({
      fps: { status: 'filled' },
      payme: { status: 'unreadable' },
    });
  });
});

test('a code for spending cannot be saved', async () => {
  const { codes } = await openWallet();
  await expect(codes.save({ ...FPS_CODE, payload: SPENDING_PAYLOAD })).rejects.toThrow('refused');
});

describe('brightness', () => {
  test("returns to the driver's level after overlapping holds", async () => {
    const { holdFullBrightness } = await openWallet();
    const releaseFirst = holdFullBrightness();
    await flushPromises();
    const releaseSecond = holdFullBrightness();
    releaseFirst();
    await flushPromises();
    expect(ports.brightness.level).toBe(1);

    releaseSecond();
    await flushPromises();
    expect(ports.brightness.level).toBe(0.2);
  });

  test('returns to a level that the driver set while the app was in the background', async () => {
    const release = (await openWallet()).holdFullBrightness();
    await flushPromises();
    ports.lifecycle.setActive(false);
    await flushPromises();
    ports.brightness.level = 0.6;
    ports.lifecycle.setActive(true);
    await flushPromises();

    release();
    await flushPromises();
    expect(ports.brightness.level).toBe(0.6);
  });
});
