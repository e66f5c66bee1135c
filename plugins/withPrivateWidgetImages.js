const {
	AndroidConfig,
	CodeGenerator,
	withAndroidManifest,
	withMainApplication,
} = require('expo/config-plugins');

const AUTHORITY_SUFFIX = '.rnwidget.imageprovider';

// A grant lasts until a reboot. Android then starts the app to update its widgets, which renews it.
const GRANT_SOURCE = `    val homeIntent = android.content.Intent(android.content.Intent.ACTION_MAIN)
      .addCategory(android.content.Intent.CATEGORY_HOME)
    for (launcher in packageManager.queryIntentActivities(homeIntent, 0)) {
      grantUriPermission(
        launcher.activityInfo.packageName,
        android.net.Uri.parse("content://$packageName${AUTHORITY_SUFFIX}"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or
          android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION,
      )
    }`;

function withPrivateProvider(config) {
	return withAndroidManifest(config, (modConfig) => {
		const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		const provider = {
			$: {
				'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
				'android:authorities': `\${applicationId}${AUTHORITY_SUFFIX}`,
				'android:exported': 'false',
				'android:grantUriPermissions': 'true',
				'tools:node': 'replace',
			},
		};
		const homeIntent = {
			action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
			category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
		};
		application.provider = [...(application.provider ?? []), provider];
		manifest.queries = [...(manifest.queries ?? []), { intent: [homeIntent] }];
		return modConfig;
	});
}

function withLauncherGrant(config) {
	return withMainApplication(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			anchor: /super\.onCreate\(\)/,
			offset: 1,
			tag: 'widget-image-grant',
			newSrc: GRANT_SOURCE,
			comment: '//',
		}).contents;
		return modConfig;
	});
}

/**
 * Lets only launchers read the drawn widgets. react-native-android-widget exports the provider of
 * these images, so any installed app could read the countdown and the last site.
 */
module.exports = function withPrivateWidgetImages(config) {
	return withLauncherGrant(withPrivateProvider(config));
};
