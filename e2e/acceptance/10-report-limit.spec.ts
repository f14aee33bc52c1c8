import { expect } from '@playwright/test';
import { MINUTE_MS } from '@traffic/core/time/clock';
import { DRIVER_FIX, expectToast, getPoseAhead, startReport } from '../community/steps.ts';
import { test } from '../support/fixtures.ts';

test('acceptance 10: the 11th report in an hour is rejected with a wait message', async ({
  server,
  openPhone,
}) => {
  const driver = await server.createUser('driver@example.com');
  for (let index = 1; index <= 10; index++) {
    await driver.postReport({ kind: 'roadworks', ...getPoseAhead(10 + index) });
  }
  server.advanceTime(20 * MINUTE_MS);
  const { page } = await openPhone({ token: driver.token, fix: DRIVER_FIX });

  await startReport(page, 'Accident');

  await expectToast(page, /limit of 10 reports an hour\. Try again in (39|40) minutes\./);
  await expect(page.getByTestId('pending-writes')).toHaveCount(0);
  expect(await server.database.selectFrom('incidents').select('id').execute()).toHaveLength(10);
});
