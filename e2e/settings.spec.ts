import { expect } from '@playwright/test';
import { expectNoSeriousViolations } from './support/accessibility.ts';
import { test } from './support/fixtures.ts';

/** Runs in the page. Headless Chromium has no voices. */
function installFakeSynthesizer() {
  window.utterances = [];
  speechSynthesis.getVoices = () => [{ lang: 'zh-TW', localService: true }];
  speechSynthesis.speak = (utterance) => {
    window.utterances.push({
      text: utterance.text,
      lang: utterance.lang,
      volume: utterance.volume,
    });
    utterance.dispatchEvent(new Event('end'));
  };
}

test("settings reach the browser's voice, survive a reload, and are accessible", async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    path: '/settings',
    beforeLoad: (page) => page.addInitScript(installFakeSynthesizer),
  });
  await page.getByRole('slider', { name: 'Voice volume' }).click({ position: { x: 1, y: 22 } });
  await page.getByRole('switch', { name: 'My road only' }).click();
  await expectNoSeriousViolations(page);
  await page.getByRole('radio', { name: '繁體中文' }).click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await expect(page.getByRole('switch', { name: '只提醒目前道路' })).not.toBeChecked();
  await page.getByRole('button', { name: '試聽語音' }).click();
  await expect
    .poll(() => page.evaluate(() => window.utterances))
    .toEqual([
      { text: '語音測試。前方事故，300公尺。', lang: 'zh-TW', volume: expect.closeTo(0.1) },
    ]);
  await expectNoSeriousViolations(page);

  await page.getByRole('button', { name: '關於' }).click();
  await expect(page.getByText('警察廣播電臺')).toBeVisible();
  await expectNoSeriousViolations(page);
});
