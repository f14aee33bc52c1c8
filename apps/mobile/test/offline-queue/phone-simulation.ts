/** A phone whose storage writes and requests each wait for the test, and are lost in a crash. */
import { createHttpClient } from '../../src/api/http-client';
import { createEventChannel } from '../../src/application/event-channel';
import { createAccountService } from '../../src/features/account/account-service';
import { createOfflineQueue } from '../../src/features/offline-queue/offline-queue';
import { createSingleInstanceStorage } from '../../src/platform/storage/atomic-storage';
import { createFakeCommunityAdapters } from '../community/fake-community-adapters';
import type { FakeServer } from '../community/fake-server';
import { createMemoryStorage } from '../support/memory-storage';

export type Delivery = 'respond' | 'loseRequest' | 'loseResponse';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export async function createPhoneSimulation(server: FakeServer) {
  const adapters = createFakeCommunityAdapters();
  const disk = createMemoryStorage();
  const clock = { timeMs: 1_000_000, now: () => clock.timeMs };
  const pendingRequests: ((delivery: Delivery) => Promise<void>)[] = [];

  async function launchProcess() {
    const state = { isAlive: true, isLaunched: false, pendingCommits: [] as (() => void)[] };
    const storage = {
      ...disk,
      setItem: (key: string, value: string) =>
        state.isLaunched && key === 'offline-queue'
          ? new Promise<void>((resolve) => {
              state.pendingCommits.push(() => resolve(disk.setItem(key, value)));
            })
          : disk.setItem(key, value),
    };
    // A request that was in flight during a crash can still reach the server.
    const fetch = (url: string, init: RequestInit) =>
      new Promise<Response>((resolve, reject) => {
        init.signal?.addEventListener('abort', reject);
        pendingRequests.push(async (delivery) => {
          const response = delivery === 'loseRequest' ? null : await server.fetch(url, init);
          if (!state.isAlive) return;
          if (response && delivery === 'respond') resolve(response);
          else reject(new TypeError('Network request failed'));
        });
      });
    const httpClient = createHttpClient({ serverUrl: 'https://server.test', fetch });
    const ticks = createEventChannel<number>();
    const account = await createAccountService({ httpClient, storage }, adapters.secureStorage);
    const atomicStorage = createSingleInstanceStorage(storage);
    const offlineQueue = await createOfflineQueue(
      { clock, ticks },
      { ...adapters, atomicStorage },
      account,
    );
    state.isLaunched = true;
    return { state, ticks, account, offlineQueue };
  }

  const phone = {
    photoFiles: adapters.photoFiles,
    process: await launchProcess(),
    async restartProcess() {
      phone.process.state.isAlive = false;
      phone.process = await launchProcess();
    },
    commitStorage() {
      for (const commit of phone.process.state.pendingCommits.splice(0)) commit();
    },
    deliverRequest: (delivery: Delivery) => pendingRequests.shift()?.(delivery),
    advanceClock(durationMs: number) {
      clock.timeMs += durationMs;
      phone.process.ticks.emit(clock.timeMs);
    },
    async runUntilIdle() {
      do {
        phone.commitStorage();
        await phone.deliverRequest('respond');
        await flushPromises();
      } while (pendingRequests.length + phone.process.state.pendingCommits.length > 0);
    },
  };
  return phone;
}
