import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Suspense, use, useEffect, type ComponentType } from 'react';
import type { Application } from './application';
import { ApplicationProvider } from './application-provider';

/** The component renders nothing, so the splash screen stays, until the stored state is loaded. */
export function createRootComponent(pendingApplication: Promise<Application>): ComponentType {
  function Routes() {
    const application = use(pendingApplication);
    useEffect(() => hideSplashScreen(), []);
    return (
      <ApplicationProvider application={application}>
        <ExpoRoot context={require.context('../app')} />
      </ApplicationProvider>
    );
  }

  return function Root() {
    return (
      <Suspense>
        <Routes />
      </Suspense>
    );
  };
}
