const themes = require('../constants/themes.json');

module.exports = {
	displayName: 'Weektide',
	deploymentTarget: '10.0',
	colors: { $accent: themes.morning_water.watchAccent },
	// The watch app and the complications share a file in this group; see _shared/WatchLog.swift.
	entitlements: { 'com.apple.security.application-groups': ['group.app.weektide'] },
};
