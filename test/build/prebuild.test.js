const { AndroidConfig, XML } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');

const { createPrebuild } = require('./prebuild');
const { PROJECT_ROOT } = require('../../scripts/expoCli');

const APP_GROUP = 'group.app.weektide';

describe('iOS prebuild', () => {
	let iosDirectory;
	const readFile = (filePath) => fs.readFileSync(path.join(iosDirectory, filePath), 'utf8');
	const listPlistKeys = (filePath) =>
		[...readFile(filePath).matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);

	before(() => {
		iosDirectory = path.join(createPrebuild('ios'), 'ios');
	});

	test('embeds the widget extension', () => {
		assert.match(
			readFile('Weektide.xcodeproj/project.pbxproj'),
			/ExpoWidgetsTarget\.appex in Embed Foundation Extensions \*\/,/,
		);
	});

	test('the extension has the small and medium widget', () => {
		assert.match(readFile('ExpoWidgetsTarget/index.swift'), /Countdown\(\)/);
		assert.match(
			readFile('ExpoWidgetsTarget/Countdown.swift'),
			/supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
		);
	});

	test('supports the Live Activity', () => {
		assert.match(readFile('ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity\(\)/);
		assert.match(readFile('Weektide/Info.plist'), /NSSupportsLiveActivities<\/key>\s*<true\/>/);
	});

	test('the app and the extension share the app group', () => {
		for (const filePath of [
			'Weektide/Weektide.entitlements',
			'Weektide/Info.plist',
			'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
			'ExpoWidgetsTarget/Info.plist',
		]) {
			assert.ok(readFile(filePath).includes(`<string>${APP_GROUP}</string>`), filePath);
		}
	});

	test('is entitled to HealthKit and the app group, and not to push', () => {
		assert.deepEqual(listPlistKeys('Weektide/Weektide.entitlements').sort(), [
			'com.apple.developer.healthkit',
			'com.apple.security.application-groups',
		]);
	});

	for (const key of ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription']) {
		test(`${key} names the three kinds`, () => {
			const pattern = new RegExp(`${key}</key>\\s*<string>[^<]*weight, protein and water`);
			assert.match(readFile('Weektide/Info.plist'), pattern);
		});
	}
});

describe('Android prebuild', () => {
	let androidDirectory;
	let manifest;
	let releaseManifest;
	const readFile = (filePath) => fs.readFileSync(path.join(androidDirectory, filePath), 'utf8');
	const readManifest = async (sourceSet) =>
		(await XML.parseXMLAsync(readFile(`app/src/${sourceSet}/AndroidManifest.xml`))).manifest;
	const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });

	function listPermissions({ isRemoved }) {
		return [...manifest['uses-permission'], ...releaseManifest['uses-permission']]
			.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
			.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
	}

	function listReleasePermissions() {
		const removedNames = listPermissions({ isRemoved: true });
		return listPermissions({ isRemoved: false })
			.filter((name) => !removedNames.includes(name))
			.sort();
	}

	const isHealthPermission = (name) => name.startsWith('health.');

	before(async () => {
		androidDirectory = path.join(createPrebuild('android'), 'android');
		manifest = await readManifest('main');
		releaseManifest = await readManifest('release');
	});

	test('declares exactly the six health permissions', () => {
		assert.deepEqual(listReleasePermissions().filter(isHealthPermission), [
			'health.READ_HYDRATION',
			'health.READ_NUTRITION',
			'health.READ_WEIGHT',
			'health.WRITE_HYDRATION',
			'health.WRITE_NUTRITION',
			'health.WRITE_WEIGHT',
		]);
	});

	test('a release declares no unused permission', () => {
		assert.deepEqual(
			listReleasePermissions().filter((name) => !isHealthPermission(name)),
			['SCHEDULE_EXACT_ALARM', 'VIBRATE'],
		);
	});

	test('removes the storage, push and badge permissions that libraries merge in', () => {
		for (const name of [
			'READ_EXTERNAL_STORAGE',
			'WRITE_EXTERNAL_STORAGE',
			'READ_APP_BADGE',
			'com.google.android.c2dm.permission.RECEIVE',
		]) {
			assert.ok(listPermissions({ isRemoved: true }).includes(name), name);
		}
	});

	test('turns cloud backup off', () => {
		assert.equal(getApplication().$['android:allowBackup'], 'false');
	});

	test('raises the AsyncStorage limit', () => {
		assert.match(readFile('gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
	});

	test('has the minimum SDK of Health Connect', () => {
		assert.match(readFile('gradle.properties'), /^android\.minSdkVersion=26$/m);
	});

	test('opens the privacy policy for Health Connect', () => {
		const source = readFile('app/src/main/java/app/weektide/MainActivity.kt');
		assert.match(source, /intent = redirectHealthRationale\(intent\)[^}]*super\.onCreate/);
		assert.ok(source.includes('Uri.parse("weektide:///legal/privacy")'));
	});

	for (const name of ['CountdownSmall', 'CountdownMedium']) {
		test(`updates the ${name} widget every 30 minutes`, () => {
			const receiverNames = getApplication().receiver.map(({ $ }) => $['android:name']);
			assert.ok(receiverNames.includes(`.widget.${name}`));
			assert.match(
				readFile(`app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
				/updatePeriodMillis="1800000"/,
			);
		});
	}

	test('lets only launchers read the widget images', () => {
		const provider = getApplication().provider.find(({ $ }) =>
			$['android:name'].endsWith('RNWidgetImageProvider'),
		);
		assert.equal(provider.$['android:exported'], 'false');
		assert.match(
			readFile('app/src/main/java/app/weektide/MainApplication.kt'),
			/CATEGORY_HOME[^}]*grantUriPermission/,
		);
	});

	test('bundles the widget fonts', () => {
		assert.deepEqual(fs.readdirSync(path.join(androidDirectory, 'app/src/main/assets/fonts')), [
			'Figtree_400Regular.ttf',
			'Figtree_600SemiBold.ttf',
		]);
	});

	test('does not link expo-widgets, whose classes collide with the Android widget library', () => {
		const output = execFileSync(
			process.execPath,
			[require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'],
			{ cwd: PROJECT_ROOT },
		);
		const packageNames = JSON.parse(output).modules.map(({ packageName }) => packageName);
		assert.ok(packageNames.includes('react-native-health-connect'));
		assert.ok(!packageNames.includes('expo-widgets'));
	});
});
