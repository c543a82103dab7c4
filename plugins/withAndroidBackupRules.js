const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const RULE_DIRECTORY = path.join(__dirname, 'android-backup-rules');

/** Keeps the app's data out of Android's cloud backup, and allows it in a phone-to-phone transfer. */
module.exports = function withAndroidBackupRules(config) {
  const configWithAttributes = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return manifestConfig;
  });
  return withDangerousMod(configWithAttributes, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.cp(RULE_DIRECTORY, outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};
