/** The real server with the development fakes passed in. */
import pretty from 'pino-pretty';
import { parseEnvironment } from '../src/commands/environment.ts';
import { readConditions } from '../src/conditions/conditions-repository.ts';
import {
  conditionsEnvironmentSchema,
  createLiveTrafficFeed,
} from '../src/conditions/live-traffic-feed.ts';
import { createServer, type Server, type ServerAdapters } from '../src/create-server.ts';
import { withDatabase } from '../src/database/database.ts';
import {
  createPoliceRadioFeed,
  feedEnvironmentSchema,
} from '../src/feed/police-radio/police-radio-feed.ts';
import { createLogger } from '../src/http/logger.ts';
import { createDiskPhotoStore } from '../src/photos/disk-photo-store.ts';
import { createConsoleNotifiers } from './console-notifier.ts';
import { seedAccounts, seedReports } from './demo-community.ts';
import { createDemoFeed } from './demo-feed.ts';
import { createDemoSpeedFeed, type DemoSpeedFeed } from './demo-speed-feed.ts';
import type { FeedSource } from './dev-options.ts';
import { registerDevRoutes } from './dev-routes.ts';
import { createReplayFeed } from './replay-feed.ts';

/** Constant, so that a token outlives a restart. The development server listens on loopback only. */
const AUTH_SECRET = 'development';

interface DevServerOptions {
  databaseUrl: string;
  feed: FeedSource;
  webAppOrigin: string;
  photoDirectory: string;
}

interface DataSources extends Pick<ServerAdapters, 'clock' | 'trafficFeed' | 'sectionSpeedFeed'> {
  demoSpeedFeed?: DemoSpeedFeed;
}

async function createDataSources({ feed, databaseUrl }: DevServerOptions): Promise<DataSources> {
  if (feed.type === 'replay') {
    const offsetMs = feed.startAt - Date.now();
    const clock = { now: () => Date.now() + offsetMs };
    const trafficFeed = createReplayFeed(feed.responses, clock);
    return { clock, trafficFeed, sectionSpeedFeed: null };
  }
  if (feed.type === 'live') {
    return {
      clock: Date,
      trafficFeed: createPoliceRadioFeed({
        url: parseEnvironment(feedEnvironmentSchema).POLICE_FEED_URL,
      }),
      sectionSpeedFeed: createLiveTrafficFeed(
        parseEnvironment(conditionsEnvironmentSchema).FREEWAY_SPEEDS_URL,
      ),
    };
  }
  const { sections } = await withDatabase(databaseUrl, readConditions);
  const demoSpeedFeed = createDemoSpeedFeed(sections, Date);
  return {
    clock: Date,
    trafficFeed: createDemoFeed(Date),
    sectionSpeedFeed: demoSpeedFeed,
    demoSpeedFeed,
  };
}

/** Returns a server that has its first incidents, speeds and seeds, and does not listen yet. */
export async function createDevServer(options: DevServerOptions): Promise<Server> {
  const { demoSpeedFeed = null, ...dataSources } = await createDataSources(options);
  const messages: string[] = [];
  const server = await createServer(
    {
      ...dataSources,
      databaseUrl: options.databaseUrl,
      logger: createLogger('warn', pretty({ ignore: 'pid,hostname', singleLine: true })),
      authSecret: AUTH_SECRET,
      mailer: {
        sendSignInCode({ email, code }) {
          messages.push(`Sign-in code for ${email}: ${code}`);
          console.log(messages.at(-1));
          return Promise.resolve();
        },
      },
      photoStore: await createDiskPhotoStore(options.photoDirectory),
      notifiers: createConsoleNotifiers(),
    },
    { http: { corsOrigins: [options.webAppOrigin] } },
  );
  registerDevRoutes(server, { messages, speedFeed: demoSpeedFeed });
  await server.http.ready();
  // An unreachable live source must not stop the server, so the scheduler makes those polls.
  if (options.feed.type !== 'live') await server.runJob('poll-feed');
  await seedAccounts(server, AUTH_SECRET);
  if (options.feed.type === 'demo') {
    await server.runJob('poll-section-speeds');
    await seedReports(server, AUTH_SECRET);
  }
  return server;
}
