/** All cryptography that depends on the server's secret. Each use has its own derived key. */
import { createHmac, hkdfSync, subtle } from 'node:crypto';
import { CompactEncrypt, compactDecrypt, errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 10;
/** A repeated block, a keyboard run or a placeholder word. */
const PREDICTABLE_PATTERN = /(.{8}).*\1|12345678|abcdefgh|secret|password|change.?me|example/i;

export const authSecretSchema = z
  .string()
  .refine(
    (secret) =>
      secret.length >= MIN_SECRET_LENGTH &&
      new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT &&
      !PREDICTABLE_PATTERN.test(secret),
    `expected at least ${MIN_SECRET_LENGTH} random characters, as from: openssl rand -base64 32`,
  );

type HashPurpose = 'identity' | 'email' | 'email-code' | 'apple-nonce' | 'rate-limit' | 'vote';
type TokenAudience = 'session' | 'photo';

export interface Keyring {
  /** A keyed hash: a copy of the database alone cannot confirm a guess of `values`. */
  hashValues(purpose: HashPurpose, ...values: string[]): string;
  signToken(audience: TokenAudience, claims: JWTPayload, expiresAt: Date): Promise<string>;
  /** Returns null for a malformed, forged or expired token. */
  verifyToken(audience: TokenAudience, token: string, now: Date): Promise<JWTPayload | null>;
  encryptText(text: string): Promise<string>;
  decryptText(ciphertext: string): Promise<string>;
}

export function createKeyring(secret: string): Keyring {
  const deriveKey = (name: string) => new Uint8Array(hkdfSync('sha256', secret, '', name, 32));
  const hashKey = deriveKey('hash');
  const encryptionKey = deriveKey('encryption');
  // jose would import a raw key again for every token.
  const signingKey = subtle.importKey(
    'raw',
    deriveKey('signature'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    hashValues: (...values) =>
      createHmac('sha256', hashKey).update(JSON.stringify(values)).digest('base64url'),
    signToken: async (audience, claims, expiresAt) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(expiresAt)
        .sign(await signingKey),
    async verifyToken(audience, token, now) {
      try {
        const options = { algorithms: ['HS256'], audience, currentDate: now };
        return (await jwtVerify(token, await signingKey, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
    encryptText: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey),
    async decryptText(ciphertext) {
      const { plaintext } = await compactDecrypt(ciphertext, encryptionKey);
      return Buffer.from(plaintext).toString();
    },
  };
}
