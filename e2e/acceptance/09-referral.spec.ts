import { expect } from '@playwright/test';
import { expectToast, pressButton } from '../community/steps.ts';
import { test } from '../support/fixtures.ts';

test('acceptance 9: a redeemed code removes the banner for both users, and works once', async ({
  server,
  openPhone,
}) => {
  const openPage = async (email: string) =>
    (await openPhone({ token: (await server.createUser(email)).token })).page;
  const pages = await Promise.all([openPage('a@example.com'), openPage('b@example.com')]);
  const [pageA, pageB] = pages;
  for (const page of pages) {
    await expect(page.getByTestId('ad-banner')).toBeVisible();
    await page.getByTestId('open-profile').click();
  }
  const code = (await pageA.getByTestId('referral-code').textContent())!;
  await pressButton(pageA, 'Back');
  await expect(pageA.getByTestId('ad-banner')).toBeVisible();

  await pageB.getByLabel('Redeem a code').fill(code.toLowerCase());
  await pressButton(pageB, 'Redeem');
  await expectToast(pageB, 'Code redeemed');
  await pageB.getByLabel('Redeem a code').fill(code);
  await pressButton(pageB, 'Redeem');
  await expect(pageB.getByText('You’ve already redeemed a code.')).toBeVisible();
  await pressButton(pageB, 'Back');

  for (const page of pages) {
    await expect(page.getByTestId('report-button')).toBeVisible();
    await expect(page.getByTestId('ad-banner')).toHaveCount(0);
  }
});
