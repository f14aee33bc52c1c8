import { ExpoRoot } from 'expo-router';
import { Suspense, use, type ComponentType } from 'react';
import type { Application } from './application';
import { ApplicationProvider } from './application-provider';

const routeModules = require.context('../app');

/** The component renders nothing, so the splash screen stays, until the stored state is loaded. */
export function createRootComponent(pendingApplication: Promise<Application>): ComponentType {
  function Routes() {
    return (
      <ApplicationProvider application={use(pendingApplication)}>
        <ExpoRoot context={routeModules} />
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
