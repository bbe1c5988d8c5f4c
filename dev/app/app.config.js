const appConfig = require('@anouta/mobile/app.config');

module.exports = {
  ...appConfig,
  slug: 'anouta-dev',
  platforms: [...appConfig.platforms, 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: 'app.anouta.dev' },
  android: { ...appConfig.android, package: 'app.anouta.dev' },
  web: { bundler: 'metro', output: 'single', favicon: appConfig.icon },
};
