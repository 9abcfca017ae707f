import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { checkReleaseInputs } from '../../config/releaseChecks';

const API_URL = 'https://api.example.com';

function runExpo(expoArguments: string[], environment: Record<string, string>): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: '1', ...environment } as never,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('the native configuration of a release', () => {
  const config = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json'], {
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: API_URL,
      EXPORT_WITHOUT_MAP_ARCHIVE: '1',
    }),
  );
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;
  // The development launcher removes its local-network purpose when Xcode builds a release.
  const purposeKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  test('asks iOS only for location in use, the microphone and speech recognition', () => {
    expect(purposeKeys.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  test('states each purpose in both languages', () => {
    for (const key of purposeKeys) {
      expect(config.locales.en.ios[key]).toMatch(/^DimGo /);
      expect(config.locales['zh-Hant'].ios[key]).toContain('點去');
    }
  });

  test('runs in the background on iOS only for location, and has no push entitlement', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
    expect(entitlements).toEqual({});
  });

  test('asks Android for neither storage nor background location', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }: { $: Record<string, string> }) => $['tools:node'] !== 'remove')
      .map(({ $ }: { $: Record<string, string> }) => $['android:name'].split('.').pop());

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('allows no cleartext HTTP', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test.each(['android.speech.RecognitionService', 'android.intent.action.SEND'])(
    'can see the Android apps that handle %s',
    (action) => expect(JSON.stringify(manifest.queries)).toContain(action),
  );

  test('opens dimgo:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('dimgo');
    expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"dimgo"');
  });

  test('embeds four weights of Inter', () => {
    expect(infoPlist.UIAppFonts).toHaveLength(4);
  });

  test('carries the API address', () => {
    expect(config.extra.apiUrl).toBe(API_URL);
  });
});

describe('a release build', () => {
  test('fails to bundle without an API address', () => {
    expect(() => runExpo(['export', '--platform', 'android'], { EXPO_PUBLIC_API_URL: '' })).toThrow(
      'A release needs an https address in EXPO_PUBLIC_API_URL',
    );
  });

  test.each(['http://api.example.com', 'api.example.com'])('refuses the address %s', (apiUrl) => {
    expect(() => checkReleaseInputs({ apiUrl, mapArchivePath: null })).toThrow(`got "${apiUrl}"`);
  });

  test('fails without the map archive', () => {
    const mapArchivePath = path.join(__dirname, 'missing.pmtiles');

    expect(() => checkReleaseInputs({ apiUrl: API_URL, mapArchivePath })).toThrow(
      'run npm run import:data',
    );
  });
});
