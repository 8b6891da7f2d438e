const fs = require('node:fs');
const path = require('node:path');
const { REPOSITORY_ROOT } = require('./runExpo');

const getOutputDirectory = (targetName) => path.join(REPOSITORY_ROOT, 'dist/native', targetName);

/** Lists the repository-relative paths of the modules in an exported bundle, from its source map. */
function listBundleSources(targetName, platform) {
  const bundleDirectory = path.join(getOutputDirectory(targetName), '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources)
    .map((source) => source.replace(REPOSITORY_ROOT, '').replace(/^(\/|\.\.\/)+/, ''));
}

/** Maps the name of each package among `sources` to its directory. */
function findPackages(sources) {
  const matches = sources.map((source) => source.match(/^(?:.*\/)?node_modules\/((?:@[^/]+\/)?[^/]+)/)).filter(Boolean);
  return new Map(matches.map(([directory, name]) => [name, path.join(REPOSITORY_ROOT, directory)]));
}

module.exports = { findPackages, getOutputDirectory, listBundleSources };
