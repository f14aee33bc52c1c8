import { expect } from '@playwright/test';
import { createNoiseImage } from '../../apps/server/test/photos/test-images.ts';
import { DRIVER_FIX, expectToast, pressButton } from '../community/steps.ts';
import { test } from '../support/fixtures.ts';

test('acceptance 6: an offline report with a photo is queued, then posted once within 500 KB', async ({
  server,
  openPhone,
}) => {
  const cameraPhoto = await createNoiseImage(1400, 1400).jpeg({ quality: 95 }).toBuffer();
  expect(cameraPhoto.length).toBeGreaterThan(1_500_000);
  const listIncidents = () =>
    server.database.selectFrom('incidents').select(['id', 'kind', 'photoId']).execute();
  const { token } = await server.createUser('driver@example.com');
  const { page, setOffline } = await openPhone({ token, fix: DRIVER_FIX });
  await expect(page.getByTestId('current-road')).toBeVisible();
  await setOffline(true);

  await page.getByTestId('report-button').click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Photo');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: cameraPhoto });
  await expect(page.getByText('Photo attached')).toBeVisible();
  await page.getByRole('radio', { name: 'Congestion' }).click();
  await expect(page.getByTestId('pending-writes')).toContainText('1 report waiting to send');
  expect(await listIncidents()).toEqual([]);

  // The app restarts before a request gets through, and then the first response is lost.
  const reportsUrl = `${server.url}/v1/incidents`;
  await page.route(reportsUrl, (route) => route.abort());
  await setOffline(false);
  await page.goto('/profile');
  await expect(page.getByText('With photo')).toBeVisible();
  await page.route(reportsUrl, (route) => route.fetch().then(() => route.abort()));
  await pressButton(page, 'Try again now');
  await expect.poll(listIncidents).toHaveLength(1);
  await setOffline(true);
  await page.unrouteAll({ behavior: 'wait' });
  await setOffline(false);

  await expectToast(page, 'Report sent');
  await expect(page.getByText('Waiting to send')).toBeHidden();
  await expect(page.getByTestId('own-report')).toHaveCount(1);
  const incidents = await listIncidents();
  expect(incidents).toMatchObject([{ kind: 'congestion', photoId: expect.any(String) }]);
  const photo = await page.request.get(`${server.url}/v1/photos/${incidents[0]!.photoId}`);
  await expect(photo).toBeOK();
  expect((await photo.body()).length).toBeLessThanOrEqual(500_000);
});
