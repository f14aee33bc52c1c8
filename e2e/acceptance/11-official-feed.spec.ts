import { expect } from '@playwright/test';
import { DRIVER_FIX, getPoseAhead } from '../community/steps.ts';
import { test } from '../support/fixtures.ts';

test('acceptance 11: a new feed item appears with the official badge, and expires after 3 polls without it', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ fix: DRIVER_FIX });
  const pins = page.getByTestId(/^pin-/);
  const readStatus = async () =>
    (await server.database.selectFrom('incidents').select('status').executeTakeFirstOrThrow())
      .status;
  await expect(page.getByTestId('vehicle')).toBeVisible();
  await expect(pins).toHaveCount(0);

  const { lat, lon } = getPoseAhead(1);
  await server.pollFeed([
    {
      ref: 'PB-0001',
      region: 'North',
      road: 'National Freeway 1',
      direction: 'South',
      type: 'accident',
      text: 'Three-car collision, outer lane blocked',
      lat,
      lon,
      time: new Date(server.clock.now()).toISOString(),
    },
  ]);
  await expect(pins).toHaveAccessibleName(/^Accident, .*Freeway 1 southbound.*, Official$/);
  await expect(pins).toBeVisible();

  await server.pollFeed([]);
  await server.pollFeed([]);
  expect(await readStatus()).toBe('active');
  await expect(pins).toBeVisible();

  await server.pollFeed([]);
  expect(await readStatus()).toBe('expired');
  await expect(pins).toHaveCount(0);
});
