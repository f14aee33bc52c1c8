import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createHttpServer } from '../../src/http/http-server.ts';
import { createLogger } from '../../src/http/logger.ts';
import { registerWebApp } from '../../src/http/web-app.ts';
import { createTemporaryDirectory } from '../community/temporary-directory.ts';

const BUNDLE_PATH = `_expo/static/js/web/index-${'0a'.repeat(16)}.js`;
const FONT_PATH = `assets/__node_modules/@fonts/Digits_600.${'0b'.repeat(16)}.ttf`;

const directory = path.join(await createTemporaryDirectory(), 'dist');
const fileNames = [
  'index.html',
  BUNDLE_PATH,
  `${BUNDLE_PATH}.map`,
  FONT_PATH,
  '.env',
  '../key.txt',
];
for (const fileName of fileNames) {
  await fs.mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
  await fs.writeFile(path.join(directory, fileName), fileName);
}
const http = await createHttpServer(createLogger('silent'));
await registerWebApp(http, { directory, baseMapOrigins: ['https://tiles.example'] });

test.each(['/', '/incident/42', '/redeem?code=AB.2CD'])('serves the app at %s', async (url) => {
  const { body, headers } = await http.inject(url);
  expect([body, headers['cache-control']]).toEqual(['index.html', 'no-cache']);
  expect(headers['content-security-policy']).toMatch(/connect-src [^;]*https:\/\/tiles.example/);
});

test.each([BUNDLE_PATH, FONT_PATH])('serves %s as immutable', async (fileName) => {
  const { body, headers } = await http.inject(`/${fileName}`);
  expect([body, headers['cache-control']]).toEqual([fileName, expect.stringMatching(/immutable/)]);
});

test.each([
  '/v1/unknown',
  '/metrics',
  '/_expo/missing.js',
  `/${BUNDLE_PATH}.map`,
  '/.env',
  '/..%2fkey.txt',
])('answers %s with not_found', async (url) => {
  expect((await http.inject(url)).json().code).toBe('not_found');
});
