import { expect } from '@playwright/test';
import { movePosition } from '@traffic/core/geo/geometry';
import { getDemoPose } from '../apps/server/dev/demo/demo-routes.ts';
import { insertIncident } from '../apps/server/test/support/incident-rows.ts';
import { expectNoSeriousViolations } from './support/accessibility.ts';
import { test } from './support/fixtures.ts';

const getPose = (km: number) => getDemoPose('國道1號', 'south', km);

test('the map keeps its incidents offline, and after a restart while the server hangs', async ({
  server,
  openPhone,
}) => {
  const { id } = await insertIncident(server, getPose(102));
  const phone = await openPhone({ fix: getPose(100) });
  const { page } = phone;
  const pin = page.getByTestId(`pin-${id}`);
  const offlineBar = page.getByText('Offline – showing last data');
  await expect(page.getByText('Slow – showing all around')).toBeVisible();
  await expect(pin).toBeInViewport();

  await phone.setOffline(true);
  await expect(offlineBar).toBeVisible();
  await expect(pin).toBeInViewport();
  await phone.setOffline(false);
  await expect(offlineBar).toBeHidden();

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(id);
  await page.route(`${server.url}/**`, () => {});
  await page.routeWebSocket(/\/v1\//, () => {});
  await page.reload();
  await expect(pin).toBeInViewport();
  await page.evaluate(() => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + 10_000;
  });
  await expect(offlineBar).toBeVisible();
  await expect(pin).toBeInViewport();
});

test('base map tiles that failed are loaded when the network returns', async ({ openPhone }) => {
  const tileUrlPattern = /\/base-map\/.*\d+\/\d+\/\d+/;
  const failedUrls = [];
  const phone = await openPhone({
    beforeLoad: (page) =>
      page.route(tileUrlPattern, (route) => {
        failedUrls.push(route.request().url());
        return route.abort();
      }),
  });
  await expect.poll(() => failedUrls.length).toBeGreaterThan(0);
  await phone.setOffline(true);
  await expect(phone.page.getByTestId('offline-bar')).toBeVisible();
  await phone.page.waitForLoadState('networkidle');
  await phone.page.unrouteAll({ behavior: 'wait' });

  const tileResponse = phone.page.waitForResponse((response) =>
    failedUrls.includes(response.url()),
  );
  await phone.setOffline(false);
  expect((await tileResponse).ok()).toBe(true);
});

test('a passenger browses beyond the radius, opens a cluster and an incident, and recentres', async ({
  server,
  openPhone,
}) => {
  const fix = { lat: 24.3, lon: 121.1 };
  const getEastPosition = (distanceM: number) => movePosition(fix, distanceM, 90);
  const accident = await insertIncident(server, { ...getEastPosition(9000), text: '兩車追撞' });
  await insertIncident(server, { ...getEastPosition(9200), kind: 'roadworks' });
  await insertIncident(server, { source: 'official', lat: null, lon: null, text: '號誌故障' });
  const { page } = await openPhone({ fix, contextOptions: { colorScheme: 'dark' } });
  await expect(page.getByText('Nothing reported within 5 km')).toBeVisible();
  await expect(page.getByTestId('cluster')).toHaveCount(0);
  // The vehicle moves up to the middle of the clear area once the panels have been measured.
  await expect
    .poll(async () => (await page.getByTestId('vehicle').boundingBox()).y)
    .toBeLessThan(250);

  await page.mouse.move(330, 250);
  await page.mouse.down();
  await page.mouse.move(60, 250, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('button', { name: '2 incidents. Zoom in' }).click();
  await expect(page.getByTestId(/^pin-/)).toHaveCount(2);
  await expectNoSeriousViolations(page);

  await page.getByTestId(`pin-${accident.id}`).click();
  await expect(page.getByTestId('incident-text')).toHaveText('兩車追撞');
  const voter = await server.createUser('voter@example.com');
  await voter.castVote(accident.id, { type: 'thank' });
  await expect(page.getByTestId('thank-count')).toHaveText('1');
  await expectNoSeriousViolations(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId(`pin-${accident.id}`)).toBeInViewport();
  await page.getByRole('button', { name: 'Recentre' }).click();
  await expect(page.getByTestId(/^pin-/)).toHaveCount(0);
  await expect(page.getByTestId('vehicle')).toBeInViewport();

  await page.getByTestId('sheet-handle').click();
  await expect(page.getByRole('button', { name: '號誌故障' })).toBeInViewport();
  await page.getByTestId('sheet-handle').click();
  await page.getByTestId('mode-chip').click();
  await expect(page.getByRole('heading', { name: 'Filters' })).toBeVisible();
  await expectNoSeriousViolations(page);
});
