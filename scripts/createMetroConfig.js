const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro configuration shared by the phone, watch and preview roots. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  // inlineRequires defers heavy modules (zod, reanimated) from start-up to first use.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
