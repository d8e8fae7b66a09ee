import type { Logger } from 'pino';
import type { RelayRegistry } from './calls/relay-registry.ts';
import type { Clock } from './clock.ts';
import type { ServerConfig } from './config.ts';
import type { Database } from './database/database.ts';
import type { BackgroundTasks } from './jobs/background-tasks.ts';
import type { Metrics } from './monitoring/metrics.ts';
import type { PushSender } from './push/push-sender.ts';
import type { RoomBus } from './signalling/room-events.ts';

/** The parts of one server process, as its routes and jobs receive them. */
export interface ServerContext {
  database: Database;
  clock: Clock;
  push: PushSender;
  config: ServerConfig;
  logger: Logger;
  metrics: Metrics;
  bus: RoomBus;
  relayRegistry: RelayRegistry;
  backgroundTasks: BackgroundTasks;
}
