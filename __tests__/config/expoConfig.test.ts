import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** The configuration after every plugin has run, with the native files that a prebuild would write. */
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const permissions: Record<string, string>[] = manifest['uses-permission'].map(
  (element: { $: object }) => element.$,
);
const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

describe('Android', () => {
  it.each([
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
  ])('blocks %s', (name) => {
    const permission = permissions.find(
      (candidate) => candidate['android:name'] === `android.permission.${name}`,
    );
    expect(permission?.['tools:node']).toBe('remove');
  });

  it('keeps the camera permission', () => {
    expect(permissions).toContainEqual({ 'android:name': 'android.permission.CAMERA' });
  });

  it('builds SQLCipher', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
  });

  it('opts out of the system backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('rotates', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });
});

describe('iOS', () => {
  it('builds SQLCipher', () => {
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  it('rotates', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });

  it('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])('declares no %s', (key) => {
    expect(usageKeys).not.toContain(key);
  });

  it.each(['en', 'zh-Hans', 'zh-Hant'])('has every permission text in %s', (language) => {
    const texts = JSON.parse(readFileSync(config.locales[language], 'utf8')).ios;
    // The development client adds the local network text, and removes it from a release build.
    const releaseKeys = usageKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription');
    expect(Object.keys(texts)).toEqual(expect.arrayContaining(['NSCameraUsageDescription', ...releaseKeys]));
  });
});
