import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildShot, DAILY_REGIMEN, FREE_ENTITLEMENT } from '../builders';
import { openTab, pressButton, renderApp, runAction, selectRadio } from '../renderApp';

const SHOT = buildShot('2027-01-04T08:00:00Z');

const followLink = (href) => () => runAction(() => router.navigate(href));
const pressLogIt = (id) => (app) => runAction(() => app.notifier.respond(id, 'log'));

// Every Pro feature, by each way of reaching it: [name, action, renderApp options].
const PRO_FEATURES = [
	['Log shot', () => pressButton('Log shot')],
	['Log pill', () => pressButton('Log pill'), { regimen: DAILY_REGIMEN }],
	['the protein tile', () => pressButton(/^Log 10 g protein/)],
	['the water tile', () => pressButton(/^Log 250 ml water/)],
	['the amount pencil', () => pressButton('Enter water amount')],
	['the side effect tile', () => pressButton(/^Log side effect/)],
	['the weight tile', () => pressButton(/^Log weight/)],
	['a symptom chip', () => pressButton('Log nausea')],
	['the suggested site card', () => pressButton(/Suggested site/)],
	['the History tab', () => openTab('History')],
	['the Body Map tab', () => openTab('Body Map')],
	['Night Dose', () => selectRadio(/Night Dose/), { url: '/settings' }],
	['Clay', () => selectRadio(/Clay/), { url: '/settings' }],
	['Save a backup', () => pressButton(/Save a backup/), { url: '/settings' }],
	['"Log it" on a shot reminder', pressLogIt('shot-reminder:1')],
	['"Log it" on a pill reminder', pressLogIt('pill-reminder:1'), { regimen: DAILY_REGIMEN }],
	['a link to Log shot', followLink('/log-shot')],
	['a link to the check-in', followLink('/check-in')],
	['a link to the amount sheet', followLink('/log-amount/water')],
	['a link to a site', followLink('/site/arm_left')],
	['a link to an entry', followLink(`/edit-entry?id=${SHOT.id}&kind=shot&month=2027-01`)],
];

test.each(PRO_FEATURES.map(([name, action, options = {}]) => [name, action, options]))(
	'%s opens the paywall for a free user and writes nothing',
	async (_name, action, options) => {
		const app = await renderApp({ entitlement: FREE_ENTITLEMENT, entries: [SHOT], ...options });
		const writeSpy = jest.spyOn(app.keyValueStore, 'setItem');

		await action(app);

		expect(app.getPathname()).toBe('/paywall');
		expect(writeSpy.mock.calls.filter(([key]) => !key.startsWith('dev:'))).toEqual([]);
		expect(app.fileTransfer.sharedFiles).toEqual([]);
	},
);

test.each([
	['/history', 'History'],
	['/body-map', 'Body Map'],
	['/trends', 'Trends'],
])(
	'a link to %s shows its locked state, which says that nothing is deleted',
	async (url, title) => {
		await renderApp({ entitlement: FREE_ENTITLEMENT, entries: [SHOT], url });

		expect(screen.getByText(`${title} is part of Pro`)).toBeOnTheScreen();
		expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
		expect(screen.queryByText('Export CSV')).toBeNull();
	},
);

test('a free user gets reminders', async () => {
	const app = await renderApp({ entitlement: FREE_ENTITLEMENT });

	expect(await app.notifier.getScheduledIds()).toHaveLength(16);
});
