const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the entitlement for remote notifications, which expo-notifications always adds.
 * Modifications run in reverse order, so app.json lists this plugin before that one.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
