import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

/** Applies the config plugins to Expo's native templates without writing a project. */
function introspectConfig(apiUrl) {
  const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: join(import.meta.dirname, '../../apps/mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(configJson);
}

const config = introspectConfig('https://api.example.org/');
const { android, ios } = config._internal.modResults;

test('passes API_URL to the app without a trailing slash', () => {
  expect(config.extra.apiUrl).toBe('https://api.example.org');
});

test.each(['', 'http://api.example.org'])('generates no native project with API_URL "%s"', (apiUrl) => {
  expect(() => introspectConfig(apiUrl)).toThrow('API_URL must be an https URL');
});

describe('Info.plist', () => {
  test('has only the microphone usage description, in German', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(descriptions).toEqual([['NSMicrophoneUsageDescription', expect.stringContaining('Mikrofon')]]);
  });

  test('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});

describe('AndroidManifest.xml', () => {
  const { manifest } = android.manifest;

  test('requests only the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);
    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test.each(['android:allowBackup', 'android:supportsRtl', 'android:enableOnBackInvokedCallback'])(
    'sets %s to false',
    (attribute) => {
      expect(manifest.application[0].$[attribute]).toBe('false');
    },
  );
});
