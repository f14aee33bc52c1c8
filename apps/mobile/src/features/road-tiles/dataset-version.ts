/** Tracks the server's road dataset version, which is part of each tile's URL. */
import { DATASET_PATH, datasetResponseSchema } from '@traffic/core/api/dataset';
import { HOUR_MS, SECOND_MS } from '@traffic/core/time/clock';
import type { StoreApi } from 'zustand';
import type { BaseServices } from '../../application/base-services';
import { createPersistedStore } from '../../application/persisted-store';

interface DatasetVersionTracker {
  store: StoreApi<{ datasetVersion: number | null }>;
  /** Asks the server, unless it answered recently. Never rejects. */
  refreshIfDue: () => Promise<void>;
  /** Call when the server no longer serves the known version. */
  invalidateVersion: () => void;
}

const REFRESH_INTERVAL_MS = HOUR_MS;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

export async function createDatasetVersionTracker({
  clock,
  storage,
  httpClient,
}: Pick<BaseServices, 'clock' | 'storage' | 'httpClient'>): Promise<DatasetVersionTracker> {
  const store = await createPersistedStore({
    storage,
    key: 'road-dataset',
    version: 1,
    schema: datasetResponseSchema,
    initialState: { datasetVersion: null },
  });
  let lastRequest = { startedAt: -Infinity, completion: Promise.resolve() };
  let isConfirmed = false;

  async function requestVersion(): Promise<void> {
    const response = await httpClient
      .requestJson(datasetResponseSchema, { path: DATASET_PATH })
      .catch(() => null);
    isConfirmed = typeof response?.datasetVersion === 'number';
    if (response) store.setState(response);
  }

  return {
    store,
    refreshIfDue() {
      const intervalMs = isConfirmed ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS;
      if (clock.now() - lastRequest.startedAt >= intervalMs) {
        lastRequest = { startedAt: clock.now(), completion: requestVersion() };
      }
      return lastRequest.completion;
    },
    invalidateVersion() {
      isConfirmed = false;
    },
  };
}
