import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { DRIVER_FIX, startReport } from './steps.ts';

test('the reports that two tabs queued are both sent after the tabs close', async ({
  server,
  openPhone,
}) => {
  const { token } = await server.createUser('driver@example.com');
  const geolocation = { latitude: DRIVER_FIX.lat, longitude: DRIVER_FIX.lon, accuracy: 5 };
  const { page, context } = await openPhone({
    token,
    fix: DRIVER_FIX,
    contextOptions: { geolocation },
  });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByTestId('vehicle')).toBeVisible();
  await context.route(`${server.url}/v1/incidents`, (route) => route.abort());

  await startReport(page, 'Accident');
  await expect(page.getByTestId('pending-writes')).toContainText('1 report');
  await startReport(secondPage, 'Congestion');
  await expect(secondPage.getByTestId('pending-writes')).toContainText('2 reports');
  await Promise.all([page.close(), secondPage.close()]);

  await context.unroute(`${server.url}/v1/incidents`);
  await (await context.newPage()).goto('/');
  await expect
    .poll(() => server.database.selectFrom('incidents').select('kind').orderBy('kind').execute())
    .toEqual([{ kind: 'accident' }, { kind: 'congestion' }]);
});
