/** The authentication session. Only the server's refusal of the token ends it, never a lost connection. */
import { authEndpoints, type SignInResponse } from '@traffic/core/api/auth';
import { ApiError } from '@traffic/core/api/errors';
import { profileSchema, userEndpoints, type Profile } from '@traffic/core/api/users';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createEndpointCaller, type CallEndpoint } from '../../api/call-endpoint';
import type { BaseServices } from '../../application/base-services';
import { createEventChannel, type EventSource } from '../../application/event-channel';
import { logFailure } from '../../application/log-failure';
import { createPersistedStore } from '../../application/persisted-store';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';

const TOKEN_KEY = 'token';
/** Holds the token of an offline sign-out until the server has revoked it. */
const SIGNED_OUT_TOKEN_KEY = 'signed-out-token';

export interface AccountState {
  token: string | null;
  /** Null when signed out, and after a reinstallation until the server confirms the kept token. */
  profile: Profile | null;
}

export interface AccountService {
  store: StoreApi<AccountState>;
  /** Fires when the server, not the user, ended the authentication session. */
  revocations: EventSource<void>;
  /** Adds the token unless the endpoint is public, and signs out if the server refuses it. */
  callEndpoint: CallEndpoint;
  signIn: (response: SignInResponse) => Promise<void>;
  /** Ignores the profile of any account but the signed-in one. */
  setProfile: (profile: Profile) => void;
  /** Reloads the profile and completes an offline sign-out. Never rejects. */
  synchronize: () => Promise<void>;
  handleRejectedToken: (token: string) => void;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

export async function createAccountService(
  { httpClient, storage }: Pick<BaseServices, 'httpClient' | 'storage'>,
  secureStorage: KeyValueStorage,
): Promise<AccountService> {
  const profileCache = await createPersistedStore({
    storage,
    key: 'account',
    version: 1,
    schema: z.object({ profile: profileSchema.nullable() }),
    initialState: { profile: null },
  });
  const storedToken = await secureStorage.getItem(TOKEN_KEY).catch(logFailure('read the token'));
  const store = createStore<AccountState>(() =>
    storedToken
      ? { token: storedToken, profile: profileCache.getState().profile }
      : { token: null, profile: null },
  );
  store.subscribe(({ profile }) => profileCache.setState({ profile }));

  const revocations = createEventChannel<void>();
  const callWithoutSession = createEndpointCaller(httpClient);
  let isDeletingAccount = false;
  let profileRequest: AbortController | undefined;

  async function endSession(): Promise<void> {
    store.setState({ token: null, profile: null });
    await secureStorage.removeItem(TOKEN_KEY).catch(logFailure('remove the token'));
  }

  function handleRejectedToken(token: string): void {
    if (token !== store.getState().token) return;
    void endSession();
    // The subscription can report the revocation before the response to the deletion arrives.
    if (!isDeletingAccount) revocations.emit();
  }

  const callEndpoint: CallEndpoint = async (endpoint, input) => {
    const token = endpoint.access === 'public' ? null : store.getState().token;
    try {
      return await callWithoutSession(endpoint, { ...input, token });
    } catch (error) {
      if (token && isUnauthenticated(error)) handleRejectedToken(token);
      throw error;
    }
  };

  async function reloadProfile(): Promise<void> {
    const { token } = store.getState();
    if (!token) return;
    // An older response must not overwrite a newer profile.
    profileRequest?.abort();
    profileRequest = new AbortController();
    const profile = await callEndpoint(userEndpoints.getProfile, { signal: profileRequest.signal });
    if (token === store.getState().token) store.setState({ profile });
  }

  async function revokeSignedOutToken(): Promise<void> {
    const token = await secureStorage.getItem(SIGNED_OUT_TOKEN_KEY);
    if (!token) return;
    await callWithoutSession(authEndpoints.signOut, { token }).catch((error: unknown) => {
      if (!isUnauthenticated(error)) throw error;
    });
    await secureStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
  }

  async function synchronize(): Promise<void> {
    // A failure needs no handling: the next reconnection repeats both requests.
    await Promise.allSettled([reloadProfile(), revokeSignedOutToken()]);
  }

  return {
    store,
    revocations,
    callEndpoint,
    synchronize,
    handleRejectedToken,
    async signIn({ token, profile }) {
      // Stored in this order, a token is never paired with another account's profile after a crash.
      profileCache.setState({ profile });
      await profileCache.waitUntilSaved();
      await secureStorage.setItem(TOKEN_KEY, token);
      store.setState({ token, profile });
    },
    setProfile(profile) {
      if (profile.id !== store.getState().profile?.id) return;
      profileRequest?.abort();
      store.setState({ profile });
    },
    async signOut() {
      const { token } = store.getState();
      if (!token) return;
      await endSession();
      await secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, token);
      void synchronize();
    },
    async deleteAccount() {
      isDeletingAccount = true;
      try {
        await callEndpoint(userEndpoints.deleteAccount, {});
        await endSession();
      } finally {
        isDeletingAccount = false;
      }
    },
  };
}
