/** A device belongs to an authentication session, so sign-out stops its notifications. */
import type { PushDevice } from '@traffic/core/api/users';
import { lockKeys } from '../community/advisory-lock-repository.ts';
import type { Database } from '../database/database.ts';

declare module '../database/database.ts' {
  interface Tables {
    pushDevices: PushDevice & { sessionId: string };
  }
}

/** Also takes the token from an account that used the same phone before. */
export function replacePushDevice(
  database: Database,
  sessionId: string,
  device: PushDevice,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockKeys(transaction, [device.token]);
    const session = await transaction
      .selectFrom('authenticationSessions')
      .select('id')
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    if (!session) return;
    await transaction
      .deleteFrom('pushDevices')
      .where((builder) => builder.or({ sessionId, token: device.token }))
      .execute();
    await transaction
      .insertInto('pushDevices')
      .values({ ...device, sessionId })
      .execute();
  });
}

export function listPushDevices(database: Database, userId: string): Promise<PushDevice[]> {
  return database
    .selectFrom('pushDevices')
    .innerJoin('authenticationSessions', 'authenticationSessions.id', 'sessionId')
    .select(['platform', 'token', 'language'])
    .where('userId', '=', userId)
    .execute();
}

export async function deletePushDevice(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushDevices').where('token', '=', token).execute();
}
