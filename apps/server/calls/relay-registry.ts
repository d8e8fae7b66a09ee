/**
 * The healthy relays of all processes. Each process advertises its own in the `relays` table, and
 * deletes the rows that it has not seen change. A relay is dead when it has no row.
 */
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { createDatabase } from '../database/database.ts';
import type { RelayRow } from '../database/tables.ts';
import type { Relay, RelayEndpoint } from '../relay/relay.ts';

export const RELAY_HEARTBEAT_INTERVAL_MS = 400;
const HEARTBEAT_TIMEOUT_MS = 1_200;

export interface RelayRegistry {
  /** Advertises this process's relays, reads the others and removes the dead. */
  refresh(): Promise<void>;
  /** Returns a random healthy relay that has capacity, from memory. */
  pickRelay(): RelayEndpoint | null;
  isHealthy(relayId: string): Promise<boolean>;
  /** Whether the latest refresh reached the database and found a relay. */
  isReady(): boolean;
  /** Removes the relay that stops with this process, so that its calls move at once. */
  deregister(): Promise<void>;
  close(): Promise<void>;
}

interface ObservedRelay {
  row: RelayRow;
  /** When `advertised_at` last changed, by `performance.now()`: machines' clocks may differ. */
  changedAtMs: number;
}

export function createRelayRegistry({
  databaseUrl,
  clock,
  relay,
  logger,
}: {
  databaseUrl: string;
  clock: Clock;
  relay: Relay;
  logger: Logger;
}): RelayRegistry {
  // Heartbeats have their own connection, so that a busy pool does not make a relay look dead.
  const database = createDatabase(databaseUrl, { maxConnections: 1 });
  let relaysById = new Map<string, ObservedRelay>();
  let latestRefresh: 'none' | 'succeeded' | 'failed' = 'none';

  async function advertiseOwnRelays(): Promise<void> {
    const rows = relay.listHealthyEndpoints().map(({ id, urls, isGated, hasCapacity }) => ({
      id,
      urls,
      is_gated: isGated,
      has_capacity: hasCapacity,
      advertised_at: clock.now(),
    }));
    if (rows.length === 0) return;
    await database
      .insertInto('relays')
      // Processes that share coturn hosts must lock those rows in one order.
      .values(rows.sort((first, second) => first.id.localeCompare(second.id)))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({
          urls: row.ref('excluded.urls'),
          has_capacity: row.ref('excluded.has_capacity'),
          advertised_at: row.ref('excluded.advertised_at'),
        })),
      )
      .execute();
  }

  function getChangeTime(row: RelayRow, readAtMs: number): number {
    if (relay.listHealthyEndpoints().some(({ id }) => id === row.id)) return readAtMs;
    // A restarted process has no history, and must not wait to notice its predecessor's relay.
    if (latestRefresh === 'none') return readAtMs - Math.max(0, clock.now() - row.advertised_at);
    // No process could advertise during an outage.
    if (latestRefresh === 'failed') return readAtMs;
    const previous = relaysById.get(row.id);
    return previous?.row.advertised_at === row.advertised_at ? previous.changedAtMs : readAtMs;
  }

  /** Returns false if the relay was advertised again in the meantime. */
  async function removeRelay({ id, advertised_at }: RelayRow): Promise<boolean> {
    const { numDeletedRows } = await database
      .deleteFrom('relays')
      .where('id', '=', id)
      .where('advertised_at', '=', advertised_at)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) logger.warn('removed a relay that missed its heartbeats');
    return numDeletedRows > 0;
  }

  async function readHealthyRelays(): Promise<Map<string, ObservedRelay>> {
    const readAtMs = performance.now();
    const healthyRelays = new Map<string, ObservedRelay>();
    for (const row of await database.selectFrom('relays').selectAll().execute()) {
      const changedAtMs = getChangeTime(row, readAtMs);
      const isRemoved = readAtMs - changedAtMs >= HEARTBEAT_TIMEOUT_MS && (await removeRelay(row));
      if (!isRemoved) healthyRelays.set(row.id, { row, changedAtMs });
    }
    return healthyRelays;
  }

  async function deregisterOwnRelay(): Promise<void> {
    // Only the built-in relay is gated. The coturn hosts outlive this process.
    for (const { id, isGated } of relay.listHealthyEndpoints()) {
      if (isGated) await database.deleteFrom('relays').where('id', '=', id).execute();
    }
  }

  return {
    refresh: async () => {
      try {
        await advertiseOwnRelays();
        relaysById = await readHealthyRelays();
        latestRefresh = 'succeeded';
      } catch (error) {
        latestRefresh = 'failed';
        throw error;
      }
    },
    pickRelay: () => {
      const candidates = [...relaysById.values()].filter(({ row }) => row.has_capacity);
      const row = candidates[Math.floor(Math.random() * candidates.length)]?.row;
      return row ? { id: row.id, urls: row.urls, isGated: row.is_gated } : null;
    },
    isHealthy: async (relayId) => {
      if (relaysById.has(relayId)) return true;
      // Its process may have started since the latest refresh.
      const row = await database
        .selectFrom('relays')
        .select('id')
        .where('id', '=', relayId)
        .executeTakeFirst();
      return row !== undefined;
    },
    isReady: () => latestRefresh === 'succeeded' && relaysById.size > 0,
    deregister: deregisterOwnRelay,
    close: () => database.destroy(),
  };
}
