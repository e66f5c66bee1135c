const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications and expo-widgets add; every notification is
 * local. Mods run in reverse order, so this plugin must be listed before theirs.
 */
module.exports = function withoutPushEntitlement(config) {
	return withEntitlementsPlist(config, (modConfig) => {
		delete modConfig.modResults['aps-environment'];
		return modConfig;
	});
};
