const { execFileSync } = require('node:child_process');
const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Runs the Expo CLI offline with `args`. `options` are passed to execFileSync. */
function runExpo(args, options = {}) {
  return execFileSync(process.execPath, ['--env-file=dev/expo.env', 'node_modules/expo/bin/cli', ...args], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
    ...options,
  });
}

module.exports = { REPOSITORY_ROOT, runExpo };
