const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const RESOURCE_NAME = 'data_extraction_rules';

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(
        require.resolve(`./${RESOURCE_NAME}.xml`),
        path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
}

/** Sets no `android:fullBackupContent`, which only Android 11 and older read. */
function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/** Selects the files that Android's cloud backup and phone-to-phone transfer copy. */
module.exports = function withAndroidBackupRules(config) {
  return withRulesAttribute(withRulesResource(config));
};
