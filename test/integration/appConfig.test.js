import fs from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { REPOSITORY_ROOT, runExpo } from '../../scripts/runExpo';

let config;
let manifest;
let infoPlist;

beforeAll(() => {
  config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe', encoding: 'utf8' }));
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

/** Gradle merges these into the app's manifest, so the introspected config does not show them. */
function listLibraryPermissions() {
  return Object.keys(packageJson.dependencies)
    .map((name) => path.join(REPOSITORY_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

test('Android requests only the permissions that the app uses', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
  const requestedNames = new Set([...listLibraryPermissions(), ...declared.map(({ name }) => name)]);
  for (const { name } of declared.filter(({ isRemoved }) => isRemoved)) requestedNames.delete(name);

  // A development build loads its bundle through INTERNET. The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
  const expectedNames = ['CAMERA', 'INTERNET', 'READ_CONTACTS', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];
  expect([...requestedNames].sort()).toEqual(expectedNames.map((name) => `android.permission.${name}`));
});

test('Android does not require a camera', () => {
  expect(manifest['uses-feature']).toContainEqual({
    $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
  });
});

test('Android excludes the records from system backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has a prompt of the app’s own for the camera, contacts and photos, and no other', () => {
  const prompts = Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')));
  expect(prompts).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Creasebook uses the camera when/),
    NSContactsUsageDescription: expect.stringMatching(/^Creasebook copies the contact you choose/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Creasebook uses the photo you choose/),
  });
});

test('the app’s version equals the package’s', () => {
  expect(config.version).toBe(packageJson.version);
});
