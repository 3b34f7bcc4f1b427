import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

/** Returns the native files that `expo prebuild` would generate under the variables. */
function introspectConfig(variables = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_NO_DOTENV: '1', ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

/** Lists the permissions that Gradle merges in from the installed packages. */
function listLibraryPermissions() {
  return readdirSync('node_modules')
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

describe('the native projects', () => {
  const { android, ios } = introspectConfig();

  test('Android declares only the permissions in use', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('iOS is entitled only to time-sensitive notifications', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('iOS declares no protected resource or background mode', () => {
    const keys = Object.keys(ios.infoPlist);

    expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
  });
});

test.each([
  ['EXPO_PUBLIC_STATS_ENDPOINT', 'http://stats.invalid/events'],
  ['EXPO_PUBLIC_STATS_ENDPOINT', 'https://'],
  ['EXPO_PUBLIC_LABEL_URL_TEMPLATE', 'https://labels.invalid/'],
])('the build fails when %s is %s', (name, value) => {
  expect(() => introspectConfig({ [name]: value })).toThrow(`${name} is "${value}"`);
});
