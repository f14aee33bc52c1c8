/** Replays saved police radio responses, unmodified. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Clock } from '@traffic/core/time/clock';
import { DateTime } from 'luxon';
import { CommandError } from '../src/commands/run-command.ts';
import { decodePoliceRadioResponse } from '../src/feed/police-radio/decode-response.ts';
import type { TrafficFeed } from '../src/feed/traffic-feed.ts';

export interface SavedResponse {
  filePath: string;
  capturedAt: number;
}

/** In time order. A file's name is its capture time in UTC+8. */
export async function listSavedResponses(directory: string): Promise<SavedResponse[]> {
  const responses = (await readdir(directory)).sort().flatMap((fileName) => {
    const time = DateTime.fromFormat(fileName, "yyyy-MM-dd'T'HHmmss'.json'", {
      zone: 'Asia/Taipei',
    });
    return time.isValid
      ? { filePath: path.join(directory, fileName), capturedAt: time.toMillis() }
      : [];
  });
  if (responses.length === 0) {
    throw new CommandError(`${directory} has no saved response named like 2026-01-26T083507.json`);
  }
  return responses;
}

/** Each poll returns the last response captured by the time of `clock`. */
export function createReplayFeed(responses: SavedResponse[], clock: Clock): TrafficFeed {
  return {
    async fetchResponse() {
      const response = responses.findLast(({ capturedAt }) => capturedAt <= clock.now());
      if (response === undefined)
        throw new Error('No response was captured before the replay time');
      return decodePoliceRadioResponse(await readFile(response.filePath));
    },
  };
}
