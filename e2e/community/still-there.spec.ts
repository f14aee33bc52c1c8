import { expect } from '@playwright/test';
import { driveRoute } from '../support/drive.ts';
import { test } from '../support/fixtures.ts';
import { DRIVER_FIX, expectToast, getPoseAhead, pressButton } from './steps.ts';

test('"Still there?" follows a passed report, below the next alert and instead of a warning, and casts a thank', async ({
  server,
  openPhone,
}) => {
  const poster = await server.createUser('poster@example.com');
  const { reportId } = await poster.postReport({ kind: 'accident', ...getPoseAhead(0.3) });
  await poster.postReport({ kind: 'roadworks', ...getPoseAhead(2) });
  const { token } = await server.createUser('driver@example.com');
  const speedKmh = 100;
  const phone = await openPhone({
    token,
    fix: { ...DRIVER_FIX, speedKmh },
    settings: { voiceOn: false },
    beforeLoad: (page) =>
      page.addInitScript(() => {
        navigator.getBattery = () => Promise.resolve({ level: 0.1, charging: false });
      }),
  });
  const { page } = phone;
  await expect(page.getByTestId('current-road')).toBeVisible();
  await page.getByTestId('session-toggle').click();
  const warning = page.getByText('Battery below 20%');
  await expect(warning).toBeVisible();
  await driveRoute(phone, {
    route: '國道1號',
    direction: 'south',
    startKm: 48,
    endKm: 48.4,
    speedKmh,
  });

  const promptBox = (await page.getByTestId('still-there-prompt').boundingBox())!;
  const alertBox = (await page.getByTestId('alert-panel').boundingBox())!;
  expect(promptBox.y).toBeGreaterThanOrEqual(alertBox.y + alertBox.height);
  expect(await warning.count()).toBe(0);
  await pressButton(page, 'Still there');
  await expectToast(page, 'Thanks sent');
  await expect(warning).toBeVisible();
  const response = await server.http.inject(`/v1/incidents/${reportId}`);
  expect(response.json().incident.thankCount).toBe(1);
});
