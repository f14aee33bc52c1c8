import { expect } from '@playwright/test';
import { DRIVER_FIX, getPoseAhead, pressButton, pressDialogButton } from '../community/steps.ts';
import { expectNoSeriousViolations } from '../support/accessibility.ts';
import { test } from '../support/fixtures.ts';

test("acceptance 8: a block hides all of a poster's reports, and Unblock restores them", async ({
  server,
  openPhone,
}) => {
  const poster = await server.createUser('poster@example.com');
  const otherPoster = await server.createUser('other@example.com');
  const { reportId } = await poster.postReport({ kind: 'accident', ...getPoseAhead(2.5) });
  await poster.postReport({ kind: 'roadworks', ...getPoseAhead(-2.5) });
  await otherPoster.postReport({ kind: 'congestion', ...getPoseAhead(0.1) });
  const { token } = await server.createUser('viewer@example.com');
  const { page } = await openPhone({
    token,
    fix: DRIVER_FIX,
    settings: { mode: 'around', radiusKm: 3 },
  });
  const pins = page.getByTestId(/^pin-/).filter({ visible: true });
  await expect(pins).toHaveCount(3);

  await page.getByTestId(`pin-${reportId}`).click();
  await pressButton(page, 'Block poster');
  await pressDialogButton(page, 'Block');
  await expect(pins).toHaveCount(1);
  await expect(pins).toHaveAccessibleName(/^Congestion/);

  await page.getByTestId('open-profile').click();
  await expect(page.getByText('Poster of “Accident”')).toBeVisible();
  await expectNoSeriousViolations(page);
  await pressButton(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(pins).toHaveCount(3);
});
