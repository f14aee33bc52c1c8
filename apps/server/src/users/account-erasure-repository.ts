import type { Database } from '../database/database.ts';
import { updateUser } from './user-repository.ts';

/** Erases a user's personal data, and returns the ids of the photos that it detached. */
export async function eraseAccount(
  transaction: Database,
  userId: string,
  deletedAt: Date,
): Promise<string[]> {
  const reports = await transaction
    .selectFrom('incidents')
    .select('photoId')
    .where('authorId', '=', userId)
    .execute();
  // `updatedAt` stays: a shared value would link the anonymized reports and delay their retention.
  await transaction
    .updateTable('incidents')
    .set({ authorId: null, text: '', photoId: null })
    .where('authorId', '=', userId)
    .execute();
  await transaction.deleteFrom('reportSubmissions').where('userId', '=', userId).execute();
  // The blocks against the account stay, for a new account of its identity to inherit.
  await transaction.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  await updateUser(transaction, userId, {
    displayName: '',
    email: null,
    appleSubject: null,
    encryptedAppleToken: null,
    role: 'driver',
    deletedAt,
  });
  return reports.flatMap((report) => report.photoId ?? []);
}
