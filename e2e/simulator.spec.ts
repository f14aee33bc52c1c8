import { expect, test } from '@playwright/test';
import { createDevServer } from '../apps/server/dev/dev-server.ts';
import { createTestDatabase } from '../apps/server/test/support/test-databases.ts';
import { createPhone } from './support/phone.ts';

test('the simulator page reaches a spoken alert and shows a sign-in code', async ({
  browser,
}, testInfo) => {
  const { databaseUrl } = await createTestDatabase({ hasDemoNetwork: true });
  const server = await createDevServer({
    databaseUrl,
    feed: { type: 'demo' },
    webAppOrigin: process.env.WEB_APP_URL!,
    photoDirectory: testInfo.outputPath('photos'),
  });
  const serverUrl = await server.http.listen({ host: '127.0.0.1', port: 0 });
  const { page, context, pageErrors } = await createPhone(browser, serverUrl, {
    path: '/simulator',
    contextOptions: { viewport: { width: 1280, height: 800 } },
  });
  try {
    const app = page.frameLocator('iframe');
    await app.getByTestId('session-toggle').click();
    await page.getByLabel('Start kilometre').fill('23.3');
    await page.getByRole('button', { name: 'Play' }).click();
    await expect(
      page.getByTestId('transcript-entry').filter({ hasText: 'Accident ahead' }),
    ).toBeVisible();
    await expect(page.getByTestId('live-activity-preview')).toContainText('Accident');

    await app.getByTestId('report-button').click();
    await app.getByRole('textbox').fill('driver@example.com');
    await app.getByRole('textbox').press('Enter');
    await expect(page.getByTestId('dev-message')).toHaveText(/driver@example\.com: \d{6}$/);
    expect(pageErrors).toEqual([]);
  } finally {
    await context.close();
    await server.close();
  }
});
