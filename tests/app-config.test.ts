import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import english from '../locales/en.json';
import japanese from '../locales/ja.json';

describe('the generated native projects', () => {
  const project = mkdtempSync(join(tmpdir(), 'machizome-prebuild-'));
  const generated = (path) => readFileSync(join(project, path), 'utf8');
  let infoPlist, entitlements, manifest;

  function expo(...args) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    return execFileSync(resolve('node_modules/.bin/expo'), args, { cwd: project, env, stdio: 'pipe' });
  }

  // Without a prebuild, Expo introspects a rough template and not the one that builds start from.
  beforeAll(() => {
    for (const path of ['app.config.ts', 'package.json', 'assets/images', 'locales', 'modules']) {
      cpSync(path, join(project, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
    expo('prebuild', '--no-install');

    const { ios, android } = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal.modResults;
    ({ infoPlist, entitlements } = ios);
    ({ manifest } = android.manifest);
  });
  afterAll(() => rmSync(project, { recursive: true }));

  test("location is iOS's only background mode", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('iOS has no entitlement, for push or anything else', () => {
    expect(entitlements).toEqual({});
  });

  test('iOS can ask for location and nothing else', () => {
    const purposes = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));

    expect(purposes.sort()).toEqual([
      // The development client's, which a build step removes from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test.each(Object.keys(english.ios))('iOS has %s in English and in Japanese', (key) => {
    expect(infoPlist[key]).toBe(english.ios[key]);
    expect(generated('ios/Machizome/Supporting/ja.lproj/InfoPlist.strings')).toContain(
      `"${key}" = "${japanese.ios[key]}"`,
    );
  });

  test('Android has the Japanese name', () => {
    expect(generated('android/app/src/main/res/values-b+ja/strings.xml')).toContain('まちぞめ');
  });

  test("Android keeps only the permissions in use, counting those in the npm packages' manifests", () => {
    const declared = manifest['uses-permission'].map(({ $ }) => $);
    const removed = declared.filter(($) => $['tools:node'] === 'remove').map(($) => $['android:name']);
    const fromPackages = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
      .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)])
      .map(([, name]) => name);

    const all = new Set([...declared.map(($) => $['android:name']), ...fromPackages]);

    expect([...all].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test("Android's backup is off", () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])("from Android 12, the app's files stay out of %s", (copy) => {
    const rules = manifest.application[0].$['android:dataExtractionRules'].replace('@', '');

    expect(generated(`android/app/src/main/res/${rules}.xml`)).toMatch(
      new RegExp(`<${copy}>.*<exclude domain="file" path="." />.*</${copy}>`),
    );
  });

  test("Gradle's built-in Kotlin is off, as Mapbox's build script needs", () => {
    expect(generated('android/gradle.properties')).toMatch(/^android\.builtInKotlin=false$/m);
  });
});

describe('the Mapbox token', () => {
  function configuring(profile, token) {
    jest.replaceProperty(process, 'env', { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: token });
    return () => jest.isolateModules(() => jest.requireActual('../app.config'));
  }
  afterEach(() => jest.restoreAllMocks());

  test('may be missing from a development build', () => {
    expect(configuring('development', undefined)).not.toThrow();
  });

  test('stops a store build when it is missing', () => {
    expect(configuring('production', undefined)).toThrow('needs EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN');
  });

  test('lets a store build go on when it is public', () => {
    expect(configuring('production', 'pk.test')).not.toThrow();
  });

  test('stops any build when it is secret', () => {
    expect(configuring('development', 'sk.test')).toThrow('must be a public token');
  });
});
