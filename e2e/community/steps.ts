import { expect, type Page } from '@playwright/test';
import { getDemoPose } from '../../apps/server/dev/demo/demo-routes.ts';

export const DRIVER_FIX = getDemoPose('國道1號', 'south', 48);

export function getPoseAhead(distanceKm: number) {
  return getDemoPose('國道1號', 'south', 48 + distanceKm);
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByTestId('dialog').getByRole('button', { name, exact: true }).click();
}

export async function expectToast(page: Page, text: string | RegExp) {
  await expect(page.getByTestId('toast').filter({ hasText: text })).toBeVisible();
}

/** The two taps of a report, from the map. On a slow machine, its countdown can outrun a third. */
export async function startReport(page: Page, kindName: string) {
  await page.getByTestId('report-button').click();
  await page.getByRole('radio', { name: kindName }).click();
}
