import { SPEED_CAMERAS_PATH } from '@traffic/core/api/conditions';
import { HOUR_MS } from '@traffic/core/time/clock';
import { createTestApplication } from '../support/test-application';
import { CAMERA, createFakeServer, ROUTE, SECTIONS } from './conditions-fixture';

const CONDITIONS = { cameras: [CAMERA], sections: SECTIONS, routes: [ROUTE] };

async function launchApplication(overrides) {
  const result = await createTestApplication(overrides);
  await jest.advanceTimersByTimeAsync(100);
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('serves the stored conditions after a relaunch without a network', async () => {
  const { application, adapters } = await launchApplication({ fetch: createFakeServer().fetch });
  application.dispose();

  const { conditions } = (await launchApplication({ storage: adapters.storage })).application;

  expect(conditions.store.getState()).toEqual(CONDITIONS);
  expect(conditions.downloadStore.getState().status).toBe('failed');
});

test('keeps the other lists when one response is malformed, and retries it', async () => {
  const { fetch, bodyByPath } = createFakeServer();
  bodyByPath[SPEED_CAMERAS_PATH] = { cameras: [{ id: 7 }] };
  const { conditions } = (await launchApplication({ fetch })).application;
  expect(conditions.store.getState()).toEqual({ ...CONDITIONS, cameras: [] });

  bodyByPath[SPEED_CAMERAS_PATH] = { cameras: [CAMERA] };
  await jest.advanceTimersByTimeAsync(7000);

  expect(conditions.store.getState()).toEqual(CONDITIONS);
});

test('refreshes after 6 hours and keeps the identity of an unchanged list', async () => {
  const { fetch, bodyByPath } = createFakeServer();
  const { store } = (await launchApplication({ fetch })).application.conditions;
  const { sections } = store.getState();

  bodyByPath[SPEED_CAMERAS_PATH] = { cameras: [] };
  await jest.advanceTimersByTimeAsync(60_000);
  expect(store.getState().cameras).toEqual([CAMERA]);
  jest.setSystemTime(Date.now() + 6 * HOUR_MS);
  await jest.advanceTimersByTimeAsync(2000);

  expect(store.getState().cameras).toEqual([]);
  expect(store.getState().sections).toBe(sections);
});
