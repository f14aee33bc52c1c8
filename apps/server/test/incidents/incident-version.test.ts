import { afterAll, expect, test } from 'vitest';
import { runIncidentTransaction } from '../../src/incidents/incident-transaction.ts';
import { insertIncident } from '../support/incident-rows.ts';
import { createTestContext } from '../support/test-context.ts';

const context = await createTestContext();
afterAll(() => context.close());

test('parallel transactions get consecutive versions, one per transaction', async () => {
  const versionPairs = await Promise.all(
    Array.from({ length: 8 }, () =>
      runIncidentTransaction(context.database, async (database) => [
        (await insertIncident({ ...context, database })).version,
        (await insertIncident({ ...context, database })).version,
      ]),
    ),
  );
  expect(versionPairs.sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((value) => [value, value]));
});
