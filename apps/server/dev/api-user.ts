/** A signed-in caller of the real API, for seeds and tests. */
import { randomUUID } from 'node:crypto';
import type { SignInResponse } from '@traffic/core/api/auth';
import type { CreateIncidentRequest, CreateIncidentResponse } from '@traffic/core/api/reports';
import type { VoteRequest } from '@traffic/core/api/votes';
import { createKeyring } from '../src/auth/keyring.ts';
import { signInIdentity } from '../src/auth/sign-in-service.ts';
import { setUserRole } from '../src/moderation/role-service.ts';
import type { ServerContext } from '../src/server-context.ts';

export interface ApiUser extends SignInResponse {
  /** Rejects when the server refuses the request. */
  postReport: (report: Partial<CreateIncidentRequest>) => Promise<CreateIncidentResponse>;
  castVote: (incidentId: string, vote: VoteRequest) => Promise<unknown>;
}

interface ApiUserOptions {
  authSecret: string;
  email: string;
  role: SignInResponse['profile']['role'];
}

export async function createApiUser(
  { http, database, clock }: ServerContext,
  { authSecret, email, role }: ApiUserOptions,
): Promise<ApiUser> {
  const context = { database, clock, keyring: createKeyring(authSecret) };
  const signIn = await signInIdentity(context, { email, language: 'zh-TW' });
  if (role !== signIn.profile.role) await setUserRole(context, email, role);

  async function postJson<Response>(url: string, body: object): Promise<Response> {
    const headers = { authorization: `Bearer ${signIn.token}` };
    const response = await http.inject({ method: 'POST', url, headers, body });
    if (response.statusCode >= 400) {
      throw new Error(`POST ${url} returned ${response.statusCode}: ${response.body}`);
    }
    return response.json<Response>();
  }

  return {
    ...signIn,
    postReport: (report) => postJson('/v1/incidents', { idempotencyKey: randomUUID(), ...report }),
    castVote: (incidentId, vote) => postJson(`/v1/incidents/${incidentId}/votes`, vote),
  };
}
