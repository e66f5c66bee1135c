import { readFileSync } from 'node:fs';

import { createPickedFile } from '@/test/fileTransfer.fake';

import { MAX_BACKUP_BYTES, parseBackupFile, summarizeBackup } from '../backupParser';
import { formatCsv } from '../csv';

const BACKUP = JSON.parse(
	readFileSync(require.resolve('../../test/fixtures/backup-v1.json'), 'utf8'),
);
const BACKUP_TEXT = JSON.stringify(BACKUP);

const parseText = (text) => parseBackupFile(createPickedFile(text));

test('a version 1 backup opens whole', async () => {
	expect(await parseText(BACKUP_TEXT)).toEqual(BACKUP);
});

test('a backup re-saved with a byte order mark, CRLF and indentation gives the same result', async () => {
	const resavedText = `\uFEFF${JSON.stringify(BACKUP, null, 4).replaceAll('\n', '\r\n')}\r\n`;

	expect(await parseText(resavedText)).toEqual(BACKUP);
});

test.each([
	['csv', formatCsv(BACKUP.entries, 'kg')],
	['truncated', BACKUP_TEXT.slice(0, -20)],
	['empty', ''],
	['notBackup', '{"version":1,"entries":[]}'],
	['notBackup', 'null'],
	['notBackup', 'PK\u0003\u0004'],
	['newerVersion', JSON.stringify({ ...BACKUP, version: 2 })],
])('a file is refused with the reason %s', async (reason, text) => {
	await expect(parseText(text)).rejects.toMatchObject({ reason });
});

test('a file over 50 MB is refused without being read', async () => {
	const file = { name: 'video.mov', size: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

	await expect(parseBackupFile(file)).rejects.toMatchObject({ reason: 'tooLarge' });
	expect(file.readText).not.toHaveBeenCalled();
});

test('an invalid entry is refused with its path', async () => {
	const entries = [BACKUP.entries[1], { ...BACKUP.entries[0], site: 'elbow' }];

	await expect(parseText(JSON.stringify({ ...BACKUP, entries }))).rejects.toMatchObject({
		reason: 'invalidData',
		fieldPath: 'entries.1.site',
	});
});

test('an entitlement or health link added to the file is dropped', async () => {
	const editedBackup = {
		...BACKUP,
		entitlement: { isPro: true },
		settings: { ...BACKUP.settings, healthLinked: true },
	};

	expect(await parseText(JSON.stringify(editedBackup))).toEqual(BACKUP);
});

test('the summary counts and dates only entries that are not deleted', () => {
	expect(summarizeBackup(BACKUP)).toEqual({
		entryCount: 6,
		firstDate: '2026-12-28',
		lastDate: '2027-01-06',
	});
});
