/** Keeps the national cameras, sections and route overviews on the device, with no component mounted. */
import {
  ROAD_SECTIONS_PATH,
  roadSectionsResponseSchema,
  ROUTE_OVERVIEWS_PATH,
  routeOverviewsResponseSchema,
  SPEED_CAMERAS_PATH,
  speedCamerasResponseSchema,
} from '@traffic/core/api/conditions';
import { HOUR_MS, SECOND_MS } from '@traffic/core/time/clock';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { BaseServices } from '../../application/base-services';
import { createPersistedStore } from '../../application/persisted-store';

const REFRESH_INTERVAL_MS = 6 * HOUR_MS;
const RETRY_DELAYS_MS = [5, 30, 120, 600].map((delayS) => delayS * SECOND_MS);
const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;

const conditionsSchema = z.object({
  ...speedCamerasResponseSchema.shape,
  ...roadSectionsResponseSchema.shape,
  ...routeOverviewsResponseSchema.shape,
});
type Conditions = z.infer<typeof conditionsSchema>;

const ENDPOINTS: { key: keyof Conditions; path: string; schema: z.ZodType<Partial<Conditions>> }[] =
  [
    { key: 'cameras', path: SPEED_CAMERAS_PATH, schema: speedCamerasResponseSchema },
    { key: 'sections', path: ROAD_SECTIONS_PATH, schema: roadSectionsResponseSchema },
    { key: 'routes', path: ROUTE_OVERVIEWS_PATH, schema: routeOverviewsResponseSchema },
  ];

export interface ConditionsService {
  /** An array keeps its identity until its content changes. */
  store: StoreApi<Conditions>;
  downloadStore: StoreApi<{ status: 'loading' | 'loaded' | 'failed' }>;
  refresh: () => Promise<void>;
}

export async function createConditionsService({
  clock,
  storage,
  httpClient,
  device,
  ticks,
  addDisposer,
}: Pick<
  BaseServices,
  'clock' | 'storage' | 'httpClient' | 'device' | 'ticks' | 'addDisposer'
>): Promise<ConditionsService> {
  const store = await createPersistedStore({
    storage,
    key: 'conditions',
    version: 1,
    schema: conditionsSchema,
    initialState: { cameras: [], sections: [], routes: [] },
  });
  const downloadStore: ConditionsService['downloadStore'] = createStore(() => ({
    status: 'loading',
  }));
  const abortController = new AbortController();
  let nextDownloadAt = Infinity;
  let failureCount = 0;

  async function downloadConditions(): Promise<void> {
    downloadStore.setState({ status: 'loading' });
    const changes: Partial<Conditions> = {};
    // The requests are independent: a failed one leaves its cached list in place.
    const results = await Promise.allSettled(
      ENDPOINTS.map(async ({ key, path, schema }) => {
        const response = await httpClient.requestJson(schema, {
          path,
          timeoutMs: DOWNLOAD_TIMEOUT_MS,
          signal: abortController.signal,
        });
        const isChanged = JSON.stringify(response[key]) !== JSON.stringify(store.getState()[key]);
        if (isChanged) Object.assign(changes, response);
      }),
    );
    if (abortController.signal.aborted) return;
    if (Object.keys(changes).length > 0) store.setState(changes);

    const hasFailed = results.some(({ status }) => status === 'rejected');
    failureCount = hasFailed ? Math.min(failureCount + 1, RETRY_DELAYS_MS.length) : 0;
    nextDownloadAt = clock.now() + (RETRY_DELAYS_MS[failureCount - 1] ?? REFRESH_INTERVAL_MS);
    downloadStore.setState({ status: hasFailed ? 'failed' : 'loaded' });
  }

  async function refresh(): Promise<void> {
    if (downloadStore.getState().status !== 'loading') await downloadConditions();
  }

  addDisposer(() => abortController.abort());
  addDisposer(
    ticks.subscribe((nowMs) => {
      if (nowMs >= nextDownloadAt && device.getState().isOnline) void refresh();
    }),
  );
  void downloadConditions();
  return { store, downloadStore, refresh };
}
