import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { REPOSITORY_ROOT, runExpo } from '../../scripts/runExpo';

const CAPTURE_OPTIONS = { stdio: 'pipe', encoding: 'utf8' };

const listAttributes = (elements) => elements.map((element) => element.$);

function runAutolinking(command) {
  const args = [
    path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/autolinking'),
    command,
    '--platform',
    'android',
    '--json',
  ];
  return JSON.parse(
    execFileSync(process.execPath, args, { ...CAPTURE_OPTIONS, cwd: path.join(REPOSITORY_ROOT, 'watch') }),
  );
}

describe('the watch manifest', () => {
  let manifest;

  beforeAll(() => {
    const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json', 'watch'], CAPTURE_OPTIONS));
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test('requires a watch', () => {
    expect(listAttributes(manifest['uses-feature'])).toEqual([{ 'android:name': 'android.hardware.type.watch' }]);
  });

  test('declares a standalone app', () => {
    expect(listAttributes(manifest.application[0]['meta-data'])).toContainEqual({
      'android:name': 'com.google.android.wearable.standalone',
      'android:value': 'true',
    });
  });

  test('requests only INTERNET and VIBRATE', () => {
    const permissionNames = listAttributes(manifest['uses-permission'])
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name']);
    expect(permissionNames.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  test('excludes the records from system backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('the watch’s native modules', () => {
  let linkedPackages;

  beforeAll(() => {
    const expoPackages = runAutolinking('resolve').modules.map(({ packageName }) => packageName);
    linkedPackages = [...expoPackages, ...Object.keys(runAutolinking('react-native-config').dependencies)];
  });

  test('include those of the core device and the navigator', () => {
    expect(linkedPackages).toEqual(
      expect.arrayContaining([
        '@react-native-async-storage/async-storage',
        'expo-crypto',
        'expo-file-system',
        'expo-font',
        'expo-haptics',
        'expo-keep-awake',
        'react-native-safe-area-context',
        'react-native-screens',
      ]),
    );
  });

  test('include no printing, sharing, contacts, picker or billing', () => {
    expect(linkedPackages.filter((name) => /print|sharing|contacts|picker|billing|pro-store/.test(name))).toEqual([]);
  });
});
