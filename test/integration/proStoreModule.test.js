import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../../scripts/runExpo';

const PLATFORMS = [
  {
    platformName: 'apple',
    modulePath: 'modules/pro-store/ios/ProStoreModule.swift',
    clientPath: 'src/device/proStore/createAppStoreClient.js',
  },
  {
    platformName: 'android',
    modulePath: 'modules/pro-store/android/src/main/java/app/creasebook/prostore/ProStoreModule.kt',
    clientPath: 'src/device/proStore/createPlayStoreClient.js',
  },
];

function findNames(filePath, pattern) {
  const source = fs.readFileSync(path.join(REPOSITORY_ROOT, filePath), 'utf8');
  return new Set([...source.matchAll(pattern)].map(([, name]) => name));
}

describe.each(PLATFORMS)('the $platformName module', ({ platformName, modulePath, clientPath }) => {
  test('is linked into the phone app', () => {
    const args = ['node_modules/expo/bin/autolinking', 'resolve', '--platform', platformName, '--json'];
    const { modules } = JSON.parse(execFileSync(process.execPath, args, { cwd: REPOSITORY_ROOT, encoding: 'utf8' }));
    expect(modules.map(({ packageName }) => packageName)).toContain('pro-store');
  });

  test('defines exactly the functions that its client calls', () => {
    const definedNames = findNames(modulePath, /AsyncFunction\("(\w+)"\)/g);
    expect(definedNames.size).toBeGreaterThan(0);
    expect(findNames(clientPath, /bridge\.(?!addListener)(\w+)\(/g)).toEqual(definedNames);
  });
});
