/** The production entry point: reads the configuration and builds the real adapters. */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { registerAppLinks } from './app-links/register-app-links.ts';
import { parseEnvironment } from './commands/environment.ts';
import { runCommand } from './commands/run-command.ts';
import { createCommunityAdapters } from './community/community-adapters.ts';
import { createLiveTrafficFeed } from './conditions/live-traffic-feed.ts';
import { configurationSchema, REPOSITORY_DIRECTORY } from './configuration.ts';
import { createServer } from './create-server.ts';
import { createPoliceRadioFeed } from './feed/police-radio/police-radio-feed.ts';
import { toHttpOptions } from './http/http-options.ts';
import { createLogger } from './http/logger.ts';
import { registerWebApp } from './http/web-app.ts';
import { enableGracefulShutdown } from './operations/graceful-shutdown.ts';
import { toRealtimeLimits } from './realtime/realtime-limits.ts';
import { findDatasetVersion } from './roads/road-repository.ts';

await runCommand(async () => {
  const configuration = parseEnvironment(configurationSchema);
  const logger = createLogger(configuration.LOG_LEVEL);
  const server = await createServer(
    {
      databaseUrl: configuration.DATABASE_URL,
      clock: Date,
      logger,
      trafficFeed: createPoliceRadioFeed({ url: configuration.POLICE_FEED_URL }),
      sectionSpeedFeed: createLiveTrafficFeed(configuration.FREEWAY_SPEEDS_URL),
      ...(await createCommunityAdapters(configuration)),
    },
    {
      http: toHttpOptions(configuration),
      realtimeLimits: toRealtimeLimits(configuration),
      metricsToken: configuration.METRICS_TOKEN,
    },
  );
  enableGracefulShutdown(logger, server.close);

  registerAppLinks(server.http, configuration);
  const directory = path.resolve(REPOSITORY_DIRECTORY, configuration.WEB_DIRECTORY);
  if (existsSync(path.join(directory, 'index.html'))) {
    await registerWebApp(server.http, {
      directory,
      baseMapOrigins: configuration.BASE_MAP_ORIGINS,
    });
  } else {
    logger.warn(
      'WEB_DIRECTORY has no index.html, so only the API is served: run npm run build:web',
    );
  }
  if ((await findDatasetVersion(server.database)) === null) {
    logger.warn('the database has no roads, so no incident is geocoded: run npm run data:import');
  }

  await server.http.listen({ host: configuration.HOST, port: configuration.PORT });
  await server.startJobScheduler();
});
