import { authEndpoints } from '@traffic/core/api/auth';
import type { CommunityContext } from '../community/community-context.ts';
import type { AddEndpoints } from '../community/endpoint-router.ts';
import type { AppleSignInService } from './apple-sign-in-service.ts';
import type { EmailSignInService } from './email-sign-in-service.ts';
import { endSession } from './session-service.ts';

export function addAuthRoutes(
  addEndpoints: AddEndpoints,
  context: CommunityContext,
  {
    emailSignIn,
    appleSignIn,
  }: { emailSignIn: EmailSignInService; appleSignIn: AppleSignInService },
): void {
  addEndpoints(authEndpoints, {
    requestEmailCode: ({ body, clientNetwork }) => emailSignIn.sendCode(body, clientNetwork),
    signInWithEmail: ({ body, clientNetwork }) => emailSignIn.verifyCode(body, clientNetwork),
    createAppleNonce: async ({ clientNetwork }) => ({
      nonce: await appleSignIn.createNonce(clientNetwork),
    }),
    signInWithApple: ({ body }) => appleSignIn.verifyCredential(body),
    signOut: ({ caller }) => endSession(context, caller),
  });
}
