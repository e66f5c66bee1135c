const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const buildMethods = (url) => `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(redirectHealthRationale(intent))
  }

  private fun redirectHealthRationale(intent: android.content.Intent): android.content.Intent {
    val rationaleActions = setOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE",
    )
    if (intent.action !in rationaleActions) {
      return intent
    }
    return android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse("${url}"))
  }
`;

function insertAfter(source, anchor, tag, newSrc) {
	const options = { src: source, anchor, offset: 1, tag, newSrc, comment: '//' };
	return CodeGenerator.mergeContents(options).contents;
}

/**
 * Opens the deep link `url` for the privacy policy link of Health Connect's permission screens.
 * react-native-health-connect sends that intent to MainActivity, where it would open Today.
 */
module.exports = function withHealthPrivacyLink(config, { url }) {
	return withMainActivity(config, (modConfig) => {
		const sourceWithMethods = insertAfter(
			modConfig.modResults.contents,
			/class MainActivity/,
			'health-privacy-methods',
			buildMethods(url),
		);
		modConfig.modResults.contents = insertAfter(
			sourceWithMethods,
			/override fun onCreate\(/,
			'health-privacy-launch',
			'    intent = redirectHealthRationale(intent)',
		);
		return modConfig;
	});
};
