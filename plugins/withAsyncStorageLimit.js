const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's 6 MB limit on Android, which a few years of entries exceed. */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
	return withGradleProperties(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			modConfig.modResults,
			'AsyncStorage_db_size_in_MB',
			String(megabytes),
		);
		return modConfig;
	});
};
