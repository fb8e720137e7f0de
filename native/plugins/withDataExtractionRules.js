const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android 12 and later ignore `allowBackup` for device-to-device migration. The referenced rules,
 * in native/modules/privacy, exclude every file from it.
 */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/latchbook_data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return manifestConfig;
  });
};
