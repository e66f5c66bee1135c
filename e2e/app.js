import { test as baseTest, expect } from '@playwright/test';

import { createSeededStore } from '@/test/seedStorage';

export const FRIDAY_MORNING = '2027-01-08T09:30:00Z';

/** A test that fails on any console error, uncaught exception or request to another origin. */
export const test = baseTest.extend({
	isErrorExpected: [false, { option: true }],
	async page({ page, baseURL, isErrorExpected }, runTest) {
		const problems = [];
		page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
		page.on('pageerror', (error) => problems.push(error.stack));
		page.on('request', (request) => {
			if (new URL(request.url()).origin !== baseURL && !request.url().startsWith('data:')) {
				problems.push(`Request to ${request.url()}`);
			}
		});
		await runTest(page);
		expect(isErrorExpected ? [] : problems).toEqual([]);
	},
});

// Runs in the page. The names are idb-keyval's defaults.
function writeToIndexedDb(storedPairs) {
	return new Promise((resolve, reject) => {
		const request = indexedDB.open('keyval-store');
		request.onupgradeneeded = () => request.result.createObjectStore('keyval');
		request.onerror = () => reject(request.error);
		request.onsuccess = () => {
			const transaction = request.result.transaction('keyval', 'readwrite');
			storedPairs.forEach(([key, text]) => transaction.objectStore('keyval').put(text, key));
			transaction.oncomplete = resolve;
		};
	});
}

/** Stores `seed` (see createSeededStore) in the page's origin without starting the app. */
export async function seedPage(page, seed) {
	const { values } = await createSeededStore(seed);
	await page.route('/seed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
	await page.goto('/seed');
	await page.evaluate(writeToIndexedDb, [...values]);
}

/** Opens `path` at the time `now`. Without `seed` the app starts as a fresh install. */
export async function openApp(page, { seed, path = '/', now = FRIDAY_MORNING } = {}) {
	if (seed) {
		await seedPage(page, seed);
	}
	await page.clock.install({ time: new Date(now) });
	await page.goto(path);
}

const findByRole = (page, role, name) =>
	page.getByRole(role, { name, exact: typeof name === 'string' }).last();

export const pressButton = (page, name) => findByRole(page, 'button', name).click();
export const selectRadio = (page, name) => findByRole(page, 'radio', name).click();
export const openTab = (page, name) => findByRole(page, 'tab', name).click();

export const findText = (page, text) =>
	page
		.getByText(text, { exact: typeof text === 'string' })
		.filter({ visible: true })
		.first();

export const expectText = (page, text) => expect(findText(page, text)).toBeVisible();

export async function swipeRow(page, name) {
	const row = page.getByRole('button', { name }).first();
	await row.hover();
	const { x, y, width, height } = await row.boundingBox();
	await page.mouse.move(x + width - 20, y + height / 2);
	await page.mouse.down();
	await page.mouse.move(x + width - 200, y + height / 2, { steps: 12 });
	await page.mouse.up();
}

export async function chooseFile(page, name, content) {
	const chooserPromise = page.waitForEvent('filechooser');
	await pressButton(page, /^Choose (a|another) file$/);
	await (
		await chooserPromise
	).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function openDeveloperPanel(page, panelName) {
	await pressButton(page, 'Developer menu');
	await selectRadio(page, panelName);
}

/**
 * Makes each later IndexedDB `method` ('get' or 'put') throw for keys that start with `keyPrefix`, or
 * with `shouldHang` never finish.
 */
export function breakStorage(page, { method, keyPrefix, shouldHang = false }) {
	return page.evaluate(
		(fault) => {
			const originalMethod = IDBObjectStore.prototype[fault.method];
			IDBObjectStore.prototype[fault.method] = function callUnlessBroken(...callArguments) {
				if (!callArguments.at(-1).startsWith(fault.keyPrefix)) {
					return originalMethod.apply(this, callArguments);
				}
				if (fault.shouldHang) {
					return {};
				}
				throw new Error(`IDBObjectStore.${fault.method} is disabled by the test`);
			};
		},
		{ method, keyPrefix, shouldHang },
	);
}
