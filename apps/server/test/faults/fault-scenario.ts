/** Injects each fault while clients write and subscribe, and checks every cache after each one. */
import { setTimeout as sleep } from 'node:timers/promises';
import { PgBoss } from 'pg-boss';
import { insertUsers } from '../../../../bench/server/scratch-environment.ts';
import { createSeededRandom } from '../../../../bench/server/seeded-random.ts';
import { startSession } from '../../src/auth/session-service.ts';
import { startCluster } from './cluster.ts';
import { listFaults } from './faults.ts';
import { startSubscriber } from './subscriber.ts';
import { createWriter } from './writer.ts';

interface FaultOptions {
  seed: number;
  userCount: number;
  subscriberCount: number;
  writerCount: number;
  faultDurationMs: number;
  /** Speeds up the subscribers' timeouts and backoff. */
  clockRate: number;
  restartCommand?: string;
  onProgress?: (text: string) => void;
}

const WRITE_INTERVAL_MS = 100;
const OUTSIDE_CALL_INTERVAL_MS = 500;
const CONVERGENCE_TIMEOUT_MS = 90_000;
/** A token, an email address, a box query or a coordinate in Taiwan. */
const PRIVATE_VALUE_PATTERN = /eyJ[\w-]+\.|@example\.com|bbox|\b(2[1-6]|1[12]\d)\.\d{4}/g;

/** Runs each action repeatedly until `operation` ends, then awaits the runs in progress. */
async function repeatDuring(actions: [() => unknown, intervalMs: number][], operation) {
  let isRunning = true;
  const loops = actions.map(async ([runAction, intervalMs]) => {
    while (isRunning) await Promise.all([runAction(), sleep(intervalMs)]);
  });
  await Promise.all([...loops, operation().finally(() => (isRunning = false))]);
}

async function countDivergentSubscribers(subscribers, database) {
  const deadline = AbortSignal.timeout(CONVERGENCE_TIMEOUT_MS);
  const remaining = new Set(subscribers);
  while (remaining.size > 0 && !deadline.aborted) {
    await sleep(100);
    for (const subscriber of remaining) {
      if (await subscriber.isConverged(database)) remaining.delete(subscriber);
    }
  }
  return remaining.size;
}

export async function runFaultScenario(scratch, options: FaultOptions) {
  const { database } = scratch;
  await using resources = new AsyncDisposableStack();
  const random = createSeededRandom(options.seed);
  const { nodes, services } = await startCluster(scratch, resources);
  const pickOrigin = () => new URL(random.pickItem(nodes).clientProxy.url).origin;

  const users = await Array.fromAsync(
    await insertUsers(database, options.userCount),
    async (id) => ({
      id,
      token: await startSession(scratch, id),
    }),
  );
  const subscribedUsers = users.slice(0, options.subscriberCount / 2);
  const subscribers = Array.from({ length: options.subscriberCount }, (_value, index) =>
    resources.use(
      startSubscriber({ ...options, user: subscribedUsers[index], random, pickOrigin }),
    ),
  );
  const writer = createWriter({ database, users, subscribedUsers, random, pickOrigin });

  const boss = new PgBoss({
    connectionString: scratch.databaseUrl,
    max: 1,
    schedule: false,
    supervise: false,
  });
  resources.defer(() => boss.stop({ graceful: false }));
  await boss.on('error', () => {}).start();

  const outsideCallIntervalMs = Math.min(OUTSIDE_CALL_INTERVAL_MS, options.faultDurationMs / 2);
  const actions = [
    ...Array(options.writerCount).fill([writer.sendRandomWrite, WRITE_INTERVAL_MS]),
    [() => random.pickItem(subscribers).moveBoxes(), WRITE_INTERVAL_MS],
    [writer.postPhotoReport, outsideCallIntervalMs],
    [writer.requestEmailCode, outsideCallIntervalMs],
    // This fails while PostgreSQL restarts.
    [() => boss.send('poll-feed').catch(() => {}), outsideCallIntervalMs],
  ];

  const faultRandom = createSeededRandom(options.seed);
  const faults = listFaults({ nodes, services, subscribers, random: faultRandom }, options);
  const faultCount = faults.length;
  let divergentClientCount = 0;
  while (faults.length > 0) {
    const [[name, injectFault]] = faults.splice(faults.indexOf(faultRandom.pickItem(faults)), 1);
    await repeatDuring(actions, async () => {
      // Writes in flight when the fault starts have an unknown outcome, which is the hard case.
      const writes = Array.from({ length: 2 * options.writerCount }, writer.sendRandomWrite);
      await Promise.race(writes);
      await Promise.all([injectFault(), ...writes]);
      await sleep(options.faultDurationMs / 4);
    });
    const divergentCount = await countDivergentSubscribers(subscribers, database);
    options.onProgress?.(`${name}: ${divergentCount} divergent clients`);
    divergentClientCount += divergentCount;
  }

  const { writeCount, retryCount, refusalCount, ...writeFailures } = await writer.verifyWrites();
  const exitCodes = await Promise.all(nodes.map((node) => node.getProcess().stop('SIGTERM')));
  const logText = nodes.map((node) => node.getOutput()).join('');
  return {
    totals: { faultCount, writeCount, retryCount, refusalCount },
    failures: {
      ...writeFailures,
      divergentClientCount,
      crashCount: exitCodes.filter((exitCode) => exitCode !== 0).length,
      loggedPrivateValueCount: logText.match(PRIVATE_VALUE_PATTERN)?.length ?? 0,
    },
  };
}
