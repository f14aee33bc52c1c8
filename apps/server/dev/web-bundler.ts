/** Runs Metro on the app's development entry point. */
import { setTimeout as delay } from 'node:timers/promises';
import { execa } from 'execa';
import { CommandError } from '../src/commands/run-command.ts';
import { DEV_PROJECT_DIRECTORY, OFFLINE_EXPO_ENVIRONMENT } from './expo-project.ts';

const POLL_INTERVAL_MS = 250;

/** Resolves once the bundle is built. Metro ends with this process. */
export async function startWebBundler(
  webAppUrl: URL,
  environment: Record<string, string>,
): Promise<void> {
  const metro = execa({
    cwd: DEV_PROJECT_DIRECTORY,
    preferLocal: true,
    env: { ...OFFLINE_EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
    reject: false,
  })`expo start --web --localhost --port ${webAppUrl.port}`;
  let hasExited = false;
  void metro.then(() => (hasExited = true));

  while (!hasExited) {
    const page = await fetch(webAppUrl).catch(() => null);
    const bundlePath = page && /<script src="([^"]+)"/.exec(await page.text())?.[1];
    if (bundlePath) {
      await (await fetch(new URL(bundlePath, webAppUrl))).arrayBuffer();
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new CommandError('Metro exited before it built the app. Its error is printed above.');
}
