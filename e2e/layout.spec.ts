import { expect, type Page } from '@playwright/test';
import { getDemoPose } from '../apps/server/dev/demo/demo-routes.ts';
import { insertIncident } from '../apps/server/test/support/incident-rows.ts';
import { expectNoSeriousViolations } from './support/accessibility.ts';
import { driveRoute } from './support/drive.ts';
import { test } from './support/fixtures.ts';

const DRIVE = {
  route: '國道1號',
  direction: 'south',
  startKm: 100,
  endKm: 100.2,
  speedKmh: 90,
} as const;
const getPose = (km: number) => getDemoPose(DRIVE.route, DRIVE.direction, km);

async function setFontScale(page: Page, fontScale: number) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Page.enable');
  await cdpSession.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
}

/** Runs in the page. Lists the words that are split across lines, or wider than their container. */
function listBrokenWords() {
  const walker = document.createTreeWalker(document.getElementById('root')!, NodeFilter.SHOW_TEXT);
  const brokenWords: string[] = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const container = node.parentElement!.parentElement!.getBoundingClientRect();
    // An email address has no break opportunity, and is left out.
    for (const { 0: word, index } of node.textContent!.matchAll(/(?<![\w@.])[A-Za-z]+(?![\w@])/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const isOverflowing = range.getBoundingClientRect().right > container.right + 1;
      if (range.getClientRects().length > 1 || isOverflowing) brokenWords.push(word);
    }
  }
  return brokenWords;
}

for (const fontScale of [1, 2]) {
  test(`a small phone shows the alert, the nearest three and the controls at font scale ${fontScale}`, async ({
    server,
    openPhone,
  }) => {
    for (const km of [100.9, 102, 103]) await insertIncident(server, getPose(km));
    const phone = await openPhone({
      settings: { language: 'zh-TW', voiceOn: false },
      fix: { ...getPose(DRIVE.startKm), speedKmh: DRIVE.speedKmh },
      contextOptions: { viewport: { width: 667, height: 375 } },
      beforeLoad: (page) => setFontScale(page, fontScale),
    });
    const { page } = phone;
    await expect(page.getByTestId('current-road')).toBeVisible();
    await driveRoute(phone, DRIVE);
    // A stopped clock keeps dead reckoning from changing the distances.
    await page.evaluate(() => {
      const nowMs = Date.now();
      Date.now = () => nowMs;
    });

    async function expectDrivingLayout() {
      for (const testId of ['alert-panel', 'fake-ad', 'report-button']) {
        await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
      }
      const thirdIncident = page.getByTestId('nearest-strip').getByRole('img').nth(2);
      await expect(thirdIncident).toHaveAccessibleName('事故, 2.8 公里');
      await expect(thirdIncident).toBeInViewport({ ratio: 0.9 });
    }
    await expectDrivingLayout();
    await page.setViewportSize({ width: 375, height: 667 });
    await expectDrivingLayout();
    await expectNoSeriousViolations(page);
  });
}

test('a sheet that was scrolled rests on the nearest incident again', async ({
  server,
  openPhone,
}) => {
  const { id } = await insertIncident(server, getPose(101));
  for (let index = 0; index < 10; index++) {
    await insertIncident(server, { source: 'official', lat: null, lon: null, text: '號誌故障' });
  }
  const { page } = await openPhone({ fix: getPose(100) });
  const nearestRow = page.getByTestId(`incident-row-${id}`);
  await expect(nearestRow).toBeInViewport();

  await page.getByTestId('sheet-handle').click();
  await expect(page.getByRole('heading', { name: 'Not on the map' })).toBeInViewport({ ratio: 1 });
  await nearestRow.hover();
  await page.mouse.wheel(0, 200);
  await expect(nearestRow).not.toBeInViewport();
  await page.getByTestId('sheet-handle').click();
  await expect(nearestRow).toBeInViewport({ ratio: 0.9 });
});

test('no word is split or overflows at font scale 2', async ({ server, openPhone }) => {
  const { token, postReport } = await server.createUser('moderator@example.com', 'moderator');
  const { reportId } = await postReport({ kind: 'temporary', ...getPose(101) });
  const { page } = await openPhone({
    token,
    path: '/about',
    beforeLoad: (page) => setFontScale(page, 2),
  });
  for (const [path, loadedText] of [
    ['/filters', 'Roadworks'],
    ['/settings', 'Not allowed'],
    ['/profile', 'Edit note'],
    ['/moderation', 'once five drivers'],
    [`/incident/${reportId}`, 'Edit note'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(loadedText)).toHaveCSS('font-size', '34px');
    expect(await page.evaluate(listBrokenWords), path).toEqual([]);
  }
});
