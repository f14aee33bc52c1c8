/** `npm run test:faults -- [--restart-command COMMAND] [--seed N]` */
import { parseArgs } from 'node:util';
import { withScratchEnvironment } from '../../../../bench/server/scratch-environment.ts';
import { CommandError, runCommand } from '../../src/commands/run-command.ts';
import { runFaultScenario } from './fault-scenario.ts';

await runCommand(async () => {
  const { values } = parseArgs({
    options: { 'restart-command': { type: 'string' }, seed: { type: 'string', default: '1' } },
  });
  const restartCommand = values['restart-command'];
  if (!/^\d+$/.test(values.seed))
    throw new CommandError(`--seed ${values.seed}: expected an integer`);
  if (restartCommand === undefined) {
    console.log('Without --restart-command, PostgreSQL is disconnected but not restarted.');
  } else if (process.env.DATABASE_URL === undefined) {
    throw new CommandError(
      'Set DATABASE_URL to the disposable server that --restart-command restarts.',
    );
  }

  const { totals, failures } = await withScratchEnvironment((scratch) =>
    runFaultScenario(scratch, {
      seed: Number(values.seed),
      userCount: 1000,
      subscriberCount: 200,
      writerCount: 6,
      // Longer than the timeouts of outside calls, of stale data and of idle transactions.
      faultDurationMs: 17_000,
      clockRate: 1,
      restartCommand,
      onProgress: console.log,
    }),
  );
  console.table({ ...totals, ...failures });
  if (Object.values(failures).some((count) => count > 0))
    throw new CommandError('The fault test failed.');
});
