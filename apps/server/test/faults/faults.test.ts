import { expect, test } from 'vitest';
import { withScratchEnvironment } from '../../../../bench/server/scratch-environment.ts';
import { runFaultScenario } from './fault-scenario.ts';

test('two nodes lose no write and leave no client divergent', { timeout: 300_000 }, async () => {
  const { totals, failures } = await withScratchEnvironment((scratch) =>
    runFaultScenario(scratch, {
      seed: 1,
      userCount: 100,
      subscriberCount: 8,
      writerCount: 2,
      faultDurationMs: 500,
      clockRate: 10,
    }),
  );
  expect(failures).toEqual({
    lostWriteCount: 0,
    duplicatedWriteCount: 0,
    internalErrorCount: 0,
    divergentClientCount: 0,
    crashCount: 0,
    loggedPrivateValueCount: 0,
  });
  expect(totals.writeCount).toBeGreaterThan(30);
  expect(totals.retryCount).toBeGreaterThan(0);
});
