const { withEntitlementsPlist } = require('expo/config-plugins');
const tsx = require('tsx/cjs/api');

const { readConfig } = tsx.require('./src/services/config.ts', module.filename);

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

module.exports = ({ config }) => {
  // Every Expo command evaluates this file, so a malformed value stops the build here.
  readConfig();
  return withEntitlementsPlist(config, removePushEntitlement);
};
