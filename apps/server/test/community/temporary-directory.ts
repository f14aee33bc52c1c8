import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** The directory is deleted after the test file. */
export async function createTemporaryDirectory() {
  const directory = await fs.mkdtemp(path.join(tmpdir(), 'traffic-test-'));
  afterAll(() => fs.rm(directory, { recursive: true }));
  return directory;
}
