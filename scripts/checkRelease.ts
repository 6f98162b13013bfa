// Checks the production app: both Hermes bundles, and the permissions of the native configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 8_000_000;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  // expo-screen-capture registers a screenshot callback at start-up, which Android 14 refuses without this.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = ['NSFaceIDUsageDescription', 'NSLocationWhenInUseUsageDescription'];

type ManifestPermission = { $: { 'android:name': string; 'tools:node'?: string } };
type NativeConfig = {
  android: { manifest: { manifest: { 'uses-permission': ManifestPermission[] } } };
  ios: { infoPlist: { NSAppTransportSecurity?: { NSAllowsArbitraryLoads?: boolean } } };
};

function runExpo(...args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://rostra.example' },
  });
}

function checkBundle(platform: string) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `the ${platform} export has no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);

  const byteCount = statSync(bundlePath).size;
  assert(
    byteCount < MAX_BUNDLE_BYTES,
    `the ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );

  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  assert(sources.includes('/index.tsx'), 'the source map lists paths from the repository root');
  const developmentSources = sources.filter((source) => /^\/(dev|e2e)\//.test(source));
  assert.deepEqual(developmentSources, [], `the ${platform} bundle contains development code`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, nothing from dev/`);
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions(): string[] {
  return readdirSync('node_modules')
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(`node_modules/${name}`).map((child) => `${name}/${child}`) : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission[^>]+name=")[^"]+/g) ?? [],
    );
}

function checkAndroidPermissions({ android }: NativeConfig) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  const names = [...permissions].map((name) => name.replace('android.permission.', '')).sort();
  assert.deepEqual(names, EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosPermissions({ ios }: NativeConfig) {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert(!ios.infoPlist.NSAppTransportSecurity?.NSAllowsArbitraryLoads, 'NSAllowsArbitraryLoads allows cleartext HTTP');
}

const nativeConfig: NativeConfig = JSON.parse(runExpo('config', '--type=introspect', '--json'))._internal.modResults;
checkAndroidPermissions(nativeConfig);
checkIosPermissions(nativeConfig);
runExpo('export', '--platform=ios', '--platform=android', '--source-maps', `--output-dir=${OUTPUT_DIRECTORY}`);
checkBundle('ios');
checkBundle('android');
