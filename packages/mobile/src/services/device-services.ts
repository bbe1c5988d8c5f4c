import { openSettings } from 'expo-linking';
import type { AppServices } from './app-services';
import { deviceClipFiles } from './audio/clip-files';
import { deviceAppleSignIn } from './auth/apple-sign-in';
import { secureTokenStore } from './auth/token-store';
import { deviceSharing } from './sharing/sharing-service';

export const deviceServices: Omit<AppServices, 'apiUrl'> = {
  tokenStore: secureTokenStore,
  appleSignIn: deviceAppleSignIn,
  clipFiles: deviceClipFiles,
  sharing: deviceSharing,
  openSystemSettings: openSettings,
};
