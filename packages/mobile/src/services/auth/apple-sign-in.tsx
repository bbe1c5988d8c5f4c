import * as AppleAuthentication from 'expo-apple-authentication';
import type { ComponentType, ReactNode } from 'react';
import { SIZES } from '../../theme';

export interface AppleCredential {
  identityToken: string;
  /** Apple supplies it on the first sign-in only. */
  givenName: string | null;
}

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AppleSignInService {
  /** Apple requires its own button, which the system draws and translates. */
  Button: ComponentType<AppleButtonProps>;
  isAvailable(): Promise<boolean>;
  /** Null when the user cancels. */
  requestCredential(hashedNonce: string): Promise<AppleCredential | null>;
}

function AppleButton({ onPress }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={SIZES.target / 2}
      style={{ width: '100%', height: SIZES.target }}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const deviceAppleSignIn: AppleSignInService = {
  Button: AppleButton,
  isAvailable: AppleAuthentication.isAvailableAsync,

  async requestCredential(hashedNonce) {
    const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
    try {
      const { identityToken, fullName } = await AppleAuthentication.signInAsync({
        requestedScopes: [FULL_NAME, EMAIL],
        nonce: hashedNonce,
      });
      if (!identityToken) throw new Error('The Apple credential has no identityToken.');
      return { identityToken, givenName: fullName?.givenName ?? null };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
