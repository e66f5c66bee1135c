const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');

const { assertCompiledStyles } = require('./assertCompiledStyles');
const { PROJECT_ROOT, runExpo } = require('../../scripts/expoCli');

for (const platform of ['ios', 'android']) {
	describe(`${platform} production bundle`, () => {
		let bundleText;
		let sourcePaths;

		before(() => {
			const outputDirectory = path.join('output', 'production', platform);
			runExpo(
				[
					'export',
					'--platform',
					platform,
					'--no-bytecode',
					'--source-maps',
					'--output-dir',
					outputDirectory,
				],
				PROJECT_ROOT,
			);
			const { fileMetadata } = require(path.join(PROJECT_ROOT, outputDirectory, 'metadata.json'));
			const bundlePath = path.join(PROJECT_ROOT, outputDirectory, fileMetadata[platform].bundle);
			bundleText = fs.readFileSync(bundlePath, 'utf8');
			sourcePaths = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources;
		});

		test('has compiled styles', () => assertCompiledStyles(bundleText));

		test('has the routes and the adapters', () => {
			for (const expectedPath of [
				'/app/paywall.jsx',
				'/services/notifier.js',
				'/services/watchBridge.js',
			]) {
				assert.ok(sourcePaths.includes(expectedPath), `${expectedPath} is not in the bundle`);
			}
		});

		test('has nothing from dev/ or test/', () => {
			assert.deepEqual(
				sourcePaths.filter((sourcePath) => /^\/(dev|test|e2e)\//.test(sourcePath)),
				[],
			);
		});
	});
}
