import type { Vehicle } from '@/core/contract/vehicle';
import { toInstant } from '@/core/time';
import type { VehicleDetails } from '@/core/vehicles';
import type { RecordTransaction } from '@/db/recordStore';

import { RuleError, type RepositoryParts } from './parts';

export interface VehicleRepository {
  create(details: VehicleDetails): Promise<string>;
  update(id: string, changes: Partial<VehicleDetails>): Promise<void>;
  remove(id: string): Promise<void>;
}

function putChanges(
  transaction: RecordTransaction,
  vehicle: Vehicle,
  changes: Partial<Vehicle>,
): void {
  const updatedAt = transaction.createStamp(vehicle.updatedAt);
  transaction.put('vehicle', { ...vehicle, ...changes, updatedAt });
}

function clearDefaults(transaction: RecordTransaction): void {
  for (const vehicle of transaction.state.vehicles) {
    if (vehicle.isDefault) putChanges(transaction, vehicle, { isDefault: false });
  }
}

export function createVehicleRepository({
  records,
  now,
  uuid,
}: RepositoryParts): VehicleRepository {
  const update = (id: string, changes: Partial<Vehicle>): Promise<void> =>
    records.transact(async (transaction) => {
      const entry = await transaction.get('vehicle', id);
      if (!entry) throw new RuleError('recordMissing');
      if (changes.isDefault) clearDefaults(transaction);
      if (Object.keys(changes).length > 0) putChanges(transaction, entry.record, changes);
    });

  return {
    create: (details) =>
      records.transact(async (transaction) => {
        const id = uuid();
        if (details.isDefault) clearDefaults(transaction);
        const updatedAt = transaction.createStamp();
        transaction.put('vehicle', { id, ...details, updatedAt, deletedAt: null });
        return id;
      }),
    update,
    remove: (id) => update(id, { isDefault: false, deletedAt: toInstant(now()) }),
  };
}
