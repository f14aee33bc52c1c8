/** Keeps the stored writes and their photo files consistent, wherever the process is killed. */
import type { StoreApi } from 'zustand';
import { logFailure } from '../../application/log-failure';
import { createPersistedStore } from '../../application/persisted-store';
import type { PhotoFiles } from '../../platform/photo-files/photo-files';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';
import {
  getTargetIncidentId,
  offlineQueueStateSchema,
  type FailedWrite,
  type OfflineQueueState,
  type QueuedWrite,
} from './queued-write';

interface OfflineQueueStore extends StoreApi<OfflineQueueState> {
  addWrite: (write: QueuedWrite, photoUri: string | null) => Promise<void>;
  updateWrite: (id: string, changes: Partial<QueuedWrite>) => void;
  failWrite: (write: QueuedWrite, reason: FailedWrite['reason']) => void;
  discardWrites: (isMatch: (write: Pick<QueuedWrite, 'id' | 'userId'>) => boolean) => void;
}

export async function createOfflineQueueStore(
  storage: KeyValueStorage,
  photoFiles: PhotoFiles,
): Promise<OfflineQueueStore> {
  const store = await createPersistedStore({
    storage,
    key: 'offline-queue',
    version: 1,
    schema: offlineQueueStateSchema,
    initialState: { writes: [], failures: [] },
  });

  /** A photo outlives its write in storage, so that a write repeated after a crash still has it. */
  async function removeUnusedPhotos(photoIds: string[]): Promise<void> {
    const { writes } = store.getState();
    const unusedIds = photoIds.filter((photoId) => !writes.some(({ id }) => id === photoId));
    await store.waitUntilSaved();
    await Promise.all(unusedIds.map((photoId) => photoFiles.remove(photoId)));
  }
  const logRemovalFailure = logFailure('remove unused photos');
  await Promise.resolve()
    .then(photoFiles.listIds)
    .then(removeUnusedPhotos)
    .catch(logRemovalFailure);

  function replaceState(state: OfflineQueueState): void {
    const photoIds = store.getState().writes.flatMap(({ id, hasPhoto }) => (hasPhoto ? id : []));
    store.setState(state);
    removeUnusedPhotos(photoIds).catch(logRemovalFailure);
  }

  return {
    ...store,
    async addWrite(write, photoUri) {
      if (photoUri) await photoFiles.save(write.id, photoUri);
      // A newer edit or deletion replaces an older one, so that writes can be sent in any order.
      const targetId = getTargetIncidentId(write);
      const { writes } = store.getState();
      const replacedWrites = writes.filter(
        (other) => targetId !== null && getTargetIncidentId(other) === targetId,
      );
      store.setState({
        writes: [...writes.filter((other) => !replacedWrites.includes(other)), write],
      });
      await store.waitUntilSaved().catch((error: unknown) => {
        const otherWrites = store.getState().writes.filter(({ id }) => id !== write.id);
        store.setState({ writes: [...otherWrites, ...replacedWrites] });
        throw error;
      });
    },
    updateWrite(id, changes) {
      store.setState(({ writes }) => ({
        writes: writes.map((write) => (write.id === id ? { ...write, ...changes } : write)),
      }));
    },
    failWrite({ id, userId, operation }, reason) {
      const { writes, failures } = store.getState();
      if (!writes.some((write) => write.id === id)) return;
      replaceState({
        writes: writes.filter((write) => write.id !== id),
        failures: [...failures, { id, userId, operation, reason }],
      });
    },
    discardWrites(isMatch) {
      const { writes, failures } = store.getState();
      replaceState({
        writes: writes.filter((write) => !isMatch(write)),
        failures: failures.filter((failure) => !isMatch(failure)),
      });
    },
  };
}
