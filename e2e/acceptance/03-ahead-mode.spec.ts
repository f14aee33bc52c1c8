import { expect } from '@playwright/test';
import { movePosition } from '@traffic/core/geo/geometry';
import { getCityPosition } from '../../apps/server/dev/demo/city-grid.ts';
import { test } from '../support/fixtures.ts';

const VEHICLE = getCityPosition(0, 100);

for (const myRoadOnly of [true, false]) {
  test(`acceptance 3: an incident 1 km behind shows only in Around mode, with myRoadOnly ${myRoadOnly}`, async ({
    server,
    openPhone,
  }) => {
    const poster = await server.createUser('poster@example.com');
    const postAccident = (bearing: number) =>
      poster.postReport({ kind: 'accident', heading: 0, ...movePosition(VEHICLE, 1000, bearing) });
    const south = await postAccident(180);
    const north = await postAccident(0);
    const { page } = await openPhone({
      settings: { mode: 'ahead', radiusKm: 3, myRoadOnly },
      fix: { ...VEHICLE, heading: 0, speedKmh: 50 },
    });

    // The incident to the north shows that the position and the incidents have arrived.
    await expect(page.getByTestId(`incident-row-${north.incident.id}`)).toBeVisible();
    await expect(page.getByTestId(`pin-${north.incident.id}`)).toBeInViewport();
    await expect(page.getByTestId(new RegExp(south.incident.id))).toHaveCount(0);

    await page.getByTestId('mode-chip').click();
    await page.getByRole('radio', { name: 'Around' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByTestId(`pin-${south.incident.id}`)).toBeInViewport();
    await expect(page.getByTestId(`incident-row-${south.incident.id}`)).toBeVisible();
  });
}
