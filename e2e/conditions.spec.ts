import { expect } from '@playwright/test';
import { MINUTE_MS } from '@traffic/core/time/clock';
import { listDemoSections } from '../apps/server/dev/demo/demo-network.ts';
import { getDemoPose } from '../apps/server/dev/demo/demo-routes.ts';
import { expectNoSeriousViolations } from './support/accessibility.ts';
import { driveRoute } from './support/drive.ts';
import { test } from './support/fixtures.ts';

const ROUTE = '國道1號';

/** Free flow, but for a traffic queue southbound from 桃園 (45K) to 內壢 (52K). */
const SPEEDS_KMH = {
  ...Object.fromEntries(listDemoSections().map(({ id }) => [id, 100])),
  '1-south-3': 25,
};

async function startDrive(openPhone, drive) {
  const phone = await openPhone({
    settings: { language: 'zh-TW' },
    fix: { ...getDemoPose(ROUTE, drive.direction, drive.startKm), speedKmh: drive.speedKmh },
  });
  await expect(phone.page.getByTestId('road-ahead')).toBeVisible();
  return { ...phone, finishDrive: () => driveRoute(phone, { route: ROUTE, ...drive }) };
}

test('a traffic queue is announced once, and the overview opens at the vehicle', async ({
  server,
  openPhone,
}) => {
  await server.pollSpeeds(SPEEDS_KMH);
  const drive = { direction: 'south', startKm: 43.2, endKm: 44.8, speedKmh: 110 };
  const { page, finishDrive, getTranscript } = await startDrive(openPhone, drive);
  await expect(page.getByTestId('road-ahead')).toContainText('最慢 25 km/h');
  await finishDrive();

  expect(await getTranscript()).toEqual([expect.stringMatching(/^前方壅塞，桃園到內壢，時速25/)]);
  await expect(page.getByTestId('alert-panel')).toContainText('壅塞');
  await expect(page.getByTestId('alert-distance')).toHaveCount(0);
  await expect(page.getByTestId('speed-legend')).toBeVisible();
  await expectNoSeriousViolations(page);

  await page.getByRole('button', { name: '路況總覽' }).click();
  const slowRow = page.getByTestId('speed-row').filter({ hasText: /^25/ });
  await expect(page.getByTestId('vehicle-row')).toBeInViewport();
  await expect(slowRow).toHaveText('25 km/h · 7.0 公里 · 17 分鐘');
  await expect(page.getByText('汐止交流道')).not.toBeInViewport();
  await expectNoSeriousViolations(page);

  await page.getByRole('radio', { name: '北上' }).click();
  await expect(page.getByText('高雄交流道')).toBeInViewport();
  await expect(slowRow).toHaveCount(0);
  await page.getByTestId('change-route').click();
  await page.getByRole('button', { name: '國道5號' }).click();
  await expect(page.getByText('坪林交流道')).toBeVisible();
});

test('stale speeds are neither announced nor shown', async ({ server, openPhone }) => {
  await server.pollSpeeds(SPEEDS_KMH);
  server.advanceTime(11 * MINUTE_MS);
  const drive = { direction: 'south', startKm: 44.2, endKm: 44.8, speedKmh: 110 };
  const { page, finishDrive, getTranscript } = await startDrive(openPhone, drive);
  await expect(page.getByText('前方 5 公里內沒有路況通報')).toBeVisible();
  await finishDrive();

  expect(await getTranscript()).toEqual([]);
  await expect(page.getByTestId('road-ahead')).toContainText('無車速資料');
  await expect(page.getByTestId('speed-legend')).toHaveCount(0);
});

// The camera is at 30K southbound, with a limit of 100 km/h.
for (const { title, drive, expectedTexts } of [
  {
    title: 'twice above its limit',
    drive: { direction: 'south', startKm: 28.8, endKm: 29.9, speedKmh: 120 },
    expectedTexts: ['前方測速照相，1公里，速限100', '前方測速照相，300公尺，速限100'],
  },
  {
    title: 'once below its limit',
    drive: { direction: 'south', startKm: 28.8, endKm: 29.9, speedKmh: 95 },
    expectedTexts: ['前方測速照相，1公里，速限100'],
  },
  {
    title: 'never on the opposite carriageway, nor is a traffic queue there',
    drive: { direction: 'north', startKm: 30.7, endKm: 30.1, speedKmh: 120 },
    expectedTexts: [],
  },
]) {
  test(`a speed camera is announced ${title}`, async ({ server, openPhone }) => {
    await server.pollSpeeds({ [drive.direction === 'south' ? '1-north-1' : '1-south-1']: 25 });
    const { page, finishDrive, getTranscript } = await startDrive(openPhone, drive);
    await expect(page.getByTestId('speed-legend')).toBeVisible();
    await finishDrive();
    expect(await getTranscript()).toEqual(expectedTexts);
  });
}
