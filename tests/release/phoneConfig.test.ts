import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import app from '@island-ride/app/package.json';
import { readServerUrl } from '@island-ride/app/src/adapters/serverUrl';
import sharp from 'sharp';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ROOT } from '../support/build';
import { runExpo } from './expo';

const introspect = async (project, env) =>
  JSON.parse(await runExpo(project, ['config', '--type', 'introspect', '--json'], env));

const shortName = (permission) => permission.replace('android.permission.', '');

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function permissionsOfLibraries() {
  return Object.keys(app.dependencies)
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="(.*?)"/g),
    ])
    .map(([, name]) => name);
}

let config, ios, manifest;

beforeAll(async () => {
  config = await introspect('app');
  ({ ios } = config._internal.modResults);
  ({ manifest } = config._internal.modResults.android.manifest);
});

afterEach(() => vi.unstubAllEnvs());

test('iOS asks for what the app uses and nothing else, in English and Spanish', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) expect(ios.infoPlist[key]).toContain('Island Ride');
  expect(Object.keys(config.locales.es.ios).sort()).toEqual(asked);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(ios.entitlements).toEqual({
    'aps-environment': expect.any(String),
    'com.apple.developer.associated-domains': ['applinks:rides.example.com'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('Android asks for what the app uses and nothing else, and backs nothing up', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...declared.map(($) => $['android:name']), ...permissionsOfLibraries()]);
  for (const $ of declared) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

  expect([...asked].map(shortName).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android opens the app's scheme and its server's pages", () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($)))).toEqual([
    ['islandride'],
    ['https', 'rides.example.com', '/app/'],
  ]);
});

test('the icon is as the App Store demands', async () => {
  const icon = await sharp(join(ROOT, 'app', config.icon)).metadata();
  expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('the development app has the same permissions, and finds every file that it names', async () => {
  const { _internal, ...dev } = await introspect('dev');
  expect(_internal.modResults.ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(dev.android.permissions).toEqual(config.android.permissions);
  const files = JSON.stringify(dev).match(/\.\.\/app\/[^"]+/g);
  expect(files.filter((file) => !existsSync(join(ROOT, 'dev', file)))).toEqual([]);
});

test('a store build without an https server fails before anything is compiled', async () => {
  const env = { EAS_BUILD: 'true', EXPO_PUBLIC_SERVER_URL: 'http://rides.example.com' };
  await expect(runExpo('app', ['config'], env)).rejects.toThrow('Set EXPO_PUBLIC_SERVER_URL');
});

test.each([
  undefined,
  'http://rides.example.com',
  'http://192.168.1.20:3000',
  'http://localhost.example.com',
  'http://localhost@example.com',
])('the phone app refuses the server %s', (url) => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', url);
  expect(readServerUrl).toThrow('must be an https address');
});

test.each(['https://rides.example.com', 'http://localhost:3000'])('and accepts %s', (url) => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', `${url}/`);
  expect(readServerUrl()).toBe(url);
});
