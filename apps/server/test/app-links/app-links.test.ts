import { expect, test } from 'vitest';
import {
  appLinksEnvironmentSchema,
  registerAppLinks,
} from '../../src/app-links/register-app-links.ts';
import { parseEnvironment } from '../../src/commands/environment.ts';
import { createHttpServer } from '../../src/http/http-server.ts';
import { createLogger } from '../../src/http/logger.ts';

const createFingerprint = (byte: string) => Array(32).fill(byte).join(':');

async function requestFiles(variables: Record<string, string>) {
  const http = await createHttpServer(createLogger('silent'));
  registerAppLinks(http, {
    ...variables,
    ...parseEnvironment(appLinksEnvironmentSchema, variables),
  });
  return {
    apple: await http.inject('/.well-known/apple-app-site-association'),
    android: await http.inject('/.well-known/assetlinks.json'),
  };
}

test('names both apps, with the fingerprints in the upper case that Android requires', async () => {
  const { apple, android } = await requestFiles({
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_BUNDLE_ID: 'com.example.alerts',
    ANDROID_PACKAGE: 'com.example.android',
    ANDROID_CERT_FINGERPRINTS: `${createFingerprint('ab')}, ${createFingerprint('0C')}`,
  });
  expect(apple.headers['content-type']).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.example.alerts'], components: [{ '/': '/redeem' }] },
  ]);
  expect(android.json()[0].target).toMatchObject({
    package_name: 'com.example.android',
    sha256_cert_fingerprints: [createFingerprint('AB'), createFingerprint('0C')],
  });
});

test('serves no file for an app that is not configured', async () => {
  const { apple, android } = await requestFiles({});
  expect([apple.statusCode, android.statusCode]).toEqual([404, 404]);
});

test('refuses a SHA-1 fingerprint', async () => {
  const variables = { ANDROID_CERT_FINGERPRINTS: createFingerprint('AB').slice(0, 59) };
  await expect(requestFiles(variables)).rejects.toThrow(/ANDROID_CERT_FINGERPRINTS is invalid/);
});
