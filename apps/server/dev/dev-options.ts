import path from 'node:path';
import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import { CommandError } from '../src/commands/run-command.ts';
import { listSavedResponses, type SavedResponse } from './replay-feed.ts';

export type FeedSource =
  { type: 'demo' | 'live' } | { type: 'replay'; responses: SavedResponse[]; startAt: number };

export interface DevOptions {
  referenceDirectory: string | null;
  feed: FeedSource;
}

async function parseReplayOptions(directory: string, startTime?: string): Promise<FeedSource> {
  const responses = await listSavedResponses(directory);
  const { capturedAt, filePath } = responses[0]!;
  const startAt = startTime
    ? DateTime.fromISO(startTime, { zone: 'Asia/Taipei' }).toMillis()
    : capturedAt;
  if (Number.isNaN(startAt)) {
    throw new CommandError(
      `--feed-start ${startTime}: expected a time like 2026-01-26T08:35:07+08:00`,
    );
  }
  if (startAt < capturedAt) {
    throw new CommandError(`--feed-start ${startTime} is before the first response, ${filePath}`);
  }
  return { type: 'replay', responses, startAt };
}

export async function parseDevOptions(args: string[]): Promise<DevOptions> {
  const { values } = parseArgs({
    args,
    options: {
      'reference-dir': { type: 'string' },
      'feed-dir': { type: 'string' },
      'feed-start': { type: 'string' },
      online: { type: 'boolean' },
    },
  });
  const referenceDirectory = values['reference-dir'] ? path.resolve(values['reference-dir']) : null;
  if (values['feed-dir'] === undefined) {
    if (values['feed-start']) throw new CommandError('--feed-start needs --feed-dir');
    return { referenceDirectory, feed: { type: values.online ? 'live' : 'demo' } };
  }
  if (values.online) throw new CommandError('--online uses the live feed: omit it or --feed-dir');
  if (referenceDirectory === null) {
    throw new CommandError(
      '--feed-dir needs --reference-dir: real records do not fit the demo roads',
    );
  }
  return {
    referenceDirectory,
    feed: await parseReplayOptions(values['feed-dir'], values['feed-start']),
  };
}
