import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useProfile } from '../account/use-profile';
import type { OfflineQueueState } from './queued-write';

/** Returns the signed-in account's part of the offline queue. */
export function useOwnWrites(): OfflineQueueState {
  const { writes, failures } = useStore(useApplication().community.offlineQueue.store);
  const ownId = useProfile()?.id;
  return {
    writes: writes.filter(({ userId }) => userId === ownId),
    failures: failures.filter(({ userId }) => userId === ownId),
  };
}
