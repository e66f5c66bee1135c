const { IOSConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { before, test } = require('node:test');

const { createPrebuild } = require('./prebuild');
const { expo: appConfig } = require('../../app.json');
const { PROJECT_ROOT } = require('../../scripts/expoCli');

const PHONE_APP = 'Weektide';
const WATCH_APP = 'WeektideWatch';
const COMPLICATIONS = 'WeektideComplications';

let projectDirectory;
let xcodeObjects;

const unquote = (value) => String(value).replace(/^"|"$/g, '');

const findTarget = (name) =>
	Object.values(xcodeObjects.PBXNativeTarget).find((target) => unquote(target.name) === name);

function listEmbeddedProducts(targetName) {
	return findTarget(targetName)
		.buildPhases.flatMap(({ value }) => xcodeObjects.PBXCopyFilesBuildPhase[value]?.files ?? [])
		.map(({ value }) => xcodeObjects.PBXFileReference[xcodeObjects.PBXBuildFile[value].fileRef])
		.map((fileReference) => unquote(fileReference.path));
}

function getBuildSetting(targetName, settingName) {
	const list = xcodeObjects.XCConfigurationList[findTarget(targetName).buildConfigurationList];
	const { value } = list.buildConfigurations.find(({ comment }) => comment === 'Release');
	return unquote(xcodeObjects.XCBuildConfiguration[value].buildSettings[settingName]);
}

before(() => {
	projectDirectory = createPrebuild('ios');
	xcodeObjects = IOSConfig.XcodeUtils.getPbxproj(projectDirectory).hash.project.objects;
});

test('the watch app is embedded in the phone app', () => {
	assert.ok(listEmbeddedProducts(PHONE_APP).includes(`${WATCH_APP}.app`));
});

test('the complications are embedded in the watch app only', () => {
	assert.deepEqual(listEmbeddedProducts(WATCH_APP), [`${COMPLICATIONS}.appex`]);
	assert.ok(!listEmbeddedProducts(PHONE_APP).includes(`${COMPLICATIONS}.appex`));
});

test('each bundle identifier extends that of its container', () => {
	const [phoneId, watchId, complicationsId] = [PHONE_APP, WATCH_APP, COMPLICATIONS].map((name) =>
		getBuildSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER'),
	);
	assert.ok(watchId.startsWith(`${phoneId}.`), watchId);
	assert.ok(complicationsId.startsWith(`${watchId}.`), complicationsId);
});

test('the watch app names the phone app as its companion', () => {
	assert.equal(
		getBuildSetting(WATCH_APP, 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier'),
		appConfig.ios.bundleIdentifier,
	);
});

for (const targetName of [WATCH_APP, COMPLICATIONS]) {
	test(`${targetName} compiles the shared Swift`, () => {
		const groupNames = findTarget(targetName).fileSystemSynchronizedGroups.map(({ value }) =>
			unquote(xcodeObjects.PBXFileSystemSynchronizedRootGroup[value].path),
		);
		assert.ok(groupNames.includes('_shared'), groupNames.join(', '));
	});

	test(`${targetName} is entitled to the app group that the Swift opens`, () => {
		const readText = (...segments) =>
			fs.readFileSync(path.join(projectDirectory, ...segments), 'utf8');
		const [, appGroup] = readText('targets/_shared/WatchLog.swift').match(/appGroup = "(.+)"/);
		const entitlements = readText('ios', getBuildSetting(targetName, 'CODE_SIGN_ENTITLEMENTS'));
		assert.ok(entitlements.includes(`<string>${appGroup}</string>`));
	});
}

test('the local modules are autolinked on iOS', () => {
	const autolinkingPath = require.resolve('expo/bin/autolinking');
	const output = execFileSync(
		process.execPath,
		[autolinkingPath, 'resolve', '--platform', 'apple', '--json'],
		{ cwd: PROJECT_ROOT },
	);
	const { modules } = JSON.parse(output);
	const findModule = (podName) => modules.find(({ pods }) => pods[0]?.podName === podName);
	assert.ok(findModule('StoreKitBilling'));
	assert.deepEqual(findModule('WatchBridge').appDelegateSubscribers, [
		'WatchBridgeAppDelegateSubscriber',
	]);
});
