// Exports the development entry for the browser tests.
const path = require('node:path');

const { PROJECT_ROOT, runExpo } = require('./expoCli');

runExpo(
	['export', '--platform', 'web', '--output-dir', 'dist'],
	path.join(PROJECT_ROOT, 'dev'),
	'inherit',
);
