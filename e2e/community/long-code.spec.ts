import { expect } from '@playwright/test';
import { RATE_LIMITS } from '../../apps/server/src/community/rate-limits.ts';
import { test } from '../support/fixtures.ts';
import { pressButton } from './steps.ts';

test('the long code signs in after wrong codes have disabled the short one', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ path: '/sign-in' });
  await page.getByLabel('Email').fill('driver@example.com');
  await pressButton(page, 'Send code');
  const codeField = page.getByTestId('email-code');
  await expect(codeField).toBeVisible();
  const [{ code, longCode }] = server.emails;

  for (let offset = 1; offset <= RATE_LIMITS.recentFailuresPerClient.maxCount; offset++) {
    const refusal = page.waitForResponse((response) => response.request().method() === 'POST');
    await codeField.fill(`${(Number(code[0]) + offset) % 10}${code.slice(1)}`);
    await refusal;
    await expect(page.getByText('That code is wrong')).toBeVisible();
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  }
  await codeField.fill(code);
  const instruction = page.getByText('enter the 16-digit code');
  await expect(instruction).toBeVisible();

  await codeField.pressSequentially(longCode.slice(code.length, -1));
  await expect(instruction).toBeVisible();
  await codeField.pressSequentially(longCode.slice(-1));
  await expect(page.getByLabel('Display name')).toBeVisible();
});
