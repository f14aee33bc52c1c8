import { afterAll, expect, test, vi } from 'vitest';
import { startJobScheduler } from '../../src/jobs/job-scheduler.ts';
import { createTestContext } from '../support/test-context.ts';

const context = await createTestContext();
afterAll(() => context.close());

test('runs a startup job and stores its schedule', async () => {
  const job = { name: 'example', cron: '0 0 1 1 *', runsAtStartup: true, run: vi.fn() };
  const scheduler = await startJobScheduler(context.pool, [job], context.logger);
  await vi.waitFor(() => expect(job.run).toHaveBeenCalledOnce(), { timeout: 20_000 });
  await scheduler.stop();
  const { rows } = await context.pool.query('SELECT name, cron FROM pgboss.schedule');
  expect(rows).toEqual([{ name: 'example', cron: '0 0 1 1 *' }]);
});
