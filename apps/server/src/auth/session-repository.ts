import { sql, type Generated } from 'kysely';
import type { Database } from '../database/database.ts';
import type { UserRow } from '../users/user-repository.ts';
import { VIEWER_CHANGES_CHANNEL, type Viewer } from './viewer-directory.ts';

interface NewSession {
  userId: string;
  createdAt: Date;
  expiresAt: Date;
}

declare module '../database/database.ts' {
  interface Tables {
    authenticationSessions: NewSession & { id: Generated<string> };
  }
}

/** The user behind a request. */
export interface Caller extends UserRow {
  sessionId: string;
  sessionExpiresAt: Date;
}

export async function insertSession(database: Database, session: NewSession): Promise<string> {
  const { id } = await database
    .insertInto('authenticationSessions')
    .values(session)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findCaller(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<Caller | undefined> {
  return database
    .selectFrom('authenticationSessions as sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'sessions.expiresAt as sessionExpiresAt'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', now)
    .executeTakeFirst();
}

export function listViewers(
  database: Database,
  sessionIds: readonly string[],
  now: Date,
): Promise<Viewer[]> {
  const blockedUserIds = sql<string[]>`
    ARRAY(SELECT blocked_id::text FROM blocks WHERE blocker_id = user_id)`;
  return database
    .selectFrom('authenticationSessions')
    .select(['id as sessionId', 'userId', blockedUserIds.as('blockedUserIds')])
    .where('id', '=', sql<string>`ANY(${sessionIds}::uuid[])`)
    .where('expiresAt', '>', now)
    .execute();
}

export async function extendSession(
  database: Database,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await database
    .updateTable('authenticationSessions')
    .set({ expiresAt })
    .where('id', '=', sessionId)
    .execute();
}

/** Tells every node to reload these users' blocks and authentication sessions, on commit. */
export async function notifyViewerChanges(
  database: Database,
  userIds: readonly string[],
): Promise<void> {
  await sql`
    SELECT pg_notify(${VIEWER_CHANGES_CHANNEL}, user_id) FROM unnest(${userIds}::text[]) AS user_id
  `.execute(database);
}

/** Ends one authentication session, or without `id` all of the user's, with their push devices. */
export async function deleteSessions(
  database: Database,
  filter: { userId: string; id?: string },
): Promise<void> {
  await database
    .deleteFrom('authenticationSessions')
    .where((builder) => builder.and(filter))
    .execute();
  await notifyViewerChanges(database, [filter.userId]);
}
