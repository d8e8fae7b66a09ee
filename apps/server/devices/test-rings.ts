/** Test rings. A row holds the delay, so the phone may be locked and any process may send it. */
import { randomUUID } from 'node:crypto';
import { TEST_RING_DELAY_MS, type TestRingStatus } from '@call-link/core/protocol/api.ts';
import { RING_TIMEOUT_MS } from '@call-link/core/protocol/timeouts.ts';
import type { ServerContext } from '../context.ts';
import type { Queries } from '../database/database.ts';
import type { DeviceRow } from '../database/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit } from '../limits/shared-rate-limit.ts';
import { deliverRing, RECIPIENT_COLUMNS, type PushRecipient } from '../push/delivery.ts';
import { lockDevice } from './lock-device.ts';

/** A test ring that an outage has delayed by more than this is no longer sent. */
const MAX_SEND_DELAY_MS = 30_000;

async function hasLiveCall(queries: Queries, deviceId: string): Promise<boolean> {
  const call = await queries
    .selectFrom('calls')
    .select('id')
    .where('device_id', '=', deviceId)
    .where('ended_at', 'is', null)
    .executeTakeFirst();
  return call !== undefined;
}

export function scheduleTestRing(
  context: ServerContext,
  device: DeviceRow,
): Promise<{ testRingId: string }> {
  return context.database.transaction().execute(async (transaction) => {
    if (!(await lockDevice(transaction, device.id))) throw new ApiError('device-not-registered');
    if (await hasLiveCall(transaction, device.id)) throw new ApiError('line-busy');
    await consumeRateLimit(context, transaction, {
      limit: 'testRingsPerDevice',
      subject: device.id,
    });
    return transaction
      .insertInto('test_rings')
      .values({
        id: randomUUID(),
        device_id: device.id,
        due_at: context.clock.now() + TEST_RING_DELAY_MS,
        status: 'pending',
      })
      .returning('id as testRingId')
      .executeTakeFirstOrThrow();
  });
}

export async function getTestRing(
  { database, clock }: ServerContext,
  device: DeviceRow,
  testRingId: string,
): Promise<{ status: TestRingStatus }> {
  const testRing = await database
    .selectFrom('test_rings')
    .select(['status', 'due_at'])
    .where('id', '=', testRingId)
    .where('device_id', '=', device.id)
    .executeTakeFirst();
  if (!testRing) throw new ApiError('call-not-found');
  const isOverdue =
    testRing.status === 'pending' && clock.now() >= testRing.due_at + MAX_SEND_DELAY_MS;
  return { status: isOverdue ? 'unavailable' : testRing.status };
}

async function sendTestRing(
  context: ServerContext,
  testRing: PushRecipient & { id: string },
): Promise<TestRingStatus> {
  if (await hasLiveCall(context.database, testRing.device_id)) return 'busy';
  const deadline = context.clock.now() + RING_TIMEOUT_MS;
  const result = await deliverRing(context, testRing, {
    type: 'test',
    sessionId: testRing.id,
    deadline,
  });
  return result.status;
}

export async function sendDueTestRings(context: ServerContext): Promise<void> {
  const { database, clock, backgroundTasks } = context;
  const nowMs = clock.now();
  const testRings = await database
    .updateTable('test_rings')
    .from('devices')
    .set({ is_claimed: true })
    .whereRef('devices.id', '=', 'test_rings.device_id')
    .where('is_claimed', '=', false)
    .where('due_at', '<=', nowMs)
    .where('due_at', '>', nowMs - MAX_SEND_DELAY_MS)
    .returning(['test_rings.id', ...RECIPIENT_COLUMNS])
    .execute();

  for (const testRing of testRings) {
    backgroundTasks.start('test-ring', async () => {
      const status = await sendTestRing(context, testRing);
      await database
        .updateTable('test_rings')
        .set({ status })
        .where('id', '=', testRing.id)
        .execute();
    });
  }
}
