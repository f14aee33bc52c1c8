/** OAuth 2.0 access tokens for a Google service account (RFC 7523). */
import { createPrivateKey } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@traffic/core/time/clock';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 5000;
const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

/** The fields of a service account's key file. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.int() });

/** Returns a function that gets a cached token. Parallel calls share one request. */
export function createAccessTokenSource(
  account: ServiceAccount,
  scope: string,
): () => Promise<string> {
  const privateKey = createPrivateKey(account.private_key);
  const cache = new LRUCache<string, string>({
    max: 1,
    ttl: 1,
    async fetchMethod(_scope, _staleToken, { options }) {
      const assertion = await new SignJWT({
        iss: account.client_email,
        aud: account.token_uri,
        scope,
      })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuedAt()
        .setExpirationTime('30 minutes')
        .sign(privateKey);
      const response = await fetch(account.token_uri, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
          assertion,
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`token_uri returned status ${response.status}: ${await response.text()}`);
      }
      const grant = tokenResponseSchema.parse(await response.json());
      options.ttl = Math.max(1, grant.expires_in * SECOND_MS - RENEWAL_MARGIN_MS);
      return grant.access_token;
    },
  });
  return () => cache.forceFetch(scope);
}
