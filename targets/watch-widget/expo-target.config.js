const sharedTargetConfig = require('../sharedTargetConfig');

// This directory's name must sort after `watch`, or the target is embedded in the phone app.
module.exports = {
	...sharedTargetConfig,
	type: 'watch-widget',
	name: 'WeektideComplications',
	bundleIdentifier: '.watchkitapp.complications',
};
