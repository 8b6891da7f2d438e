const licenses = require('../assets/licenses.json');
const { findPackages, getOutputDirectory, listBundleSources } = require('./bundleSources');
const { runExpo } = require('./runExpo');

const TOOLING_SOURCE = /^(dev|test)\/|node_modules\/(react-native-web|react-dom|idb-keyval)\//;

const PHONE_ONLY_SOURCES = [
  /^(App\.js$|src\/(screens|navigation|drawing)\/)/,
  /^src\/components\/(?!ui\/|layout\/)/,
  /^src\/services\/(reports\/|backup|contact)/,
  /^src\/device\/(?!(createCoreDevice|files|haptics|screenReader|wakeLock)\.js$)/,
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

function checkBundle(label, sources, forbiddenSources) {
  if (!sources.includes('src/services/store/Store.js')) {
    throw new Error(`${label}: the source map has no repository-relative paths, so the bundle cannot be checked`);
  }
  const violations = sources.filter((source) => forbiddenSources.some((pattern) => pattern.test(source)));
  if (violations.length > 0) throw new Error(`${label} contains forbidden modules:\n${violations.join('\n')}`);
  const unlistedNames = [...findPackages(sources).keys()].filter(
    (name) => !licenses.packages.some(({ id }) => id === name),
  );
  if (unlistedNames.length > 0) {
    throw new Error(`assets/licenses.json lacks ${unlistedNames.join(', ')}. Run: node scripts/collectLicenses.js`);
  }
  console.log(`${label}: ${sources.length} modules, none of them forbidden`);
}

for (const { name, projectRoot, platforms, forbiddenSources } of TARGETS) {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', '--source-maps', ...platformArgs, '--output-dir', getOutputDirectory(name), projectRoot]);
  for (const platform of platforms) {
    checkBundle(`${name} ${platform} bundle`, listBundleSources(name, platform), forbiddenSources);
  }
}
