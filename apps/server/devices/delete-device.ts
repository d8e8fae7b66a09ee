import type { EmptyBody } from '@call-link/core/protocol/api.ts';
import { announceEndedCalls } from '../calls/end-calls.ts';
import type { ServerContext } from '../context.ts';
import { deleteLockedLinks } from '../links/delete-link.ts';
import type { Signer } from './authentication.ts';
import { lockDevice } from './lock-device.ts';

/** "Delete all data": removes the device with its links, calls and test rings. */
export async function deleteDevice(context: ServerContext, { device }: Signer): Promise<EmptyBody> {
  if (!device) return {};
  const endedCalls = await context.database.transaction().execute(async (transaction) => {
    await lockDevice(transaction, device.id);
    const links = await transaction
      .selectFrom('links')
      .select('id')
      .where('device_id', '=', device.id)
      .forUpdate()
      .execute();
    const calls = await deleteLockedLinks(
      transaction,
      links.map((link) => link.id),
    );
    await transaction.deleteFrom('devices').where('id', '=', device.id).execute();
    return calls;
  });
  announceEndedCalls(context, endedCalls);
  return {};
}
