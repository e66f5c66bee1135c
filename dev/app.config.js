const { expo } = require('../app.json');

// Native plugins are left out: this entry runs in Expo Go and in a browser.
module.exports = {
	name: expo.name,
	slug: expo.slug,
	scheme: expo.scheme,
	version: expo.version,
	orientation: expo.orientation,
	userInterfaceStyle: expo.userInterfaceStyle,
	icon: `.${expo.icon}`,
	web: { ...expo.web, favicon: `.${expo.icon}` },
};
