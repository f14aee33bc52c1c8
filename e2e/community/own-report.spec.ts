import { expect } from '@playwright/test';
import { expectNoSeriousViolations } from '../support/accessibility.ts';
import { test } from '../support/fixtures.ts';
import { DRIVER_FIX, expectToast, pressButton, pressDialogButton } from './steps.ts';

const MARKUP = '<img src=x onerror="throw 1"><b>{{count}} $t(title)</b> &amp;';

test('a new user signs in from Report, posts markup as text, edits and deletes it', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ fix: DRIVER_FIX });
  await page.getByTestId('report-button').click();
  await page.getByLabel('Email').fill(' New.Driver@Example.com');
  await expectNoSeriousViolations(page);
  await pressButton(page, 'Send code');
  await expect(page.getByText('new.driver@example.com')).toBeVisible();
  await expect.poll(() => server.emails).toHaveLength(1);
  await page.getByLabel('Sign-in code').fill(server.emails[0]!.code);
  await page.getByLabel('Display name').fill('國道通勤族');
  await pressButton(page, 'Continue');

  await page.getByRole('radio', { name: 'Safety reminder' }).click();
  await pressButton(page, 'Note');
  await page.getByLabel('Note (optional)').fill('前方酒測');
  await pressButton(page, 'Send');
  await expect(page.getByTestId('report-screen').getByRole('alert')).toHaveText(
    'Drink-driving checkpoints can’t be reported.',
  );
  await expectNoSeriousViolations(page);
  await page.getByLabel('Note (optional)').fill(MARKUP);
  await pressButton(page, 'Send');
  await page.getByTestId(/^pin-/).click();
  await expect(page.getByTestId('incident-text')).toHaveText(MARKUP);

  await pressButton(page, 'Edit note');
  await page.getByLabel('Note (optional)').fill('外側車道有輪胎皮');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('incident-text')).toHaveText('外側車道有輪胎皮');
  await expect(page.getByRole('button', { name: 'Edit note' })).toBeVisible();
  await pressButton(page, 'Back');

  await page.getByTestId('open-profile').click();
  await expect(page.getByText('國道通勤族')).toBeVisible();
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete');
  await expect(page.getByText('No reports yet')).toBeVisible();

  await pressButton(page, 'Delete account');
  await pressDialogButton(page, 'Delete account');
  await expectToast(page, 'Your account has been deleted.');
  expect(await page.evaluate(() => localStorage.getItem('token'))).toBeNull();
});
