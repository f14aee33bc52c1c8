import { pino } from 'pino';
import { Registry } from 'prom-client';
import { createDatabase, createPool } from '../../src/database/database.ts';
import { createHttpServer } from '../../src/http/http-server.ts';
import type { ScheduledJob } from '../../src/jobs/job-scheduler.ts';
import { createFakeClock } from './fake-clock.ts';
import { createTestDatabase } from './test-databases.ts';

/** A `ServerContext` on a database of its own, with a fake clock and jobs that run on demand. */
export async function createTestContext({ hasDemoNetwork = false } = {}) {
  const { databaseUrl, drop } = await createTestDatabase({ hasDemoNetwork });
  const pool = createPool(databaseUrl);
  const logEntries: Record<string, unknown>[] = [];
  const logger = pino({}, { write: (line) => void logEntries.push(JSON.parse(line)) });
  const http = await createHttpServer(logger);
  const jobs = new Map<string, ScheduledJob>();
  return {
    http,
    pool,
    database: createDatabase(pool),
    databaseUrl,
    clock: createFakeClock(),
    logger,
    logEntries,
    metrics: new Registry(),
    scheduleJob: (job: ScheduledJob) => void jobs.set(job.name, job),
    runJob: (name: string) => jobs.get(name)!.run(),
    async close() {
      await http.close();
      await pool.end();
      await drop();
    },
  };
}
