import { expect } from '@playwright/test';
import {
  DRIVER_FIX,
  expectToast,
  getPoseAhead,
  pressButton,
  startReport,
} from '../community/steps.ts';
import { test } from '../support/fixtures.ts';

test('acceptance 2: an accident that another user posts 2 km away appears within 5 s', async ({
  server,
  openPhone,
}) => {
  const [viewer, poster] = await Promise.all([
    openPhone({
      token: (await server.createUser('viewer@example.com')).token,
      fix: DRIVER_FIX,
      settings: { mode: 'around', radiusKm: 3 },
    }),
    openPhone({
      token: (await server.createUser('poster@example.com')).token,
      fix: getPoseAhead(2),
    }),
  ]);
  const pins = viewer.page.getByTestId(/^pin-/);
  await expect(viewer.page.getByTestId('vehicle')).toBeVisible();
  await expect(pins).toHaveCount(0);

  await startReport(poster.page, 'Accident');
  await pressButton(poster.page, 'Send now');

  await expect(pins).toBeVisible({ timeout: 5000 });
  await expectToast(poster.page, 'Report sent');
  await expect(pins).toHaveAccessibleName(/^Accident, .*Freeway 1 southbound 50K/);
});
