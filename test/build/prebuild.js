const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { PROJECT_ROOT, runExpo } = require('../../scripts/expoCli');

const EXCLUDED_NAMES = ['.git', '.expo', 'node_modules', 'output', 'dev', 'ios', 'android'];

/**
 * Runs a clean `expo prebuild` for `platform` in a temporary copy of the project, because prebuild
 * writes into its project. Returns the copy's path; it is removed when the process exits.
 */
function createPrebuild(platform) {
	const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'weektide-prebuild-'));
	process.on('exit', () => fs.rmSync(projectDirectory, { recursive: true, force: true }));
	fs.cpSync(PROJECT_ROOT, projectDirectory, {
		recursive: true,
		filter: (source) => !EXCLUDED_NAMES.includes(path.relative(PROJECT_ROOT, source)),
	});
	fs.symlinkSync(
		path.join(PROJECT_ROOT, 'node_modules'),
		path.join(projectDirectory, 'node_modules'),
	);
	runExpo(['prebuild', '--clean', '--no-install', '--platform', platform], projectDirectory);
	return projectDirectory;
}

module.exports = { createPrebuild };
