import { createServer } from 'node:http';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { execaNode } from 'execa';
import { generateDemoResponse } from '../apps/server/dev/demo-feed.ts';
import { getDemoPose } from '../apps/server/dev/demo/demo-routes.ts';
import { createTestDatabase } from '../apps/server/test/support/test-databases.ts';
import { AUTH_SECRET } from '../apps/server/test/support/test-server.ts';
import {
  createProductionEnvironment,
  listenOnLoopback,
  PRODUCTION_ENTRY_PATH,
  startServerProcess,
} from '../bench/server/server-process.ts';
import { driveRoute } from './support/drive.ts';
import { createPhone } from './support/phone.ts';
import { exportWebBuild } from './support/web-export.ts';

const APP_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');

/** Headless Chromium has no voices. */
function interceptSpeech() {
  window.spokenTexts = [];
  speechSynthesis.speak = (utterance) => {
    window.spokenTexts.push(utterance.text);
    setTimeout(() => utterance.dispatchEvent(new Event('end')));
  };
}

test('npm start serves a web build with no fake, which announces a feed record', async ({
  browser,
}) => {
  test.setTimeout(600_000);
  const webDirectory = await exportWebBuild(APP_DIRECTORY);
  const { stdout } = await execaNode(
    path.join(APP_DIRECTORY, 'scripts/check-bundles.mjs'),
    [webDirectory],
    { nodeOptions: [] },
  );
  expect(stdout).toMatch(/none of \d+ project modules is a fake/);

  const feedServer = createServer((_request, response) =>
    response.end(generateDemoResponse(Date.now(), Date.now())),
  );
  const { databaseUrl } = await createTestDatabase({ hasDemoNetwork: true });
  const server = await startServerProcess(PRODUCTION_ENTRY_PATH, {
    ...createProductionEnvironment(databaseUrl, AUTH_SECRET, await listenOnLoopback(feedServer)),
    WEB_DIRECTORY: webDirectory,
  });
  const policyViolations: string[] = [];
  const requestedOrigins = new Set<string>();
  const phone = await createPhone(browser, server.origin, {
    path: server.origin,
    fix: { ...getDemoPose('國道1號', 'south', 23), speedKmh: 100 },
    beforeLoad(page) {
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy'))
          policyViolations.push(message.text());
      });
      page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
      return page.addInitScript(interceptSpeech);
    },
  });
  try {
    await expect(phone.page.getByTestId('map-screen')).toContainText('24.4K', { timeout: 60_000 });
    await driveRoute(phone, {
      route: '國道1號',
      direction: 'south',
      startKm: 23,
      endKm: 23.7,
      speedKmh: 100,
    });
    await expect
      .poll(() => phone.page.evaluate(() => window.spokenTexts))
      .toContainEqual(expect.stringMatching(/^Accident ahead, 1 kilometre, Freeway 1 southbound/));
    await expect(phone.page.getByTestId('ad-banner')).toHaveCount(0);
    expect([...requestedOrigins]).toEqual([server.origin]);
    expect(policyViolations).toEqual([]);
    expect(phone.pageErrors).toEqual([]);
  } finally {
    await phone.context.close();
    feedServer.close();
    expect(await server.stop('SIGTERM')).toBe(0);
  }
});
