import { authEndpoints } from '@traffic/core/api/auth';
import type { Profile } from '@traffic/core/api/users';
import type { Settings } from '@traffic/core/settings/settings';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type { Adapters } from '../../src/application/adapters';
import type { Application } from '../../src/application/application';
import { CommunityProvider } from '../../src/features/community/community-provider';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';
import { createFakeServer, createProfile, type FakeServer } from './fake-server';

export interface CommunityOptions {
  isSignedIn?: boolean;
  profile?: Partial<Profile>;
  adapters?: Partial<Adapters>;
  settings?: Partial<Settings>;
}

/** Creates the application on a fake server, signed in with the token `token-a` by default. */
export async function createCommunityApplication(options: CommunityOptions = {}) {
  jest.useFakeTimers();
  const server = createFakeServer(createProfile(options.profile));
  const { application, adapters } = await createTestApplication(
    { fetch: server.fetch, ...options.adapters },
    options.settings,
  );
  if (options.isSignedIn ?? true) {
    const response = { token: 'token-a', profile: server.profile, isNewUser: false };
    await application.community.account.signIn(response);
  }
  return { application, adapters, server };
}

/** Renders `routes`, with an empty map at `/` unless they include one. */
export async function renderCommunityScreens(
  application: Application,
  routes: Record<string, ComponentType>,
  initialUrl = '/',
) {
  const entries = Object.entries({ index: () => null, ...routes }).map(([name, Route]) => [
    name,
    () => (
      <CommunityProvider>
        <Route />
      </CommunityProvider>
    ),
  ]);
  await renderScreens(application, Object.fromEntries(entries), initialUrl);
  await advanceTime();
}

/** Runs the due timers and every pending promise. */
export function advanceTime(durationMs = 1) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Looks inside the dialog while one is open. */
export async function pressButton(name: string) {
  const dialog = screen.queryByTestId('dialog');
  await fireEvent.press((dialog ? within(dialog) : screen).getByRole('button', { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Completes the visible Sign-in screen for an existing account. */
export async function completeSignIn(server: FakeServer) {
  server.handleEndpoint(authEndpoints.requestEmailCode);
  server.handleEndpoint(authEndpoints.signInWithEmail, () => ({
    token: 'token-a',
    profile: server.profile,
    isNewUser: false,
  }));
  await enterText('Email', 'a@example.com');
  await pressButton('Send code');
  await enterText('Sign-in code', '123456');
  await advanceTime();
}
