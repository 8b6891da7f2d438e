const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** expo-file-system reads a picked backup, of up to 100 MB, into the Java heap. */
module.exports = function withLargeHeap(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:largeHeap'] = 'true';
    return manifestConfig;
  });
};
