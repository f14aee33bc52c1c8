/** The composition root: connects every feature to the adapters that an entry point supplies. */
import type { Clock } from '@traffic/core/time/clock';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { registerBaseMap } from './base-map/register-base-map.ts';
import { registerCommunity, type CommunityAdapters } from './community/register-community.ts';
import { registerConditions } from './conditions/register-conditions.ts';
import type { SectionSpeedFeed } from './conditions/section-speed-feed.ts';
import { createDatabase, createPool, limitCheckoutDuration } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { registerFeed } from './feed/register-feed.ts';
import type { TrafficFeed } from './feed/traffic-feed.ts';
import type { HttpOptions } from './http/http-options.ts';
import { createHttpServer } from './http/http-server.ts';
import { startJobScheduler, type JobScheduler, type ScheduledJob } from './jobs/job-scheduler.ts';
import { registerOperations } from './operations/register-operations.ts';
import type { RealtimeLimits } from './realtime/realtime-limits.ts';
import { registerRealtime } from './realtime/register-realtime.ts';
import { createRoadNamer } from './roads/database-road-namer.ts';
import { registerRoads } from './roads/register-roads.ts';
import type { ServerContext } from './server-context.ts';

export interface ServerAdapters extends CommunityAdapters {
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  trafficFeed: TrafficFeed;
  /** Without one, every speed is unknown. */
  sectionSpeedFeed: SectionSpeedFeed | null;
}

export interface ServerOptions {
  http?: Partial<HttpOptions>;
  realtimeLimits?: Partial<RealtimeLimits>;
  metricsToken?: string;
}

export interface Server extends ServerContext {
  jobs: readonly ScheduledJob[];
  /** Runs one job on this node, outside its schedule, and publishes its changes. */
  runJob: (name: string) => Promise<void>;
  startJobScheduler: () => Promise<void>;
  close: () => Promise<void>;
}

const MAX_CONNECTION_CHECKOUT_MS = 30_000;

/** Migrates the database. The caller then calls `http.listen` and `startJobScheduler`. */
export async function createServer(
  adapters: ServerAdapters,
  options: ServerOptions = {},
): Promise<Server> {
  const { databaseUrl, clock, logger } = adapters;
  const pool = createPool(databaseUrl);
  const database = createDatabase(pool);
  await migrateDatabase(database);
  limitCheckoutDuration(pool, MAX_CONNECTION_CHECKOUT_MS);

  const jobs: ScheduledJob[] = [];
  const context: ServerContext = {
    http: await createHttpServer(logger, options.http),
    database,
    pool,
    clock,
    logger,
    metrics: new Registry(),
    scheduleJob: (job) => jobs.push(job),
  };

  registerRoads(context);
  registerBaseMap(context);
  registerFeed(context, adapters);
  registerConditions(context, adapters);
  const roadNamer = createRoadNamer(database);
  const viewerDirectory = registerCommunity(context, { ...adapters, roadNamer });
  const realtime = registerRealtime(context, { viewerDirectory, limits: options.realtimeLimits });
  registerOperations(context, { isReady: realtime.isReady, metricsToken: options.metricsToken });

  let scheduler: JobScheduler | undefined;
  return {
    ...context,
    jobs,
    async runJob(name) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (job === undefined) throw new Error(`No job has the name ${name}`);
      await job.run();
      await realtime.synchronize();
    },
    async startJobScheduler() {
      scheduler = await startJobScheduler(pool, jobs, logger);
    },
    async close() {
      await Promise.all([context.http.close(), scheduler?.stop()]);
      await pool.end();
    },
  };
}
