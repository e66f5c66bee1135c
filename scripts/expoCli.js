const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

const EXPO_ENVIRONMENT = {
	...process.env,
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI with `cliArguments` in `workingDirectory`, without network access. */
function runExpo(cliArguments, workingDirectory, stdio = 'pipe') {
	execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
		cwd: workingDirectory,
		env: EXPO_ENVIRONMENT,
		stdio,
	});
}

module.exports = { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_ROOT, runExpo };
