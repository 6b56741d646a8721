const {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

/** AsyncStorage's default of 6 MB on Android would cap the number of palettes. */
const STORAGE_LIMIT_MB = 256;

function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

/** expo-notifications adds the push entitlement, but the app sends only local notifications. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** A config plugin. It is first in app.json because Expo applies plugins' changes last to first. */
module.exports = (config) => withStorageLimit(withoutPushEntitlement(config));
