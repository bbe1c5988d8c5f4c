const path = require('node:path');
const { withGradleProperties } = require('expo/config-plugins');

const BACKGROUND_COLOR = '#050505';
const MICROPHONE_TEXT = {
  ja: '鼻歌から曲を探したり、歌を教えたりするときにマイクを使います。',
  en: 'Anouta uses the microphone to find a song from your humming, and to learn songs you teach it.',
};

/** Absolute, so that another Expo project can extend this configuration. */
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

function createLocale(appName, microphoneText) {
  return {
    ios: { CFBundleDisplayName: appName, NSMicrophoneUsageDescription: microphoneText },
    android: { app_name: appName },
  };
}

/** Android's default of 6 MB is too small for the offline cache of a large album. */
function withAsyncStorageSize(config) {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };
  return withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== property.key), property];
    return mod;
  });
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Anouta',
  slug: 'anouta',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: resolveAsset('icon.png'),
  locales: {
    ja: createLocale('あのうた', MICROPHONE_TEXT.ja),
    en: createLocale('Anouta', MICROPHONE_TEXT.en),
  },
  ios: {
    bundleIdentifier: 'app.anouta',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.anouta',
    // The cache holds a family's messages, and the server restores all of it after sign-in.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: resolveAsset('mark.png'), backgroundColor: BACKGROUND_COLOR },
    // Requested by Expo's template or by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    withAsyncStorageSize,
    'expo-apple-authentication',
    'expo-font',
    ['expo-audio', { microphonePermission: MICROPHONE_TEXT.en, enableBackgroundPlayback: false }],
    // Without the scene life cycle, an app that is built with Xcode 27 exits at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: resolveAsset('mark.png'), imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
