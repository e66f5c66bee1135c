const themes = require('../../constants/themes.json');
const sharedTargetConfig = require('../sharedTargetConfig');

// The watch is always dark, so it takes the entry colours of the dark theme.
const { protein, water, sideEffect } = themes.night_dose;

module.exports = {
	...sharedTargetConfig,
	type: 'watch',
	name: 'WeektideWatch',
	bundleIdentifier: '.watchkitapp',
	icon: '../../assets/images/icon.png',
	colors: { ...sharedTargetConfig.colors, protein, water, sideEffect },
	frameworks: ['SwiftUI', 'UserNotifications', 'WatchConnectivity', 'WidgetKit'],
};
