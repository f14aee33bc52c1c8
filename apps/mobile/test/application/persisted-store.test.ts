import { DEFAULT_SETTINGS } from '@traffic/core/settings/settings';
import { z } from 'zod';
import { createPersistedStore } from '../../src/application/persisted-store';
import { createSettingsStore } from '../../src/features/settings/settings-store';
import { createMemoryStorage } from '../support/memory-storage';

async function loadSettings(storedText) {
  return (
    await createSettingsStore(createMemoryStorage({ settings: storedText }), 'zh-TW')
  ).getState();
}

test('an invalid or missing field takes its default, and the other fields are kept', async () => {
  const state = { radiusKm: 7, voiceVolume: 0.4, disclaimerAccepted: true, unknownField: 1 };
  expect(await loadSettings(JSON.stringify({ state, version: 1 }))).toEqual({
    ...DEFAULT_SETTINGS,
    voiceVolume: 0.4,
    disclaimerAccepted: true,
  });
});

test.each(['{"state":{"radi', 'null', '{"state":5,"version":1}'])(
  '%s loads as the defaults',
  async (text) => {
    expect(await loadSettings(text)).toEqual(DEFAULT_SETTINGS);
  },
);

test('an earlier version is migrated and stored under the current one', async () => {
  const storage = createMemoryStorage({ trip: '{"state":{"lengthKm":2},"version":1}' });
  await createPersistedStore({
    storage,
    key: 'trip',
    version: 2,
    schema: z.object({ lengthM: z.number() }),
    initialState: { lengthM: 0 },
    migrate: ({ lengthKm }) => ({ lengthM: lengthKm * 1000 }),
  });
  expect(JSON.parse(storage.values.get('trip'))).toEqual({ state: { lengthM: 2000 }, version: 2 });
});

test('a failed write keeps the state in memory and rejects waitUntilSaved', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  };
  const settings = await createSettingsStore(storage, 'en');
  settings.setState({ voiceOn: false });
  await expect(settings.waitUntilSaved()).rejects.toThrow('Disk full');
  expect(settings.getState().voiceOn).toBe(false);
});
