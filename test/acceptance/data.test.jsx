import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { buildIntake, buildShot, buildSideEffect } from '../builders';
import { openTab, pressButton, renderApp, selectRadio, typeText } from '../renderApp';

const THREE_ENTRIES = [
	buildShot('2027-01-04T08:04:00+01:00', { site: 'thigh_left', notes: 'Quick, no bruise' }),
	buildSideEffect('2027-01-05T18:40:00+01:00'),
	buildIntake('water', '2027-01-06T09:12:00+01:00', 250),
];

test('Acceptance check 10: Export CSV shares a header and one row per entry', async () => {
	const app = await renderApp({ entries: THREE_ENTRIES, url: '/history' });

	await pressButton('Export CSV');

	const [file] = app.fileTransfer.sharedFiles;
	expect(file.name).toBe('log-2027-01-08.csv');
	expect(parse(file.content, { bom: true })).toEqual([
		['type', 'datetime_iso', 'site', 'value', 'unit', 'symptoms', 'notes'],
		['shot', '2027-01-04T08:04:00+01:00', 'thigh_left', '', '', '', 'Quick, no bruise'],
		['side_effect', '2027-01-05T18:40:00+01:00', '', '', '', 'nausea:1', ''],
		['water', '2027-01-06T09:12:00+01:00', '', '250', 'ml', '', ''],
	]);
});

test('Acceptance check 11: protein 0 disables Save and shows the range', async () => {
	await renderApp();

	await pressButton('Enter protein amount');
	await typeText('Amount in g', '0');

	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
	expect(screen.getByRole('alert')).toHaveTextContent(/Enter 1 to 300 g/);
});

test('Acceptance check 12: Delete all empties History and notifications, and keeps the entitlement', async () => {
	// The store is unreachable, so that only the cache can keep Pro.
	const app = await renderApp({
		entries: THREE_ENTRIES,
		url: '/settings',
		billingState: { connection: 'unreachable' },
	});
	expect(await app.notifier.getScheduledIds()).not.toEqual([]);

	await pressButton('Delete all data');
	await typeText('Type DELETE to confirm', 'DELETE');
	await pressButton('Delete all data');
	expect(await app.notifier.getScheduledIds()).toEqual([]);

	await pressButton('I understand and accept');
	await selectRadio(/Daily pill/);
	await pressButton('Continue');
	await typeText('Medication name', 'Rybelsus');
	await pressButton('Continue');
	await pressButton('Skip');
	await openTab('History');

	expect(screen.getByText('No entries yet. Log your first one from Today.')).toBeOnTheScreen();
	expect(await app.entitlementRepository.read()).toMatchObject({ isPro: true });
});
