import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@traffic/core/time/clock';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { countResults, createApiClient, runInParallel } from '../community/api-client.ts';
import { dumpTables, findTablesContaining } from '../community/database-dump.ts';
import { createTestCommunity } from '../community/test-community.ts';
import { startFakeAppleServer } from './fake-apple-server.ts';

const apple = await startFakeAppleServer();
const community = await createTestCommunity({ appleClient: apple.createClient() });
const { signedOut } = community;
const REFUSAL = { statusCode: 400, code: 'invalid_apple_credential' };

const createRequest = (claims = {}) =>
  apple.createSignInRequest(signedOut, { sub: randomUUID(), ...claims });
const signIn = async (claims = {}, fields = {}) =>
  signedOut.signInWithApple({ ...(await createRequest(claims)), ...fields });

test('identifies by subject, and keeps the name and address of the first sign-in', async () => {
  const claims = { sub: 'subject-1', email: 'Ming@Example.com', email_verified: 'true' };
  const first = await signIn(claims, { fullName: '王小明' });
  const second = await signIn({ sub: 'subject-1' });
  expect(first.isNewUser).toBe(true);
  expect(second).toMatchObject({
    isNewUser: false,
    profile: { id: first.profile.id, displayName: '王小明', email: 'ming@example.com' },
  });
  expect(findTablesContaining(await dumpTables(community.pool), 'refresh-subject-1')).toEqual([]);
});

test.each(['王', 'x'.repeat(21), 'fuck you'])('replaces the unusable name %s', async (fullName) => {
  expect((await signIn({}, { fullName })).profile.displayName).toMatch(/^Driver \d{4}$/);
});

test('joins an email account only through a verified address, and only once', async () => {
  const { id, email } = await community.createUser();
  const unverified = await signIn({ email, email_verified: 'false' });
  expect(unverified).toMatchObject({ isNewUser: true, profile: { email: null } });
  expect((await signIn({ email, email_verified: true })).profile.id).toBe(id);
  const otherSubject = await signIn({ email, email_verified: true });
  expect(otherSubject).toMatchObject({ isNewUser: true, profile: { email: null } });
});

test.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'tw.example.other' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['a nonce that the server did not issue', { nonce: 'invented' }],
])('refuses a token with %s', async (_title, claims) => {
  expect(await signIn(claims)).toMatchObject(REFUSAL);
});

test('refuses a token that Apple did not sign', async () => {
  const request = await createRequest();
  const claims = decodeJwt(request.identityToken);
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  for (const identityToken of [
    await apple.signIdentityToken(claims, privateKey),
    await apple.signIdentityToken(claims, new Uint8Array(32), 'HS256'),
    new UnsecuredJWT(claims).encode(),
    'not a token',
  ]) {
    expect(await signedOut.signInWithApple({ ...request, identityToken })).toMatchObject(REFUSAL);
  }
});

test('a nonce works once, within 10 minutes', async () => {
  const { nonce } = await signedOut.createAppleNonce();
  const responses = await runInParallel(4, () => signIn({ nonce }));
  expect(countResults(responses)).toEqual({ ok: 1, invalid_apple_credential: 3 });
  const request = await createRequest();
  community.clock.advanceTime(10 * MINUTE_MS);
  expect(await signedOut.signInWithApple(request)).toMatchObject(REFUSAL);
});

test("refuses an unknown authorization code, and another subject's", async () => {
  expect(await signIn({}, { authorizationCode: 'unknown' })).toMatchObject(REFUSAL);
  const { authorizationCode } = await createRequest();
  expect(await signIn({}, { authorizationCode })).toMatchObject(REFUSAL);
});

test('during an Apple outage, sign-in is a 503 and deletion revokes the token later', async () => {
  const { token } = await signIn({ sub: 'subject-2' });
  const nodeWithoutKeys = await community.createNode({ appleClient: apple.createClient() });
  apple.state.isAvailable = false;
  for (const client of [signedOut, nodeWithoutKeys.signedOut]) {
    expect(await client.signInWithApple(await createRequest())).toMatchObject({ statusCode: 503 });
  }
  expect(await createApiClient(community.http, token).deleteAccount()).toEqual({ statusCode: 200 });
  expect(apple.state.revokedTokens).toEqual([]);

  apple.state.isAvailable = true;
  await community.runJob('revoke-apple-tokens');
  expect(apple.state.revokedTokens).toEqual(['refresh-subject-2']);
  expect(await community.countRows('apple_revocations')).toBe(0);
});

test('a server without Apple credentials says so', async () => {
  const node = await community.createNode({ appleClient: undefined });
  expect(await node.signedOut.createAppleNonce()).toMatchObject({ code: 'apple_sign_in_disabled' });
});
