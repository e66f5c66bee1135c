import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import {
	chooseFile,
	expectText,
	openApp,
	openTab,
	pressButton,
	selectRadio,
	swipeRow,
	test,
} from './app';
import { WEEKLY_SEED } from './states/seeds';

const PROTEIN_ROW_NAME = /^60 g, Protein/;

async function downloadFile(page, buttonName) {
	const downloadPromise = page.waitForEvent('download');
	await pressButton(page, buttonName);
	const download = await downloadPromise;
	return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test.beforeEach(({ page }) => openApp(page, { seed: WEEKLY_SEED, path: '/history' }));

test('swiping a row and pressing Edit changes its amount', async ({ page }) => {
	await swipeRow(page, PROTEIN_ROW_NAME);
	await pressButton(page, 'Edit');

	await page.getByLabel('Amount in g').fill('45');
	await pressButton(page, 'Save');

	await expectText(page, '45 g protein · 1,250 ml water');
});

test('swiping a row and pressing Delete removes it, and Undo restores it', async ({ page }) => {
	const row = page.getByRole('button', { name: PROTEIN_ROW_NAME });
	await swipeRow(page, PROTEIN_ROW_NAME);

	await pressButton(page, 'Delete');
	await expect(row).toHaveCount(0);
	await pressButton(page, 'Undo');

	await expect(row).toBeVisible();
});

test('swiping a second row closes the first', async ({ page }) => {
	await swipeRow(page, PROTEIN_ROW_NAME);

	await swipeRow(page, /^1,000 ml, Water/);

	await expect(page.getByRole('button', { name: 'Delete', exact: true })).toHaveCount(1);
});

test('Export CSV downloads every entry', async ({ page }) => {
	const { name, content } = await downloadFile(page, 'Export CSV');

	expect(name).toBe('log-2027-01-08.csv');
	expect(parse(content, { bom: true, columns: true })).toHaveLength(WEEKLY_SEED.entries.length);
});

test('a chosen theme colours the app and survives a reload', async ({ page }) => {
	await openTab(page, 'Settings');

	await selectRadio(page, 'Night Dose');
	await expect(page.getByRole('radio', { name: 'Night Dose' })).toBeChecked();
	await page.reload();

	await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(24, 28, 50)');
});

test('a backup restores the same CSV after Delete all data', async ({ page }) => {
	const expectedCsv = await downloadFile(page, 'Export CSV');
	await openTab(page, 'Settings');
	const backup = await downloadFile(page, /^Save a backup/);
	await pressButton(page, 'Delete all data');
	await page.getByLabel('Type DELETE to confirm').fill('delete');
	await pressButton(page, 'Delete all data');

	await pressButton(page, 'I understand and accept');
	await pressButton(page, 'Restore from a backup');
	await chooseFile(page, backup.name, backup.content);
	await pressButton(page, 'Restore');
	await openTab(page, 'History');

	expect(await downloadFile(page, 'Export CSV')).toEqual(expectedCsv);
});
