import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

interface ManifestElement {
  $: Record<string, string>;
}

function introspectConfig(variables: Record<string, string> = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        TANKWELL_BUILD: undefined,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...variables,
      },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

function listPermissions(config: ReturnType<typeof introspectConfig>, isRemoved: boolean) {
  const elements: ManifestElement[] =
    config._internal.modResults.android.manifest.manifest['uses-permission'];
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

describe('with no environment variable set', () => {
  const config = introspectConfig();
  const { android, ios } = config._internal.modResults;
  const application = android.manifest.manifest.application[0];

  test('Android has no permission but vibration', () => {
    expect(listPermissions(config, false)).toEqual(['android.permission.VIBRATE']);
  });

  test("INTERNET is removed from the libraries' manifests too", () => {
    expect(listPermissions(config, true)).toContain('android.permission.INTERNET');
  });

  test('iOS has no usage string and no entitlement', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
    expect(ios.entitlements).toEqual({});
  });

  test('neither platform backs the data up', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('neither platform checks for updates', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(ios.expoPlist).toMatchObject({
      EXUpdatesEnabled: false,
      EXUpdatesCheckOnLaunch: 'NEVER',
    });
  });

  test('the Android database cap is 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('every icon and splash image exists', () => {
    const paths =
      JSON.stringify([config.icon, config.android, config.plugins]).match(/\.\/assets\/[\w.-]+/g) ??
      [];

    expect(paths.map((path) => existsSync(path))).toEqual(Array(5).fill(true));
  });
});

test('a debug build keeps INTERNET for Metro', () => {
  expect(listPermissions(introspectConfig({ TANKWELL_BUILD: 'debug' }), true)).not.toContain(
    'android.permission.INTERNET',
  );
});
