import type { Settings } from '@traffic/core/settings/settings';
import type { Adapters } from '../../src/application/adapters';
import { createApplication, type Application } from '../../src/application/application';
import { createSettingsStore } from '../../src/features/settings/settings-store';
import { createFakeAdapters } from './fake-adapters';

const applications: Application[] = [];

afterEach(() => {
  for (const application of applications.splice(0)) application.dispose();
});

/**
 * Creates the real application on fakes, past the disclaimer unless `settings` says otherwise.
 * To relaunch, call `application.dispose()` and pass the same `adapters` in again.
 */
export async function createTestApplication<Overrides extends Partial<Adapters>>(
  overrides: Overrides = {} as Overrides,
  settings: Partial<Settings> = {},
) {
  const adapters = { ...createFakeAdapters(), ...overrides };
  const storedSettings = await createSettingsStore(adapters.storage, adapters.deviceLanguage);
  storedSettings.setState({ disclaimerAccepted: true, ...settings });
  await storedSettings.waitUntilSaved();

  const application = await createApplication(adapters);
  applications.push(application);
  return { application, adapters };
}
