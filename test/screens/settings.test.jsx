import { screen } from '@testing-library/react-native';

import { buildPill, buildShot, DAILY_REGIMEN, FREE_ENTITLEMENT } from '../builders';
import { createPickedFile } from '../fileTransfer.fake';
import backupFixture from '../fixtures/backup-v1.json';
import { openTab, pressButton, renderApp, runAction, selectRadio, typeText } from '../renderApp';
import { toLocalTimestamp } from '../time';

const SHOT = buildShot(toLocalTimestamp('2027-01-04T08:00'));

const renderSettings = (options) => renderApp({ url: '/settings', ...options });

async function deleteAllData(typedText = 'DELETE') {
	await pressButton('Delete all data');
	await typeText('Type DELETE to confirm', typedText);
	await pressButton('Delete all data');
}

async function chooseFile(app, content) {
	app.fileTransfer.pickedFile = createPickedFile(content);
	await pressButton('Choose a file');
}

describe('onboarding', () => {
	test('a link past the disclaimer shows the disclaimer', async () => {
		await renderApp({ regimen: null, url: '/onboarding/details' });

		expect(screen.getByRole('button', { name: 'I understand and accept' })).toBeOnTheScreen();
	});

	test('details cannot be skipped', async () => {
		const app = await renderApp({ regimen: null });
		await pressButton('I understand and accept');
		await pressButton('Continue');

		await pressButton('Continue');

		expect(app.getPathname()).toBe('/onboarding/details');
		expect(screen.getAllByRole('alert')).toHaveLength(2);
	});

	test('turning on notifications schedules the reminders', async () => {
		const app = await renderApp({ regimen: null, permission: 'undetermined' });
		await pressButton('I understand and accept');
		await pressButton('Continue');
		await typeText('Medication name', 'Wegovy');
		await selectRadio('Monday');
		await pressButton('Continue');

		await pressButton('Turn on notifications');

		expect(await app.notifier.getScheduledIds()).toHaveLength(16);
	});

	test('the privacy page opens before onboarding', async () => {
		await renderApp({ regimen: null, url: '/legal/privacy' });

		expect(screen.getByText('We collect nothing')).toBeOnTheScreen();
	});
});

describe('regimen editor', () => {
	test('previews the next shot date', async () => {
		await renderApp({ entries: [SHOT], url: '/regimen' });

		await selectRadio('Sunday');

		expect(screen.getByText('Next shot: Sunday, Jan 10 · 2 days')).toBeOnTheScreen();
	});

	test('changing the type keeps the entries and hides the shot controls', async () => {
		const app = await renderSettings({ entries: [SHOT] });
		await pressButton(/Wegovy/);

		await selectRadio('Daily pill');
		await pressButton('Save');
		expect(screen.queryByText('Evening before')).toBeNull();
		await openTab('Today');

		expect(screen.queryByText('Log shot')).toBeNull();
		expect(await app.readEntries()).toEqual([SHOT]);
	});
});

describe('health link', () => {
	test('a denial leaves it off without an error', async () => {
		await renderSettings({
			prepareServices: ({ healthStore }) => healthStore.setConditions({ isAccessDenied: true }),
		});

		await pressButton(/Health link/);

		expect(screen.getByText('Connect')).toBeOnTheScreen();
		expect(screen.queryByText(/Couldn’t/)).toBeNull();
	});

	test('Disconnect turns it off', async () => {
		const app = await renderSettings({ settings: { healthLinked: true } });

		await pressButton(/Disconnect/);

		expect(await app.settingsRepository.read()).toMatchObject({ healthLinked: false });
	});
});

describe('Delete all data', () => {
	test.each([
		['delete ', '/onboarding'],
		['Delete', '/onboarding'],
		['DELET', '/settings'],
	])('typing %j leads to %s', async (typedText, expectedPathname) => {
		const app = await renderSettings();

		await deleteAllData(typedText);

		expect(app.getPathname()).toBe(expectedPathname);
	});

	test('removes exported files', async () => {
		const app = await renderSettings();
		await pressButton(/Save a backup/);

		await deleteAllData();

		expect(app.fileTransfer.sharedFiles).toEqual([]);
	});

	test('clears the Live Activity, widgets and watch', async () => {
		const app = await renderSettings({
			regimen: DAILY_REGIMEN,
			entries: [buildPill(toLocalTimestamp('2027-01-08T09:20'))],
		});

		await deleteAllData();

		expect(app.liveTimer.state.get().timer).toBeNull();
		expect(app.widgetPublisher.state.get().timeline).toMatchObject([
			{ props: { headline: 'Set up' } },
		]);
		expect(JSON.stringify(app.watchBridge.state.get())).not.toContain(DAILY_REGIMEN.medName);
	});

	test('says that the app’s health samples go too, and removes only those', async () => {
		const app = await renderApp({ settings: { healthLinked: true } });
		await app.healthStore.addExternalSample({ kind: 'weight', value: 82.5 });
		await pressButton(/^Log 250 ml water/);
		await openTab('Settings');

		await pressButton('Delete all data');
		expect(screen.getByText(/what Weektide added to Apple Health/)).toBeOnTheScreen();
		await typeText('Type DELETE to confirm', 'DELETE');
		await pressButton('Delete all data');

		expect(app.healthStore.state.get().samples).toMatchObject([{ source: 'other_app' }]);
	});

	test('drops a watch change made before it', async () => {
		const app = await renderSettings();
		await runAction(() => app.watchBridge.setInRange(false));
		await runAction(() => app.watchBridge.logIntake('water'));
		await deleteAllData();

		await runAction(() => app.watchBridge.setInRange(true));

		expect(await app.readEntries()).toEqual([]);
	});

	test('reports a storage failure and keeps the log', async () => {
		const app = await renderSettings({ entries: [SHOT] });
		jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

		await deleteAllData();

		expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t finish deleting/);
		expect(await app.readEntries()).toEqual([SHOT]);
	});
});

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
