import { DAY_MS } from '@/core/time';

import { backUpUser } from './backup';

const DAMAGED_VALUE = '{"dam';

/** The faults of phones and of the database. Those of the network are in simulatedNetwork.ts. */
export async function createFaults({ server, random, userId }) {
  let restoreBackup = await backUpUser(server, userId);
  const getStoredValues = (phone) => phone.openStorage(`account-${userId}`).values;

  const serverLosses = {
    takeBackup: async () => void (restoreBackup = await backUpUser(server, userId)),
    restoreBackup: () => restoreBackup(),
  };
  const phoneLosses = {
    damageRecord(phone) {
      phone.kill();
      const values = getStoredValues(phone);
      const keys = [...values.keys()].filter((key) => values.get(key).includes('"uploaded"'));
      if (keys.length === 0) return;
      values.set(random.pickOne(keys), DAMAGED_VALUE);
      phone.damagedRecordCount += 1;
    },
  };

  return {
    kill: (phone) => phone.kill(),
    killAtWrite: (phone) =>
      phone.writeFaults.push(
        ...Array(random.nextInt(0, 3)).fill('none'),
        random.pickOne(['killBeforeWrite', 'killAfterWrite']),
      ),
    fillDisk: (phone) => phone.writeFaults.push(...Array(random.nextInt(1, 3)).fill('failWrite')),
    setWrongClock: (phone) => (phone.clockErrorMs = random.nextInt(-DAY_MS, DAY_MS)),
    expireSessions: () => server.runSql('delete from sessions where user_id = $1', [userId]),
    signOut: (phone) => void phone.session?.signOut({ eraseRecords: false }).catch(() => {}),
    damageMetadata(phone) {
      phone.kill();
      getStoredValues(phone).set(random.pickOne(['checkpoint', 'launchIndex']), DAMAGED_VALUE);
    },
    // A history has one kind of loss, because both together can destroy every copy of a record.
    ...random.pickOne([serverLosses, phoneLosses]),
  };
}
