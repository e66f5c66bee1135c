const assert = require('node:assert/strict');

/** Asserts that `bundleText` injects NativeWind's compiled classes; without them a phone has no styles. */
function assertCompiledStyles(bundleText) {
	assert.ok(/injectData\)?\(\{/.test(bundleText), 'The bundle has no injectData call with data');
	assert.ok(
		/"bg-primary-muted": ?\{/.test(bundleText),
		'The bundle has no rule for "bg-primary-muted"',
	);
}

module.exports = { assertCompiledStyles };
