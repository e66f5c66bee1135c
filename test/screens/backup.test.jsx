import { screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '../builders';
import { createPickedFile } from '../fileTransfer.fake';
import backupFixture from '../fixtures/backup-v1.json';
import { pressButton, renderApp } from '../renderApp';

const renderSettings = (options) => renderApp({ url: '/settings', ...options });

async function chooseFile(app, content) {
	app.fileTransfer.pickedFile = createPickedFile(content);
	await pressButton('Choose a file');
}

describe('backup', () => {
	const backupText = JSON.stringify(backupFixture);

	test('saving shares a file and shows when', async () => {
		const app = await renderSettings();

		await pressButton(/Save a backup/);

		expect(app.fileTransfer.sharedFiles).toMatchObject([
			{ name: 'weektide-backup-2027-01-08.json' },
		]);
		expect(screen.getByText('Last saved today')).toBeOnTheScreen();
	});

	test('the preview shows the count and dates, and writes nothing', async () => {
		const app = await renderApp({ url: '/restore' });

		await chooseFile(app, backupText);

		expect(screen.getByText('6 entries')).toBeOnTheScreen();
		expect(screen.getByText('Dec 28, 2026 to Jan 6, 2027')).toBeOnTheScreen();
		expect(await app.readEntries()).toEqual([]);
	});

	test('a free user restores entries from Settings without changing the settings', async () => {
		const app = await renderSettings({ entitlement: FREE_ENTITLEMENT });
		await pressButton('Restore a backup');
		await chooseFile(app, backupText);

		await pressButton('Restore');

		expect([app.getPathname(), (await app.readEntries()).length]).toEqual(['/settings', 6]);
		expect(await app.settingsRepository.read()).toMatchObject({ weightUnit: 'kg' });
	});

	test('a restore writes no health sample', async () => {
		const app = await renderApp({ settings: { healthLinked: true }, url: '/restore' });
		await chooseFile(app, backupText);

		await pressButton('Restore');

		expect(app.healthStore.state.get().samples).toEqual([]);
	});

	test('from onboarding it also restores the regimen and settings, and opens Today', async () => {
		const app = await renderApp({ regimen: null });
		await pressButton('I understand and accept');
		await pressButton('Restore from a backup');
		await chooseFile(app, backupText);

		await pressButton('Restore');

		expect(screen.getByText('Next shot · Wegovy')).toBeOnTheScreen();
		expect(screen.getByText('190.5 lb')).toBeOnTheScreen();
	});

	test.each([
		['type,datetime_iso,site\r\n', /CSV file/],
		[backupText.slice(0, 300), /cut off/],
		['{"doses":[]}', /isn’t a Weektide backup/],
		[backupText.replace('"version":1', '"version":2'), /newer version/],
	])('invalid file %# gets a message that names the cause', async (content, expectedMessage) => {
		const app = await renderApp({ url: '/restore' });

		await chooseFile(app, content);

		expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
	});

	test('a failed write says to run the restore again, which completes it', async () => {
		const app = await renderApp({ url: '/restore' });
		await chooseFile(app, backupText);
		jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

		await pressButton('Restore');
		expect(screen.getByRole('alert')).toHaveTextContent(/run it again/);
		await pressButton('Restore');

		expect(await app.readEntries()).toHaveLength(6);
	});
});
