const which = require('which');

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
function findChromium() {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) {
		throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
	}
	return executablePath;
}

module.exports = { findChromium };
