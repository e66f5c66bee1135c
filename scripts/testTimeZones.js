// Runs the date-dependent rules in zones east and west of UTC and in both hemispheres.
const { execFileSync } = require('node:child_process');

const TIME_ZONES = ['UTC', 'Europe/Stockholm', 'America/Los_Angeles', 'Australia/Sydney'];
const JEST_ARGUMENTS = ['--selectProjects', 'node', '--testPathPattern', '(lib|schemas)/__tests__'];

for (const timeZone of TIME_ZONES) {
	console.log(`TZ=${timeZone}`);
	execFileSync(process.execPath, [require.resolve('jest/bin/jest'), ...JEST_ARGUMENTS], {
		env: { ...process.env, TZ: timeZone },
		stdio: 'inherit',
	});
}
