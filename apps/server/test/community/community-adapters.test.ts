import { createHash, generateKeyPairSync } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createCommunityAdapters } from '../../src/community/community-adapters.ts';
import { communityEnvironmentSchema } from '../../src/community/community-environment.ts';
import { createContentFilter } from '../../src/community/content-filter.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

const directory = await createTemporaryDirectory();
const secretBytes = createHash('sha256').digest();
const VARIABLES = {
  AUTH_SECRET: secretBytes.toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'no-reply@example.com',
  PHOTO_DIRECTORY: directory,
};
const APPLE_IDS = { APPLE_TEAM_ID: 'team', APPLE_BUNDLE_ID: 'bundle', APPLE_KEY_ID: 'key' };

const createAdapters = async (variables) =>
  createCommunityAdapters(communityEnvironmentSchema.parse({ ...VARIABLES, ...variables }));

async function writeFile(name, content) {
  await fs.writeFile(path.join(directory, name), content);
  return path.join(directory, name);
}

test.each([
  undefined,
  '',
  'k3J9x2Qm7Lp4Zr8T',
  'a'.repeat(64),
  'k3J9x2Qm7Lp4Zr8T'.repeat(3),
  'please-change-me-before-production',
  'abcdefghijklmnopqrstuvwxyz0123456789',
])('refuses AUTH_SECRET=%s', async (AUTH_SECRET) => {
  await expect(createAdapters({ AUTH_SECRET })).rejects.toThrow('AUTH_SECRET');
});

test('accepts a hexadecimal secret, and enables no optional service by default', async () => {
  const { appleClient, notifiers } = await createAdapters({
    AUTH_SECRET: secretBytes.toString('hex'),
  });
  expect({ appleClient, notifiers }).toEqual({ notifiers: {} });
});

test('builds the Apple and Firebase adapters from their key files', async () => {
  const exportKey = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
  const appleKey = exportKey(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
  const serviceAccount = {
    project_id: 'example',
    client_email: 'push@example.com',
    private_key: exportKey(generateKeyPairSync('rsa', { modulusLength: 1024 })),
    token_uri: 'http://127.0.0.1/token',
  };
  const { appleClient, notifiers } = await createAdapters({
    ...APPLE_IDS,
    APPLE_PRIVATE_KEY_FILE: await writeFile('key.p8', appleKey),
    FCM_SERVICE_ACCOUNT_FILE: await writeFile('account.json', JSON.stringify(serviceAccount)),
  });
  await notifiers.ios.close();
  expect(appleClient).toBeDefined();
  expect(Object.keys(notifiers).sort()).toEqual(['android', 'ios']);
});

test('reads a term list as Notepad saves it', async () => {
  const CONTENT_FILTER_FILE = await writeFile(
    'terms.txt',
    '\ufeff# 廣告\r\n代辦貸款\r\n\r\n當舖、Casino\r\n',
  );
  const filter = createContentFilter((await createAdapters({ CONTENT_FILTER_FILE })).blockedTerms);
  expect(['廣告', '代辦貸款', '當舖', 'casino'].filter(filter.isAllowed)).toEqual(['廣告']);
});

const emptyObjectFile = await writeFile('empty.json', '{}');
const big5File = await writeFile('big5.txt', Buffer.from('b073b4fa', 'hex'));

test.each([
  [{ S3_BUCKET: 'photos' }, 'S3_BUCKET is set, so also set S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY'],
  [APPLE_IDS, 'also set APPLE_PRIVATE_KEY_FILE'],
  [{ ...APPLE_IDS, APPLE_PRIVATE_KEY_FILE: emptyObjectFile }, 'APPLE_PRIVATE_KEY_FILE='],
  [{ FCM_SERVICE_ACCOUNT_FILE: emptyObjectFile }, /FCM_SERVICE_ACCOUNT_FILE=.*project_id/],
  [{ CONTENT_FILTER_FILE: big5File }, /CONTENT_FILTER_FILE=.*utf-8/],
  [{ PHOTO_DIRECTORY: emptyObjectFile }, 'PHOTO_DIRECTORY is not usable'],
  [{ SMTP_URL: 'localhost:25' }, 'SMTP_URL'],
])('bad setting %# names its variable', async (variables, expectedMessage) => {
  await expect(createAdapters(variables)).rejects.toThrow(expectedMessage);
});
