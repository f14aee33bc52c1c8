import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactNode } from 'react';
import type { Application } from '../../src/application/application';
import { ApplicationProvider, useApplication } from '../../src/application/application-provider';
import { useSettings } from '../../src/features/settings/use-settings';
import { UiProvider } from '../../src/ui/ui-provider';

function createWrapper(application: Application) {
  return ({ children }: { children: ReactNode }) => (
    <ApplicationProvider application={application}>{children}</ApplicationProvider>
  );
}

function MinimalLayout() {
  return (
    <UiProvider language={useSettings().language} toastStore={useApplication().toasts}>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProvider>
  );
}

/** Renders only `routes`, such as `{ index: SettingsScreen }`. Switches to Jest's fake timers. */
export function renderScreens(
  application: Application,
  routes: Record<string, ComponentType>,
  initialUrl = '/',
) {
  return renderRouter(
    { _layout: MinimalLayout, ...routes },
    { initialUrl, wrapper: createWrapper(application) },
  );
}
