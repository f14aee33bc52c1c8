import { expect } from '@playwright/test';
import { movePosition } from '@traffic/core/geo/geometry';
import { getCityPosition } from '../../apps/server/dev/demo/city-grid.ts';
import { insertIncident } from '../../apps/server/test/support/incident-rows.ts';
import { expectNoSeriousViolations } from '../support/accessibility.ts';
import { test } from '../support/fixtures.ts';

/** Runs in the page. Each of these calls would make the browser prompt. */
function recordLocationRequests() {
  window.locationRequests = [];
  for (const methodName of ['getCurrentPosition', 'watchPosition']) {
    const callMethod = navigator.geolocation[methodName].bind(navigator.geolocation);
    navigator.geolocation[methodName] = (...parameters) => {
      window.locationRequests.push(methodName);
      return callMethod(...parameters);
    };
  }
}

const listLocationRequests = (page) => page.evaluate(() => window.locationRequests);

test('acceptance 1: the disclaimer precedes the prompts, and the map shows only live incidents', async ({
  server,
  openPhone,
}) => {
  const fix = getCityPosition(0, 0);
  const [liveIncident] = await Promise.all(
    [
      { status: 'active' },
      { status: 'active', expiresAt: new Date(Date.now() - 1000) },
      ...['cleared', 'expired', 'hidden', 'removed'].map((status) => ({ status })),
    ].map((fields, index) =>
      insertIncident(server, { ...fields, ...movePosition(fix, 2500, 90 + index * 60) }),
    ),
  );
  const { page } = await openPhone({
    settings: null,
    fix,
    beforeLoad: (page) => page.addInitScript(recordLocationRequests),
  });

  for (const cardText of [/for reference only.*traffic officers/, /car charger/]) {
    await expect(page.getByText(cardText)).toBeVisible();
    await expectNoSeriousViolations(page);
    await page.getByRole('button', { name: 'Next' }).click();
  }
  await expectNoSeriousViolations(page);
  expect(await listLocationRequests(page)).toEqual([]);
  await expect(page.getByTestId('map-screen')).toHaveCount(0);

  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByTestId('vehicle')).toBeVisible();
  expect(await listLocationRequests(page)).toContain('getCurrentPosition');
  await expect(page.getByTestId(`pin-${liveIncident.id}`)).toBeVisible();
  await expect(page.getByTestId(/^(pin-|cluster)/)).toHaveCount(1);
});

test('acceptance 1: a deep link does not bypass the disclaimer', async ({ openPhone }) => {
  const { page } = await openPhone({
    path: '/report',
    settings: null,
    contextOptions: { locale: 'zh-TW' },
    beforeLoad: (page) => page.addInitScript(recordLocationRequests),
  });
  await expect(page.getByText(/僅供參考/)).toBeVisible();
  expect(await listLocationRequests(page)).toEqual([]);
});
