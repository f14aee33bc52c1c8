import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../../application/persisted-store';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import type { AccountService } from '../account/account-service';
import type { OfflineQueue } from '../offline-queue/offline-queue';

const MAX_ID_COUNT = 100;

export type OwnReportIdStore = StoreApi<{ ids: string[] }>;

/**
 * Remembers the account's latest reports from this device. A public incident names no author, so
 * without these ids the app could not recognize an own report offline.
 */
export async function createOwnReportIdStore(
  storage: KeyValueStorage,
  account: Pick<AccountService, 'store'>,
  { results }: Pick<OfflineQueue, 'results'>,
): Promise<OwnReportIdStore> {
  const store = await createPersistedStore({
    storage,
    key: 'own-report-ids',
    version: 1,
    schema: z.object({ ids: z.array(z.string()) }),
    initialState: { ids: [] },
  });
  results.subscribe((result) => {
    const isOwnWrite = result.write.userId === account.store.getState().profile?.id;
    if (result.status !== 'sent' || !isOwnWrite) return;
    store.setState(({ ids }) => ({ ids: [...ids, result.receipt.reportId].slice(-MAX_ID_COUNT) }));
  });
  account.store.subscribe(({ token }) => {
    if (token === null) store.setState({ ids: [] });
  });
  return store;
}
