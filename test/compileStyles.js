// Jest's global setup: compiles the app's classes as Metro does for a phone.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

module.exports = function compileStyles() {
	process.env.COMPILED_NATIVE_CSS = execFileSync(
		process.execPath,
		[require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
		{
			cwd: path.join(__dirname, '..'),
			env: { ...process.env, NATIVEWIND_OS: 'ios' },
			stdio: ['ignore', 'pipe', 'ignore'],
		},
	).toString();
};
