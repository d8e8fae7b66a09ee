import type { Queries } from '../database/database.ts';

/**
 * Serializes the transactions that add links to a device or delete it. Returns false if the device
 * is gone. Locks are always taken in the order device, link, call.
 */
export async function lockDevice(transaction: Queries, deviceId: string): Promise<boolean> {
  const row = await transaction
    .selectFrom('devices')
    .select('id')
    .where('id', '=', deviceId)
    .forUpdate()
    .executeTakeFirst();
  return row !== undefined;
}
