import type { Clock } from '@traffic/core/time/clock';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Database } from './database/database.ts';
import type { HttpServer } from './http/http-server.ts';
import type { ScheduledJob } from './jobs/job-scheduler.ts';

/** The infrastructure that each feature's `register…` function receives. */
export interface ServerContext {
  /** A feature starts and stops its background work in the `onReady` and `onClose` hooks. */
  http: HttpServer;
  database: Database;
  /** The pool under `database`, for `LISTEN` and `COPY`. */
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  metrics: Registry;
  scheduleJob: (job: ScheduledJob) => void;
}
