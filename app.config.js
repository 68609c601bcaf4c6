const { version } = require('./package.json');

/** Debug builds load their code from Metro. Without this variable the config is the release one. */
const isDebugBuild = process.env.TANKWELL_BUILD === 'debug';

const LIGHT_PAGE_COLOR = '#E9F1F3';
const DARK_PAGE_COLOR = '#06141C';
const ICON_BACKGROUND_COLOR = '#0A2230';

module.exports = {
  name: 'Tankwell',
  slug: 'tankwell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false, checkAutomatically: 'NEVER' },
  ios: {
    bundleIdentifier: 'app.tankwell',
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: 'app.tankwell',
    versionCode: 1,
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      ...(isDebugBuild ? [] : ['android.permission.INTERNET']),
    ],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    './plugins/withDatabaseSize',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
  ],
};
