const { withAndroidManifest } = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** The CAMERA permission implies these features, and Google Play would hide the app from tablets without them. */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      ({ $ }) => !CAMERA_FEATURES.includes($['android:name']),
    );
    const cameraFeatures = CAMERA_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    manifest['uses-feature'] = [...otherFeatures, ...cameraFeatures];
    return manifestConfig;
  });
};
