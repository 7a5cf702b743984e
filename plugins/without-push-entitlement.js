const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds `aps-environment`, which makes signing require the Push
 * capability. Local notifications do not need it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
