import { screen } from '@testing-library/react-native';

import { buildPill, buildShot, DAILY_REGIMEN } from '../builders';
import { openTab, pressButton, renderApp, runAction, typeText } from '../renderApp';
import { toLocalTimestamp } from '../time';

const SHOT = buildShot(toLocalTimestamp('2027-01-04T08:00'));

const renderSettings = (options) => renderApp({ url: '/settings', ...options });

async function deleteAllData(typedText = 'DELETE') {
	await pressButton('Delete all data');
	await typeText('Type DELETE to confirm', typedText);
	await pressButton('Delete all data');
}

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
