import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { expect, onTestFinished, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../src/configuration.ts';
import { startTestServer } from '../support/test-server.ts';

test('docs/openapi.json is current; to update it, run: npx vitest run openapi --update', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const filepath = path.join(REPOSITORY_DIRECTORY, 'docs/openapi.json');
  const { body } = await server.http.inject('/v1/openapi.json');
  const text = await format(body, { ...(await resolveConfig(filepath)), filepath });
  await expect(text).toMatchFileSnapshot(filepath);
});
