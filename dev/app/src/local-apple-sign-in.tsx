import { Button, type AppleButtonProps, type AppleSignInService } from '@anouta/mobile';
import axios from 'axios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function LocalAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { i18n } = useTranslation();
  const label = i18n.language === 'ja' ? 'Appleで続ける' : 'Continue with Apple';
  return <Button label={label} variant="secondary" onPress={onPress} />;
}

/** Gets an identity token from the dev server's local key set in place of Apple's. */
export function createLocalAppleSignIn(apiUrl: string): AppleSignInService {
  return {
    Button: LocalAppleButton,
    isAvailable: async () => true,
    async requestCredential(hashedNonce) {
      const { data } = await axios.post<{ identityToken: string }>(`${apiUrl}/dev/apple-token`, {
        hashedNonce,
      });
      return { identityToken: data.identityToken, givenName: null };
    },
  };
}
