const { AndroidConfig, withAndroidManifest, withAndroidStyles, withPlugins } = require('expo/config-plugins');

const WATCH_FEATURE = 'android.hardware.type.watch';
const STANDALONE_META_DATA = 'com.google.android.wearable.standalone';

function withWatchManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(({ $ }) => $['android:name'] !== WATCH_FEATURE);
    manifest['uses-feature'] = [...otherFeatures, { $: { 'android:name': WATCH_FEATURE } }];

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, STANDALONE_META_DATA, 'true');
    return modConfig;
  });
}

// React Native needs an AppCompat theme, which does not inherit this attribute from the Wear OS system theme.
function withSwipeToDismiss(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:windowSwipeToDismiss',
      value: 'true',
    });
    return modConfig;
  });
}

/** Declares the Android app as a standalone Wear OS app. */
module.exports = (config) => withPlugins(config, [withWatchManifest, withSwipeToDismiss]);
