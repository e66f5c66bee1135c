import { screen } from '@testing-library/react-native';

import { buildShot, FREE_ENTITLEMENT } from '../builders';
import { openTab, pressButton, renderApp, runAction, selectRadio, typeText } from '../renderApp';
import { toLocalTimestamp } from '../time';

const TWO_SHOTS = [
	buildShot(toLocalTimestamp('2026-12-28T08:00'), { site: 'abdomen_left' }),
	buildShot(toLocalTimestamp('2027-01-04T08:00'), { site: 'thigh_left' }),
];

test('Acceptance check 1: after onboarding for Monday, a Friday shows 3 days and the left abdomen', async () => {
	await renderApp({ regimen: null, entitlement: FREE_ENTITLEMENT, permission: 'undetermined' });

	await pressButton('I understand and accept');
	await selectRadio(/Weekly shot/);
	await pressButton('Continue');
	await typeText('Medication name', 'Wegovy');
	await selectRadio('Monday');
	await pressButton('Continue');
	await pressButton('Skip');

	expect(screen.getByText('3 days')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: /Suggested site/ })).toHaveTextContent(/Left abdomen/);
});

test('Acceptance check 2: Log shot preselects the least recently used site', async () => {
	await renderApp({ entries: TWO_SHOTS });

	await pressButton('Log shot');

	expect(screen.getByRole('radio', { name: /^Right abdomen/ })).toBeChecked();
});

test('Acceptance check 3: another site is stored beside the suggestion and dated on the Body Map', async () => {
	const app = await renderApp({ entries: TWO_SHOTS });

	await pressButton('Log shot');
	await selectRadio(/^Left upper arm/);
	await pressButton('Save');
	await pressButton('Skip');
	await openTab('Body Map');

	expect((await app.readEntries('shot')).at(-1)).toMatchObject({
		site: 'arm_left',
		suggestedSite: 'abdomen_right',
	});
	expect(
		screen.getByRole('button', { name: /^Left upper arm, last used Jan 8/ }),
	).toBeOnTheScreen();
});

test('Acceptance check 4: moving shot day to tomorrow schedules two reminders, and Log it saves a shot', async () => {
	const app = await renderApp({ url: '/settings' });

	await pressButton(/Wegovy/);
	await selectRadio('Saturday');
	await pressButton('Save');

	const [evening, morning] = (await app.notifier.readState()).scheduled;
	expect(new Date(evening.fireAt)).toEqual(new Date('2027-01-08T20:00'));
	expect(new Date(morning.fireAt)).toEqual(new Date('2027-01-09T08:00'));

	jest.setSystemTime(new Date('2027-01-09T08:01'));
	await runAction(() => app.notifier.respond(morning.id, morning.actions[0].id));

	expect(await app.readEntries('shot')).toMatchObject([
		{ site: 'abdomen_left', takenAt: toLocalTimestamp('2027-01-09T08:01') },
	]);
});
