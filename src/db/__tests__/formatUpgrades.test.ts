import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { upgradeFormat } from '../formatUpgrades';

test('each upgrade runs once, in order', async () => {
  const storage = createMemoryStorage();
  const calls = [];
  const upgrades = ['first', 'second'].map((name) => async () => calls.push(name));
  await upgradeFormat(storage, upgrades.slice(0, 1));
  await upgradeFormat(storage, upgrades);
  expect(calls).toEqual(['first', 'second']);
});

test('a store written by a newer release is not opened', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({ format: '99' });
  await expect(upgradeFormat(storage)).rejects.toThrow('Store format 99 is newer');
});
