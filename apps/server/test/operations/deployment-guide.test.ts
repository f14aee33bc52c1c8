import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { configurationSchema, REPOSITORY_DIRECTORY } from '../../src/configuration.ts';

test('docs/deployment.md lists exactly the environment variables of the server', async () => {
  const guide = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const names = guide.match(/(?<=^\| `)[A-Z\d_]+(?=`)/gm);
  expect(names.toSorted()).toEqual(Object.keys(configurationSchema.shape).toSorted());
});
