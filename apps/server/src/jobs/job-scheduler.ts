/** Recurring jobs. pg-boss runs each occurrence on exactly one node. */
import type pg from 'pg';
import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

export interface ScheduledJob {
  name: string;
  /** A five-field cron expression, in Asia/Taipei. */
  cron: string;
  /** Also runs when a node starts, at most once a minute across nodes. */
  runsAtStartup?: boolean;
  run(): Promise<void>;
}

export interface JobScheduler {
  stop(): Promise<void>;
}

const JOB_TIMEOUT_S = 300;
/** Each node queries for each job at this interval. No job runs more than once a minute. */
const POLL_INTERVAL_S = 10;
const SHUTDOWN_TIMEOUT_MS = 5000;

export async function startJobScheduler(
  pool: pg.Pool,
  jobs: readonly ScheduledJob[],
  logger: Logger,
): Promise<JobScheduler> {
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (error) => logger.error({ err: error }, 'job scheduler error'));
  await boss.start();
  for (const job of jobs) {
    // 'stately' keeps one occurrence waiting at most, so an outage causes no backlog. The next
    // occurrence is the retry.
    await boss.createQueue(job.name, {
      policy: 'stately',
      retryLimit: 0,
      expireInSeconds: JOB_TIMEOUT_S,
    });
    await boss.schedule(job.name, job.cron, null, { tz: 'Asia/Taipei' });
    if (job.runsAtStartup) await boss.sendThrottled(job.name, null, null, 60);
    await boss.work(job.name, { pollingIntervalSeconds: POLL_INTERVAL_S }, async () => {
      try {
        await job.run();
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'job failed');
        throw error;
      }
    });
  }
  return { stop: () => boss.stop({ timeout: SHUTDOWN_TIMEOUT_MS }) };
}
