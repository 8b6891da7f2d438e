const fs = require('node:fs');
const path = require('node:path');
const { REPOSITORY_ROOT, runExpo } = require('./runExpo');

const TOOLING_SOURCE = /^(dev|test)\/|node_modules\/(react-native-web|react-dom|idb-keyval)\//;

const PHONE_ONLY_SOURCES = [
  /^(App\.js$|src\/(screens|navigation|drawing)\/)/,
  /^src\/components\/(?!ui\/|layout\/)/,
  /^src\/services\/(reports\/|backup|contact)/,
  /^src\/device\/(?!(createCoreDevice|files|haptics|wakeLock)\.js$)/,
  /node_modules\/expo-(print|sharing|contacts|image-picker|image-manipulator|document-picker)\//,
  /node_modules\/(@react-native-picker\/picker|@react-native-community\/datetimepicker)\//,
  /node_modules\/react-native-(svg|reanimated|gesture-handler)\//,
];

const TARGETS = [
  { name: 'phone', projectRoot: '.', platforms: ['ios', 'android'], forbiddenSources: [TOOLING_SOURCE] },
  {
    name: 'watch',
    projectRoot: 'watch',
    platforms: ['android'],
    forbiddenSources: [TOOLING_SOURCE, ...PHONE_ONLY_SOURCES],
  },
];

/** Lists the repository-relative paths of the modules in a bundle, from its source map. */
function listBundleSources(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources)
    .map((source) => source.replace(REPOSITORY_ROOT, '').replace(/^(\/|\.\.\/)+/, ''));
}

function checkBundle(label, sources, forbiddenSources) {
  if (!sources.includes('src/services/store/Store.js')) {
    throw new Error(`${label}: the source map has no repository-relative paths, so the bundle cannot be checked`);
  }
  const violations = sources.filter((source) => forbiddenSources.some((pattern) => pattern.test(source)));
  if (violations.length > 0) throw new Error(`${label} contains forbidden modules:\n${violations.join('\n')}`);
  console.log(`${label}: ${sources.length} modules, none of them forbidden`);
}

for (const { name, projectRoot, platforms, forbiddenSources } of TARGETS) {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'dist/native', name);
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', '--source-maps', ...platformArgs, '--output-dir', outputDirectory, projectRoot]);
  for (const platform of platforms) {
    checkBundle(`${name} ${platform} bundle`, listBundleSources(outputDirectory, platform), forbiddenSources);
  }
}
