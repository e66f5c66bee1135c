const assert = require('node:assert/strict');
const { spawn } = require('node:child_process');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');

const { assertCompiledStyles } = require('./assertCompiledStyles');
const { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_ROOT } = require('../../scripts/expoCli');

const PORT = 8097;
const TIMEOUT_MILLISECONDS = 900_000;

const MODULES_ABSENT_FROM_EXPO_GO = [
	'node_modules/expo-widgets/',
	'node_modules/react-native-android-widget/',
	'node_modules/@kingstinct/react-native-healthkit/',
	'node_modules/react-native-health-connect/',
	'node_modules/react-native-nitro-modules/',
	'../modules/',
];

let server;

function startServer() {
	server = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', PORT], {
		cwd: path.join(PROJECT_ROOT, 'dev'),
		env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1' },
		stdio: ['ignore', 'pipe', 'inherit'],
		// Its own process group, so that NativeWind's watcher process stops with it.
		detached: true,
	});
	return new Promise((resolve, reject) => {
		server.stdout.on('data', (chunk) => String(chunk).includes('Waiting on') && resolve());
		server.on('exit', (code) => reject(new Error(`expo start exited with code ${code}`)));
	});
}

/** Requests the bundle as Expo Go does: the manifest first, then its launch asset. */
async function fetchBundle(platform) {
	const headers = { 'expo-platform': platform, accept: 'application/json' };
	const manifest = await (await fetch(`http://127.0.0.1:${PORT}`, { headers })).json();
	const bundleUrl = new URL(manifest.launchAsset.url);
	bundleUrl.searchParams.delete('transform.bytecode');
	// A multipart response reports progress, so a cold build does not reach fetch's header timeout.
	const response = await fetch(bundleUrl, { headers: { accept: 'multipart/mixed' } });
	return response.text();
}

before(startServer, { timeout: TIMEOUT_MILLISECONDS });
after(() => process.kill(-server.pid));

for (const platform of ['ios', 'android']) {
	describe(`${platform} development bundle`, () => {
		let bundleText;
		let modulePaths;

		before(
			async () => {
				bundleText = await fetchBundle(platform);
				modulePaths = [...bundleText.matchAll(/^\},\d+,.*,"([^"]+)"\);$/gm)].map(
					([, modulePath]) => modulePath,
				);
			},
			{ timeout: TIMEOUT_MILLISECONDS },
		);

		test('has compiled styles', () => assertCompiledStyles(bundleText));

		test('has the routes, the fakes and the developer menu', () => {
			for (const expectedPath of [
				'../app/paywall.jsx',
				'billing.fake.js',
				'menu/DeveloperMenu.jsx',
			]) {
				assert.ok(modulePaths.includes(expectedPath), `${expectedPath} is not in the bundle`);
			}
		});

		test('has no native module that Expo Go lacks', () => {
			const isAbsent = (modulePath) =>
				MODULES_ABSENT_FROM_EXPO_GO.some((name) => modulePath.includes(name));
			assert.deepEqual(modulePaths.filter(isAbsent), []);
		});
	});
}
