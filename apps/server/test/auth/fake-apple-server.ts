import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { createAppleClient } from '../../src/auth/apple-client.ts';
import { startLoopbackServer } from '../community/loopback-server.ts';

const ISSUER = 'https://appleid.apple.com';

export function createAppleCredentials() {
  const keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { teamId: 'TEAM123456', bundleId: 'tw.example.app', keyId: 'KEY1234567', ...keyPair };
}

/** Apple's key set, token and revocation endpoints on loopback, with the real client for them. */
export async function startFakeAppleServer() {
  const credentials = createAppleCredentials();
  const { teamId, bundleId, keyId } = credentials;
  const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subjectByCode = new Map<string, string>();
  const state = { isAvailable: true, revokedTokens: [] as string[] };

  const signIdentityToken = (claims, key = signingKeys.privateKey, alg = 'RS256') =>
    new SignJWT({ iss: ISSUER, aud: bundleId, exp: Date.now() / 1000 + 600, ...claims })
      .setProtectedHeader({ alg, kid: 'key-1' })
      .sign(key);

  const url = await startLoopbackServer(async ({ url, body }) => {
    if (!state.isAvailable) return [503, {}];
    if (url === '/auth/keys') {
      return [
        200,
        { keys: [{ ...signingKeys.publicKey.export({ format: 'jwk' }), kid: 'key-1' }] },
      ];
    }
    const form = Object.fromEntries(new URLSearchParams(body));
    const { protectedHeader } = await jwtVerify(form.client_secret, credentials.publicKey, {
      issuer: teamId,
      subject: bundleId,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
    });
    if (protectedHeader.kid !== keyId || form.client_id !== bundleId) {
      return [400, { error: 'invalid_client' }];
    }
    if (url === '/auth/revoke') {
      state.revokedTokens.push(form.token);
      return [200];
    }
    const sub = subjectByCode.get(form.code);
    if (!subjectByCode.delete(form.code) || form.grant_type !== 'authorization_code') {
      return [400, { error: 'invalid_grant' }];
    }
    return [200, { refresh_token: `refresh-${sub}`, id_token: await signIdentityToken({ sub }) }];
  });

  return {
    state,
    signIdentityToken,
    createClient: () => createAppleClient(credentials, url),
    /** Does what the phone does: gets a nonce from the server, then a credential from Apple. */
    async createSignInRequest(apiClient, claims) {
      const { nonce } = await apiClient.createAppleNonce();
      const authorizationCode = randomUUID();
      subjectByCode.set(authorizationCode, claims.sub);
      const identityToken = await signIdentityToken({ nonce, ...claims });
      return { identityToken, authorizationCode, language: 'en' };
    },
  };
}
