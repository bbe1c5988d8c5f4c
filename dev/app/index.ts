import '@expo/metro-runtime';
import { createApp, deviceServices } from '@anouta/mobile';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { prepareBrowser } from './src/browser/prepare-browser';
import { createLocalAppleSignIn } from './src/local-apple-sign-in';
import { localBilling } from './src/local-billing';
import { localPush } from './src/local-push';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

const platformServices =
  Platform.OS === 'web'
    ? prepareBrowser(apiUrl)
    : { ...deviceServices, apiUrl, push: localPush, billing: localBilling };

registerRootComponent(
  createApp({
    ...platformServices,
    appleSignIn: createLocalAppleSignIn(platformServices.apiUrl),
  }),
);
