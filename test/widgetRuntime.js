import { transformFileSync } from '@babel/core';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { EXPO_ENVIRONMENT, PROJECT_ROOT } from '@/scripts/expoCli';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));
const BUNDLE_PATH = path.join(PACKAGE_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');

/** Returns the widget extension's JavaScript runtime, built by the script that Xcode runs. */
function readRuntimeBundle() {
	if (!fs.existsSync(BUNDLE_PATH)) {
		const scriptPath = path.join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs');
		execFileSync(process.execPath, [scriptPath, PROJECT_ROOT], {
			env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
		});
	}
	return fs.readFileSync(BUNDLE_PATH, 'utf8');
}

/** Returns the string that the app's own Babel configuration makes of a 'widget' function. */
function serializeLayout(layoutPath, isDev) {
	const { code } = transformFileSync(path.join(PROJECT_ROOT, layoutPath), {
		cwd: PROJECT_ROOT,
		envName: isDev ? 'development' : 'production',
		caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
	});
	const exports = {};
	vm.runInNewContext(code, { exports, require: () => () => ({}) });
	return exports.default;
}

/** Returns `render(props, environment)`, which evaluates the layout as the extension does. */
export function loadLayout(layoutPath, { isDev = false } = {}) {
	const runtime = vm.createContext({});
	vm.runInContext(readRuntimeBundle(), runtime);
	runtime.__expoWidgetLayout = vm.runInContext(`(${serializeLayout(layoutPath, isDev)})`, runtime);
	return runtime.__expoWidgetRender;
}

/** Returns `node` and its descendants, depth first. */
export function listNodes(node) {
	const children = [node.props.children ?? node.children ?? []].flat();
	return [node, ...children.filter(Boolean).flatMap(listNodes)];
}

export const listTexts = (node) => listNodes(node).flatMap(({ props }) => props.text ?? []);
