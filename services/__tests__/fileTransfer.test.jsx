import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileTransfer } from '../fileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'log-2027-01-08.csv', mimeType: 'text/csv', content: 'type\r\n' };
const fileTransfer = createFileTransfer();

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('shareFile shares a file with the given name and content', async () => {
	await fileTransfer.shareFile(CSV_FILE);

	expect([getSharedFile().name, await getSharedFile().text()]).toEqual([
		CSV_FILE.name,
		CSV_FILE.content,
	]);
});

test('a second export on the same day replaces the first', async () => {
	await fileTransfer.shareFile(CSV_FILE);

	await fileTransfer.shareFile({ ...CSV_FILE, content: 'new' });

	expect(await getSharedFile().text()).toBe('new');
});

test('deleteTransferredFiles removes an exported file', async () => {
	await fileTransfer.shareFile(CSV_FILE);

	await fileTransfer.deleteTransferredFiles();

	expect(getSharedFile().exists).toBe(false);
});

test('pickFile returns the picked name, size and text', async () => {
	const copiedFile = new File(Paths.cache, 'copy.json');
	copiedFile.write('{}');
	getDocumentAsync.mockResolvedValue({
		canceled: false,
		assets: [{ uri: copiedFile.uri, name: 'backup.json' }],
	});

	const { name, size, readText } = await fileTransfer.pickFile();

	expect([name, size, await readText()]).toEqual(['backup.json', 2, '{}']);
});

test('pickFile returns null when the user cancels', async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await fileTransfer.pickFile()).toBeNull();
});
