import * as AppleAuthentication from 'expo-apple-authentication';
import type { ComponentType } from 'react';

interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple sends the name only on the first sign-in. */
  fullName: string | null;
}

interface AppleButtonProps {
  isDarkTheme: boolean;
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleSignIn {
  /** Apple copies `nonce` into the identity token. Resolves to null when the user cancels. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
  /** The system's own button, which the App Store requires. */
  Button: ComponentType<AppleButtonProps>;
}

function AppleButton({ isDarkTheme, height, cornerRadius, onPress }: AppleButtonProps) {
  const { WHITE, BLACK } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDarkTheme ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      nonce,
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.FULL_NAME],
    });
    // signInAsync rejects when either value is missing.
    if (!identityToken || !authorizationCode) return null;
    return {
      identityToken,
      authorizationCode,
      fullName: (fullName && AppleAuthentication.formatFullName(fullName)) || null,
    };
  } catch (error) {
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
    if (isCancelled) return null;
    throw error;
  }
}

export function createAppleSignIn(): AppleSignIn {
  return { requestCredential, Button: AppleButton };
}
