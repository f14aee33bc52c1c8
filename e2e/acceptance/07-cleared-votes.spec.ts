import { expect } from '@playwright/test';
import { DRIVER_FIX, getPoseAhead, pressButton } from '../community/steps.ts';
import { test } from '../support/fixtures.ts';

test('acceptance 7: three users mark an incident cleared and it leaves every map', async ({
  server,
  openPhone,
}) => {
  const poster = await server.createUser('poster@example.com');
  const { reportId } = await poster.postReport({ kind: 'accident', ...getPoseAhead(1) });
  const pages = await Promise.all(
    [1, 2, 3].map(async (index) => {
      const { token } = await server.createUser(`voter-${index}@example.com`);
      return (await openPhone({ token, fix: DRIVER_FIX })).page;
    }),
  );

  for (const [index, page] of pages.entries()) {
    await page.getByTestId(`pin-${reportId}`).click();
    await expect(page.getByTestId('cleared-count')).toHaveText(String(index));
    await pressButton(page, 'Mark cleared');
    await expect(page.getByTestId('cleared-count')).toHaveText(String(index + 1));
    await pressButton(page, 'Back');
  }

  for (const page of pages) {
    await expect(page.getByTestId('vehicle')).toBeVisible();
    await expect(page.getByTestId(`pin-${reportId}`)).toHaveCount(0);
  }
  const response = await server.http.inject(`/v1/incidents/${reportId}`);
  expect(response.json().incident.status).toBe('cleared');
});
