import { expect } from '@playwright/test';
import { createPhotoBase64 } from '../../apps/server/test/photos/test-images.ts';
import { expectNoSeriousViolations } from '../support/accessibility.ts';
import { test } from '../support/fixtures.ts';
import { DRIVER_FIX, getPoseAhead, pressButton, pressDialogButton } from './steps.ts';

test('a flag resumes after the sign-in and hides a report, which a moderator restores', async ({
  server,
  openPhone,
}) => {
  const poster = await server.createUser('poster@example.com');
  const photoBase64 = await createPhotoBase64();
  const { reportId } = await poster.postReport({
    kind: 'accident',
    ...getPoseAhead(1),
    photoBase64,
  });
  for (let index = 1; index <= 4; index++) {
    const voter = await server.createUser(`voter-${index}@example.com`);
    await voter.castVote(reportId, { type: 'flag', reason: 'false' });
  }
  await server.createUser('driver@example.com');

  const { page } = await openPhone({ fix: DRIVER_FIX });
  const pin = page.getByTestId(`pin-${reportId}`);
  await pin.click();
  await pressButton(page, 'Flag');
  await page.getByLabel('Email').fill('driver@example.com');
  await pressButton(page, 'Send code');
  await expect.poll(() => server.emails).toHaveLength(1);
  await page.getByLabel('Sign-in code').fill(server.emails[0]!.code);
  await pressDialogButton(page, 'Offensive');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('vehicle')).toBeVisible();
  await expect(pin).toHaveCount(0);

  const { token } = await server.createUser('moderator@example.com', 'moderator');
  const moderatorPage = (await openPhone({ token, path: '/profile' })).page;
  await pressButton(moderatorPage, 'Moderation');
  const review = moderatorPage.getByTestId(`review-${reportId}`);
  await expect(review).toContainText(/southbound 49K.*False report × 4.*Offensive × 1/);
  await expect(review.locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expectNoSeriousViolations(moderatorPage);
  await pressButton(moderatorPage, 'Restore');
  await expect(moderatorPage.getByText('Nothing to review')).toBeVisible();
  await expect(pin).toBeVisible();
});
