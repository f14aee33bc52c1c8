/** `npm run dev`: the server and the app in a browser, each from its development entry point. */
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { parseEnvironment } from '../src/commands/environment.ts';
import { runCommand } from '../src/commands/run-command.ts';
import { configurationSchema, REPOSITORY_DIRECTORY } from '../src/configuration.ts';
import { enableGracefulShutdown } from '../src/operations/graceful-shutdown.ts';
import { prepareDevDatabase } from './dev-database.ts';
import { parseDevOptions } from './dev-options.ts';
import { createDevServer } from './dev-server.ts';
import { OWN_BASE_MAP_ENVIRONMENT } from './expo-project.ts';
import { startWebBundler } from './web-bundler.ts';

/** Rejects with EADDRINUSE before any slow work starts. */
async function assertPortIsFree(port: number): Promise<void> {
  const listener = net.createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  await once(listener.close(), 'close');
}

await runCommand(async () => {
  const options = await parseDevOptions(process.argv.slice(2));
  const { PORT: webAppPort } = parseEnvironment(configurationSchema.pick({ PORT: true }));
  const apiPort = webAppPort + 1;
  await Promise.all([webAppPort, apiPort].map(assertPortIsFree));
  const webAppUrl = new URL(`http://localhost:${webAppPort}/simulator`);

  console.log('Preparing the database…');
  const databaseUrl = await prepareDevDatabase(options);

  console.log('Building the app…');
  await startWebBundler(webAppUrl, {
    EXPO_PUBLIC_SERVER_URL: `http://localhost:${apiPort}`,
    EXPO_PUBLIC_IS_DEMO_DATA: String(options.feed.type === 'demo'),
    EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
    ...(options.feed.type !== 'live' && OWN_BASE_MAP_ENVIRONMENT),
  });

  const server = await createDevServer({
    databaseUrl,
    feed: options.feed,
    webAppOrigin: webAppUrl.origin,
    photoDirectory: path.join(
      REPOSITORY_DIRECTORY,
      'var/dev-photos',
      new URL(databaseUrl).pathname,
    ),
  });
  enableGracefulShutdown(server.logger, server.close);
  await server.http.listen({ host: '127.0.0.1', port: apiPort });
  await server.startJobScheduler();
  console.log(`\nOpen ${webAppUrl.href}\n`);
});
