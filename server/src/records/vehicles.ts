import { and, eq, type SQL } from 'drizzle-orm';

import type { Vehicle } from '@/core/contract/vehicle';

import type { Queryable } from '../database/connection';
import { mergeUpload } from './mergeUpload';
import { vehicles } from './tables';
import { omitSyncColumns, type UserWrite } from './userWrite';

export async function readVehicles(
  database: Queryable,
  userId: string,
  condition?: SQL,
): Promise<Vehicle[]> {
  const rows = await database
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.userId, userId), condition));
  return rows.map(omitSyncColumns);
}

export async function saveVehicle(
  { transaction, ...owner }: UserWrite,
  incoming: Vehicle,
  now: number,
): Promise<Vehicle> {
  const [stored] = await readVehicles(transaction, owner.userId, eq(vehicles.id, incoming.id));
  const merged = mergeUpload('vehicle', stored, incoming, now);
  const row = { ...merged, ...owner };
  await transaction
    .insert(vehicles)
    .values(row)
    .onConflictDoUpdate({ target: [vehicles.userId, vehicles.id], set: row });
  return merged;
}
