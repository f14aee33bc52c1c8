/**
 * Keeps the stored writes and their photo files consistent, wherever the process is killed. Browser
 * tabs share the storage, so a save applies changes to the stored state and never replaces it.
 */
import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '../../application/log-failure';
import type { PhotoFiles } from '../../platform/photo-files/photo-files';
import type { AtomicStorage } from '../../platform/storage/atomic-storage';
import {
  getTargetIncidentId,
  parseOfflineQueue,
  serializeOfflineQueue,
  type FailedWrite,
  type OfflineQueueState,
  type QueuedWrite,
} from './queued-write';

const STORAGE_KEY = 'offline-queue';

type Change = (state: OfflineQueueState) => Partial<OfflineQueueState>;

interface OfflineQueueStore extends StoreApi<OfflineQueueState> {
  /** Stores the unsaved changes, and loads those of other tabs. Never rejects. */
  synchronize: () => Promise<void>;
  /** The write enters the state only once it is stored. */
  addWrite: (write: QueuedWrite, photoUri: string | null) => Promise<void>;
  updateWrites: (updateWrite: (write: QueuedWrite) => QueuedWrite) => void;
  failWrite: (write: QueuedWrite, reason: FailedWrite['reason']) => void;
  discardWrites: (isMatch: (write: Pick<QueuedWrite, 'id' | 'userId'>) => boolean) => void;
}

function applyChanges(state: OfflineQueueState, changes: Change[]): OfflineQueueState {
  return changes.reduce((current, change) => ({ ...current, ...change(current) }), state);
}

function listPhotoIds({ writes }: OfflineQueueState): string[] {
  return writes.flatMap(({ id, hasPhoto }) => (hasPhoto ? id : []));
}

export async function createOfflineQueueStore(
  storage: AtomicStorage,
  photoFiles: PhotoFiles,
): Promise<OfflineQueueStore> {
  const store = createStore(() => parseOfflineQueue(null));
  /** Already applied to `store`. They stay here after a failed save, for the next one. */
  const unsavedChanges: Change[] = [];
  let lastSave = Promise.resolve();

  /** A photo outlives its write in storage, so that a write repeated after a crash still has it. */
  async function saveChanges(additions: Change[], orphanCandidateIds: string[]): Promise<void> {
    const changes = [...unsavedChanges];
    let previousState = store.getState();
    let savedState = previousState;
    await storage.updateItem(STORAGE_KEY, (json) => {
      previousState = parseOfflineQueue(json);
      savedState = applyChanges(previousState, [...changes, ...additions]);
      return serializeOfflineQueue(savedState);
    });
    unsavedChanges.splice(0, changes.length);
    store.setState(applyChanges(savedState, unsavedChanges));

    const usedPhotoIds = listPhotoIds(savedState);
    const removals = [...orphanCandidateIds, ...listPhotoIds(previousState)]
      .filter((photoId) => !usedPhotoIds.includes(photoId))
      .map(async (photoId) => photoFiles.remove(photoId));
    Promise.all(removals).catch(logFailure('remove unused photos'));
  }

  function scheduleSave(
    additions: Change[] = [],
    orphanCandidateIds: string[] = [],
  ): Promise<void> {
    const save = lastSave.then(() => saveChanges(additions, orphanCandidateIds));
    lastSave = save.catch(logFailure('store the offline queue'));
    return save;
  }

  function synchronize(orphanCandidateIds?: string[]): Promise<void> {
    void scheduleSave([], orphanCandidateIds);
    return lastSave;
  }

  function applyChange(change: Change): void {
    unsavedChanges.push(change);
    store.setState(change);
    void synchronize();
  }

  // A crash between saving a photo and storing its write leaves an orphan.
  const storedPhotoIds = await Promise.resolve()
    .then(photoFiles.listIds)
    .catch(logFailure('list the photos'));
  await synchronize(storedPhotoIds ?? []);

  return {
    ...store,
    synchronize,
    async addWrite(write, photoUri) {
      if (photoUri) await photoFiles.save(write.id, photoUri);
      // A newer edit or deletion replaces an older one, so that writes can be sent in any order.
      const targetId = getTargetIncidentId(write);
      const isKept = (other: QueuedWrite) =>
        targetId === null || getTargetIncidentId(other) !== targetId;
      await scheduleSave([({ writes }) => ({ writes: [...writes.filter(isKept), write] })]);
    },
    updateWrites: (updateWrite) =>
      applyChange(({ writes }) => ({ writes: writes.map(updateWrite) })),
    failWrite: ({ id, userId, operation }, reason) =>
      applyChange(({ writes, failures }) => {
        if (!writes.some((write) => write.id === id)) return {};
        return {
          writes: writes.filter((write) => write.id !== id),
          failures: [...failures, { id, userId, operation, reason }],
        };
      }),
    discardWrites: (isMatch) =>
      applyChange(({ writes, failures }) => ({
        writes: writes.filter((write) => !isMatch(write)),
        failures: failures.filter((failure) => !isMatch(failure)),
      })),
  };
}
