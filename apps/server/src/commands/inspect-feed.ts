/** `npm run feed:inspect -- FILE --time TIME` prints one JSON line per record, and writes nothing. */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import { withDatabase } from '../database/database.ts';
import { inspectRecords } from '../feed/inspect-records.ts';
import { decodePoliceRadioResponse } from '../feed/police-radio/decode-response.ts';
import type { FeedResponse } from '../feed/traffic-feed.ts';
import { createGeocoder } from '../geocoding/geocoder.ts';
import { findDatasetVersion } from '../roads/road-repository.ts';
import { readDatabaseUrl } from './environment.ts';
import { CommandError, runCommand } from './run-command.ts';

const USAGE = 'Usage: npm run feed:inspect -- FILE --time 2026-01-26T08:35:07+08:00';
const UNDEFINED_TABLE_CODE = '42P01';

async function readResponse(filePath: string): Promise<FeedResponse> {
  const body = await readFile(filePath);
  try {
    return decodePoliceRadioResponse(body);
  } catch (error) {
    throw new CommandError(
      `${filePath} is not a police radio response: ${(error as Error).message}`,
    );
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { time: { type: 'string' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  const time = DateTime.fromISO(values.time ?? '', { zone: 'Asia/Taipei' });
  if (filePath === undefined || positionals.length > 1 || !time.isValid)
    throw new CommandError(USAGE);
  const { records, malformedRecords } = await readResponse(filePath);
  for (const { officialRef, reason } of malformedRecords) {
    console.error(`Skipped malformed record ${officialRef ?? '(no UID)'}: ${reason}`);
  }
  await withDatabase(readDatabaseUrl(), async (database) => {
    const datasetVersion = await findDatasetVersion(database).catch(
      (error: Error & { code?: string }) => {
        if (error.code === UNDEFINED_TABLE_CODE) return null;
        throw error;
      },
    );
    if (datasetVersion === null)
      throw new CommandError('DATABASE_URL has no road data. Run npm run data:import first.');
    for (const result of await inspectRecords(createGeocoder(database), records, time.toMillis())) {
      console.log(JSON.stringify(result));
    }
  });
});
