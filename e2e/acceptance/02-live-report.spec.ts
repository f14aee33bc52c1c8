import { expect, type Page } from '@playwright/test';
import { DRIVER_FIX, expectToast, getPoseAhead, startReport } from '../community/steps.ts';
import { test } from '../support/fixtures.ts';

async function waitUntilLaunched(page: Page) {
  await expect(page.getByTestId('current-road')).toBeVisible();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
}

test('acceptance 2: an accident that another user posts 2 km away appears within 5 s', async ({
  server,
  openPhone,
}) => {
  let hasSnapshot = false;
  const [viewer, poster] = await Promise.all([
    openPhone({
      token: (await server.createUser('viewer@example.com')).token,
      fix: DRIVER_FIX,
      settings: { mode: 'around', radiusKm: 3 },
      beforeLoad: async (page: Page) =>
        page.on('websocket', (socket) =>
          socket.on(
            'framereceived',
            ({ payload }) => (hasSnapshot ||= payload.includes('"snapshot"')),
          ),
        ),
    }),
    openPhone({
      token: (await server.createUser('poster@example.com')).token,
      fix: getPoseAhead(2),
    }),
  ]);
  const pins = viewer.page.getByTestId(/^pin-/);
  // The 5 s must not include the launch of either page.
  await expect.poll(() => hasSnapshot).toBe(true);
  await Promise.all([viewer.page, poster.page].map(waitUntilLaunched));
  await expect(pins).toHaveCount(0);

  const submission = poster.page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/v1/incidents'),
  );
  await startReport(poster.page, 'Accident');
  await submission;

  await Promise.all([
    expect(pins).toBeVisible({ timeout: 5000 }),
    expectToast(poster.page, 'Report sent'),
  ]);
  await expect(pins).toHaveAccessibleName(/^Accident, .*Freeway 1 southbound 50K/);
});
