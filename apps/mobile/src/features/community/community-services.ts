/** Composes the services behind accounts, reports and votes. They run with no component mounted. */
import type { QueryClient } from '@tanstack/react-query';
import { errorTranslations } from '../../api/error-translations';
import { createQueryClient } from '../../api/query-client';
import type { BaseServices } from '../../application/base-services';
import { createEventChannel, type EventSource } from '../../application/event-channel';
import { createTranslator } from '../../i18n/translator';
import { createAccountService, type AccountService } from '../account/account-service';
import type { IncidentSync } from '../incident-sync/incident-sync';
import { createOfflineQueue, type OfflineQueue } from '../offline-queue/offline-queue';
import { showResultToasts } from '../offline-queue/result-toasts';
import { startPushRegistration } from '../push/push-registration';
import { createOwnReportIdStore, type OwnReportIdStore } from '../report/own-report-ids';
import { createStillThereService, type StillThereService } from '../votes/still-there-service';
import type { CommunityAdapters } from './community-adapters';

export interface CommunityServices extends Pick<
  CommunityAdapters,
  'camera' | 'photoCompressor' | 'shareSheet' | 'appleSignIn' | 'ads' | 'push'
> {
  account: AccountService;
  offlineQueue: OfflineQueue;
  ownReportIds: OwnReportIdStore;
  stillThere: StillThereService;
  queryClient: QueryClient;
}

type Dependencies = BaseServices & { incidentSync: IncidentSync };

/** Fires when the server may have become reachable, including on a return to the foreground. */
function watchReconnections({ device, incidentSync }: Dependencies): EventSource<void> {
  const reconnections = createEventChannel<void>();
  device.subscribe(({ isOnline, isForeground }, previous) => {
    const hasResumed = isForeground && !previous.isForeground;
    if (isOnline && (!previous.isOnline || hasResumed)) reconnections.emit();
  });
  incidentSync.store.subscribe(({ connectionState }, previous) => {
    const isReachable = connectionState === 'live' || connectionState === 'polling';
    if (isReachable && connectionState !== previous.connectionState) reconnections.emit();
  });
  return reconnections;
}

function connectAccountToSync(account: AccountService, incidentSync: IncidentSync): void {
  incidentSync.setToken(account.store.getState().token);
  account.store.subscribe(({ token }, previous) => {
    if (token !== previous.token) incidentSync.setToken(token);
  });
  incidentSync.rejectedTokens.subscribe(account.handleRejectedToken);
  incidentSync.accountChanges.subscribe(() => void account.synchronize());
}

export async function createCommunityServices(
  dependencies: Dependencies,
  adapters: CommunityAdapters,
): Promise<CommunityServices> {
  const { incidentSync, storage, toasts, settings, addDisposer } = dependencies;
  const { camera, photoCompressor, shareSheet, appleSignIn, ads, push } = adapters;
  const account = await createAccountService(dependencies, adapters.secureStorage);
  connectAccountToSync(account, incidentSync);
  account.revocations.subscribe(() => {
    const t = createTranslator(errorTranslations, settings.getState().language);
    toasts.showToast(t('unauthenticated'), 'error');
  });

  const queryClient = createQueryClient();
  addDisposer(() => queryClient.clear());
  account.store.subscribe(({ profile }, previous) => {
    if (previous.profile && previous.profile.id !== profile?.id) queryClient.removeQueries();
  });
  const stillThere = createStillThereService(dependencies, account);

  const offlineQueue = await createOfflineQueue(dependencies, adapters, account);
  showResultToasts(offlineQueue, dependencies);
  const ownReportIds = await createOwnReportIdStore(storage, account, offlineQueue);
  ownReportIds.getState().ids.forEach(stillThere.excludeIncident);
  offlineQueue.results.subscribe((result) => {
    if (result.status !== 'sent') return;
    stillThere.excludeIncident(result.receipt.incidentId);
    void queryClient.invalidateQueries();
  });

  const reconnections = watchReconnections(dependencies);
  reconnections.subscribe(() => {
    offlineQueue.retryNow();
    void account.synchronize();
    void queryClient.invalidateQueries();
  });
  if (push) startPushRegistration(push, { ...dependencies, account, reconnections });
  void account.synchronize();

  return {
    account,
    offlineQueue,
    ownReportIds,
    stillThere,
    queryClient,
    camera,
    photoCompressor,
    shareSheet,
    appleSignIn,
    ads,
    push,
  };
}
