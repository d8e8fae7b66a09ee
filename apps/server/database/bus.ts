/**
 * Broadcasts events to every server process through LISTEN/NOTIFY. One connection carries them all,
 * because a pool would reorder them. Events that are published during a NOTIFY form the next batch.
 */
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createEmitter } from '@call-link/core/call/emitter.ts';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../monitoring/describe-error.ts';
import { getClientConfig } from './pool.ts';

const CHANNEL = 'call_link_events';
/** PostgreSQL's limit of 8,000 bytes, less the sender's id. */
const MAX_PAYLOAD_BYTES = 7_900;
const MAX_QUEUED_EVENTS = 5_000;

export interface Bus<Event> {
  /** Reaches this process's listeners synchronously, and the other processes in the same order. */
  publish(event: Event): void;
  addListener(listener: (event: Event) => void): void;
  /** `listener` runs once the bus is connected again. Events may have been lost in both directions. */
  addReconnectListener(listener: () => void): void;
  /** Connects if there is no connection, and otherwise checks that it still answers. */
  ensureConnected(): Promise<void>;
  isConnected(): boolean;
  /** Sends the queued events first. */
  close(): Promise<void>;
}

/** Splits `serializedEvents` into consecutive groups that each fit one NOTIFY payload. */
function groupByPayload(serializedEvents: string[]): string[][] {
  const groups: string[][] = [];
  let freeBytes = 0;
  for (const event of serializedEvents) {
    const eventBytes = Buffer.byteLength(event) + 1;
    if (eventBytes > freeBytes) {
      groups.push([]);
      freeBytes = MAX_PAYLOAD_BYTES;
    }
    groups.at(-1)?.push(event);
    freeBytes -= eventBytes;
  }
  return groups;
}

export function createBus<Event>({
  databaseUrl,
  logger,
}: {
  databaseUrl: string;
  logger: Logger;
}): Bus<Event> {
  const senderId = randomUUID();
  const events = createEmitter<Event>();
  const reconnects = createEmitter<void>();
  const queue: string[] = [];
  let client: pg.Client | null = null;
  let activeFlush: Promise<void> | null = null;

  function discardClient(failedClient: pg.Client, error: unknown): void {
    void failedClient.end();
    if (client !== failedClient) return;
    client = null;
    logger.warn({ error: describeError(error) }, 'bus connection lost');
  }

  /** A payload is its sender's UUID and a JSON array of events. PostgreSQL echoes it to the sender. */
  function handleNotification({ payload = '' }: pg.Notification): void {
    if (payload.startsWith(senderId)) return;
    try {
      for (const event of JSON.parse(payload.slice(senderId.length)) as Event[]) events.emit(event);
    } catch (error) {
      logger.error({ error: describeError(error) }, 'bus notification could not be handled');
    }
  }

  async function sendBatch(sender: pg.Client): Promise<void> {
    const payloads = groupByPayload(queue.splice(0)).map(
      (group) => `${senderId}[${group.join(',')}]`,
    );
    try {
      await sender.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
        CHANNEL,
        payloads,
      ]);
    } catch (error) {
      discardClient(sender, error);
    }
  }

  async function flushQueue(): Promise<void> {
    while (client && queue.length > 0) await sendBatch(client);
    activeFlush = null;
  }

  function scheduleFlush(): void {
    activeFlush ??= setImmediate().then(flushQueue);
  }

  async function connect(): Promise<void> {
    const newClient = new pg.Client(getClientConfig(databaseUrl));
    newClient.on('error', (error) => discardClient(newClient, error));
    newClient.on('notification', handleNotification);
    try {
      await newClient.connect();
      await newClient.query(`listen ${CHANNEL}`);
    } catch (error) {
      discardClient(newClient, error);
      throw error;
    }
    client = newClient;
    scheduleFlush();
    reconnects.emit();
  }

  return {
    publish: (event) => {
      if (queue.length < MAX_QUEUED_EVENTS) queue.push(JSON.stringify(event));
      // An event is lost here. Reconnecting makes the listeners recover it.
      else if (client) discardClient(client, new RangeError('queue exceeds MAX_QUEUED_EVENTS'));
      scheduleFlush();
      events.emit(event);
    },
    addListener: events.addListener,
    addReconnectListener: reconnects.addListener,
    ensureConnected: async () => {
      const probedClient = client;
      await probedClient?.query('select 1').catch((error) => discardClient(probedClient, error));
      if (!client) await connect();
    },
    isConnected: () => client !== null,
    close: async () => {
      await activeFlush;
      const closingClient = client;
      client = null;
      // Not awaited: on a dead path the connection's end is never confirmed.
      void closingClient?.end();
    },
  };
}
