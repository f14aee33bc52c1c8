import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Adapters } from './adapters';
import { createApplication, type Application } from './application';
import { createRootComponent } from './root-component';

/**
 * Call while the entry module loads. The system may launch the app for the location task alone,
 * with no component mounted, so the task and the root component share the one application.
 */
export function launchApplication(adapters: Adapters): Promise<Application> {
  void preventAutoHideAsync();
  const pendingApplication = createApplication(adapters);
  adapters.location.backgroundUpdates?.defineTask(async (fixes) => {
    const { location } = await pendingApplication;
    if (fixes.length > 0) location.receiveFixes(fixes);
    else await location.refreshAccess();
  });
  registerRootComponent(createRootComponent(pendingApplication));
  return pendingApplication;
}
