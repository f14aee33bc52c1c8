/** A signed token names an authentication session row, so deleting the row revokes the token. */
import { DAY_MS, SECOND_MS } from '@traffic/core/time/clock';
import { z } from 'zod';
import { getDate, runTransaction, type CommunityContext } from '../community/community-context.ts';
import {
  deleteSessions,
  extendSession,
  findCaller,
  insertSession,
  listViewers,
  type Caller,
} from './session-repository.ts';
import type { ViewerDirectory } from './viewer-directory.ts';

// Both are long because a driver cannot sign in again at the wheel.
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const TOKEN_LIFETIME_MS = 365 * DAY_MS;
const MIN_EXTENSION_MS = DAY_MS;

const sessionClaimsSchema = z.object({ sub: z.uuid(), sid: z.uuid(), exp: z.number() });

/** Returns the token of the new authentication session. */
export async function startSession(context: CommunityContext, userId: string): Promise<string> {
  const sessionId = await insertSession(context.database, {
    userId,
    createdAt: getDate(context),
    expiresAt: getDate(context, IDLE_TIMEOUT_MS),
  });
  const claims = { sub: userId, sid: sessionId };
  return context.keyring.signToken('session', claims, getDate(context, TOKEN_LIFETIME_MS));
}

export async function authenticateToken(
  context: CommunityContext,
  token: string,
): Promise<Caller | undefined> {
  const now = getDate(context);
  const payload = await context.keyring.verifyToken('session', token, now);
  const claims = sessionClaimsSchema.safeParse(payload).data;
  if (claims === undefined) return undefined;
  const caller = await findCaller(context.database, claims.sid, now);
  if (caller?.id !== claims.sub) return undefined;

  const expiresAt = Math.min(now.getTime() + IDLE_TIMEOUT_MS, claims.exp * SECOND_MS);
  if (expiresAt - caller.sessionExpiresAt.getTime() >= MIN_EXTENSION_MS) {
    await extendSession(context.database, caller.sessionId, new Date(expiresAt));
  }
  return caller;
}

export function endSession(context: CommunityContext, caller: Caller): Promise<void> {
  return runTransaction(context, ({ database }) =>
    deleteSessions(database, { userId: caller.id, id: caller.sessionId }),
  );
}

export function createViewerDirectory(context: CommunityContext): ViewerDirectory {
  return {
    async findViewerByToken(token) {
      const caller = await authenticateToken(context, token);
      if (caller === undefined) return null;
      const [viewer] = await listViewers(context.database, [caller.sessionId], getDate(context));
      return viewer ?? null;
    },
    listViewers: (sessionIds) => listViewers(context.database, sessionIds, getDate(context)),
  };
}
