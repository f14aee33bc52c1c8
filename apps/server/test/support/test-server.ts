import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiUser } from '../../dev/api-user.ts';
import type { SignInCodeMessage } from '../../src/auth/mailer.ts';
import type { SectionSpeedReading } from '../../src/conditions/section-speed-feed.ts';
import { createServer, type ServerAdapters, type ServerOptions } from '../../src/create-server.ts';
import { createLogger } from '../../src/http/logger.ts';
import { createDiskPhotoStore } from '../../src/photos/disk-photo-store.ts';
import { createFakeTrafficFeed } from '../feed/fake-traffic-feed.ts';
import { createTestDatabase } from './test-databases.ts';

export const AUTH_SECRET = 'tH3q8Zr1xLw5Vb7NfK2mYc9Ds4Ge6Ja0PuRiXoQn';

/**
 * The whole server, listening on loopback, on a database of its own with the demo network. Its
 * clock runs in real time plus an offset, and its jobs run only through `runJob`.
 */
export async function startTestServer(
  adapterOverrides: Partial<ServerAdapters> = {},
  options: ServerOptions = {},
) {
  const { databaseUrl, drop } = await createTestDatabase({ hasDemoNetwork: true });
  const directory = await mkdtemp(path.join(tmpdir(), 'traffic-test-'));
  const feedPath = path.join(directory, 'feed.json');
  await writeFile(feedPath, '[]');
  const emails: SignInCodeMessage[] = [];
  const logEntries: Record<string, unknown>[] = [];
  let clockOffsetMs = 0;
  let speedReadings: SectionSpeedReading[] = [];

  const server = await createServer(
    {
      databaseUrl,
      clock: { now: () => Date.now() + clockOffsetMs },
      logger: createLogger('info', { write: (line) => void logEntries.push(JSON.parse(line)) }),
      trafficFeed: createFakeTrafficFeed(feedPath),
      sectionSpeedFeed: { fetchReadings: async () => speedReadings },
      authSecret: AUTH_SECRET,
      mailer: { sendSignInCode: async (message) => void emails.push(message) },
      photoStore: await createDiskPhotoStore(path.join(directory, 'photos')),
      notifiers: {},
      ...adapterOverrides,
    },
    options,
  );
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...server,
    url,
    emails,
    logEntries,
    advanceTime: (durationMs: number) => void (clockOffsetMs += durationMs),
    createUser: (email: string, role: 'driver' | 'moderator' = 'driver') =>
      createApiUser(server, { authSecret: AUTH_SECRET, email, role }),
    /** Writes the fake feed's file, then runs the poll job. */
    async pollFeed(items: object[]) {
      await writeFile(feedPath, JSON.stringify(items));
      await server.runJob('poll-feed');
    },
    /** The job skips a poll within 40 s of the previous one: call `advanceTime` between two. */
    async pollSpeeds(speedsKmh: Record<string, number>) {
      const measuredAt = server.clock.now();
      speedReadings = Object.entries(speedsKmh).map(([sectionId, speedKmh]) => ({
        sectionId,
        speedKmh,
        measuredAt,
      }));
      await server.runJob('poll-section-speeds');
    },
    async close() {
      await server.close();
      await Promise.all([drop(), rm(directory, { recursive: true })]);
    },
  };
}
