import { authEndpoints } from '@traffic/core/api/auth';
import { userEndpoints } from '@traffic/core/api/users';
import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { SignInScreen } from '../../src/features/account/sign-in-screen';
import { createAppleSignIn } from '../../src/platform/apple-sign-in/apple-sign-in';
import { Button } from '../../src/ui/button';
import {
  createCommunityApplication,
  enterText,
  pressButton,
  renderCommunityScreens,
} from '../community/community-application';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0 },
  signInAsync: jest.fn(),
  formatFullName: ({ familyName, givenName }: Record<string, string>) =>
    `${familyName}${givenName}`,
}));

async function renderSignIn() {
  const appleSignIn = {
    ...createAppleSignIn(),
    Button: ({ onPress }: { onPress: () => void }) => <Button label="Apple" onPress={onPress} />,
  };
  const { application, server } = await createCommunityApplication({
    isSignedIn: false,
    adapters: { appleSignIn },
  });
  await renderCommunityScreens(application, { 'sign-in': SignInScreen }, '/sign-in');
  const response = { token: 'token-a', profile: server.profile, isNewUser: true };
  return { account: application.community.account, server, response };
}

test('signs a new user in with input as people type it, and shows each error beside its field', async () => {
  const { account, server, response } = await renderSignIn();
  await enterText('Email', 'nobody');
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);

  server.refuseEndpoint(authEndpoints.requestEmailCode, 'email_send_limit_reached', 240);
  await enterText('Email', ' Ａ＠Example。com ');
  await pressButton('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 4 minutes/);

  server.handleEndpoint(authEndpoints.requestEmailCode);
  server.refuseEndpoint(authEndpoints.signInWithEmail, 'invalid_email_code');
  await pressButton('Send code');
  await enterText('Sign-in code', '000000');
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);

  const signIn = server.handleEndpoint(authEndpoints.signInWithEmail, () => response);
  await enterText('Sign-in code', '１２３ ４５６');
  expect(signIn.mock.calls).toMatchObject([[{ body: { email: 'a@example.com', code: '123456' } }]]);

  server.handleEndpoint(userEndpoints.updateProfile, ({ body }) => ({
    ...server.profile,
    ...body,
  }));
  await enterText('Display name', '🚗');
  await pressButton('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Use 2 to 20 characters.');
  await enterText('Display name', '𠮷'.repeat(20));
  await pressButton('Continue');

  expect(account.store.getState().profile?.displayName).toBe('𠮷'.repeat(20));
  expect(screen.queryByTestId('sign-in-screen')).toBeNull();
});

test('Sign in with Apple uses a fresh nonce, and a cancellation shows no error', async () => {
  const { account, server, response } = await renderSignIn();
  let nonceCount = 0;
  server.handleEndpoint(authEndpoints.createAppleNonce, () => ({ nonce: `nonce-${++nonceCount}` }));
  const signIn = server.handleEndpoint(authEndpoints.signInWithApple, () => response);
  (signInAsync as jest.Mock)
    .mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }))
    .mockResolvedValueOnce({
      identityToken: 'identity',
      authorizationCode: 'code',
      fullName: { familyName: '測試', givenName: '帳號' },
    });

  await pressButton('Apple');
  expect(screen.queryByTestId('toast')).toBeNull();
  await pressButton('Apple');

  expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'nonce-2' }));
  expect(signIn.mock.calls).toMatchObject([
    [{ body: { identityToken: 'identity', authorizationCode: 'code', fullName: '測試帳號' } }],
  ]);
  expect(account.store.getState().token).toBe('token-a');
  expect(screen.queryByTestId('sign-in-screen')).toBeNull();
});
