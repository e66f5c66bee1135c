import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildIntake, buildShot } from '../builders';
import {
	advanceTime,
	flushWork,
	pressButton,
	pressRole,
	renderApp,
	runAction,
	selectRadio,
	typeText,
} from '../renderApp';
import { toLocalTimestamp } from '../time';

const SHOT = buildShot(toLocalTimestamp('2027-01-04T08:00'));

describe('one tap', () => {
	test.each([
		[/^Log 10 g protein/, { kind: 'protein', value: 10 }, '10 g today'],
		[/^Log 250 ml water/, { kind: 'water', value: 250 }, '250 ml today'],
		['Log nausea', { symptoms: [{ kind: 'nausea', severity: 1 }], shotId: SHOT.id }, '1 today'],
	])(
		'%s saves with a haptic and updates the total',
		async (buttonName, expectedFields, totalText) => {
			const app = await renderApp({ entries: [SHOT] });

			await pressButton(buttonName);

			expect((await app.readEntries()).at(-1)).toMatchObject(expectedFields);
			expect(screen.getByText(totalText)).toBeOnTheScreen();
			expect(impactAsync).toHaveBeenCalledTimes(1);
		},
	);

	test('ten fast taps on water save ten entries', async () => {
		const app = await renderApp();
		const tile = screen.getByRole('button', { name: /^Log 250 ml water/ });

		await runAction(() => Array.from({ length: 10 }).forEach(() => fireEvent.press(tile)));

		expect(await app.readEntries()).toHaveLength(10);
		expect(screen.getByText('2,500 ml today')).toBeOnTheScreen();
	});

	test('Undo removes only the last entry', async () => {
		await renderApp();
		await pressButton(/^Log 250 ml water/);
		await pressButton(/^Log 250 ml water/);

		await pressButton('Undo');

		expect(screen.getByText('250 ml today')).toBeOnTheScreen();
	});

	test('a failed write is reported', async () => {
		const app = await renderApp();
		jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

		await pressButton(/^Log 250 ml water/);

		expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
		expect(screen.getByText('0 ml today')).toBeOnTheScreen();
	});
});

test('totals restart at midnight', async () => {
	await renderApp({
		entries: [buildIntake('water', toLocalTimestamp('2027-01-08T20:00'), 500)],
		now: '2027-01-08T23:59',
	});
	expect(screen.getByText('500 ml today')).toBeOnTheScreen();

	await advanceTime(60_000);
	await flushWork();

	expect(screen.getByText('0 ml today')).toBeOnTheScreen();
});

describe('amount sheet', () => {
	test.each([
		['weight', 'kg', '93,5', 93.5],
		['water', 'ml', '1.000', 1000],
	])('saves %s typed in %s as %j', async (kind, unit, text, value) => {
		const app = await renderApp({ url: `/log-amount/${kind}` });

		await typeText(`Amount in ${unit}`, text);
		await pressButton('Save');

		expect(await app.readEntries()).toMatchObject([{ kind, value }]);
	});

	test('an empty amount disables Save and shows the range', async () => {
		await renderApp({ url: '/log-amount/weight' });

		expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
		expect(screen.getByText('Enter 20 to 400 kg')).toBeOnTheScreen();
	});

	test('a preset and a step set the amount', async () => {
		await renderApp({ url: '/log-amount/protein' });

		await pressButton('30 g');
		await pressButton('Increase by 5 g');

		expect(screen.getByLabelText('Amount in g')).toHaveDisplayValue('35');
	});

	test('151 lb is stored in kg and shown as 151 lb', async () => {
		const app = await renderApp({ settings: { weightUnit: 'lb' } });
		await pressButton(/^Log weight/);

		await typeText('Amount in lb', '151');
		await pressButton('Save');

		expect((await app.readEntries())[0].value).toBeCloseTo(68.492, 3);
		expect(screen.getByText('151 lb')).toBeOnTheScreen();
	});

	test('opening and saving the editor in another unit leaves the value unchanged', async () => {
		const entries = [buildIntake('weight', toLocalTimestamp('2027-01-08T07:00'), 70)];
		const app = await renderApp({ entries, settings: { weightUnit: 'lb' }, url: '/history' });

		await pressButton(/^154.3 lb/);
		await pressButton('Save');

		expect(await app.readEntries()).toMatchObject([{ value: 70, at: entries[0].at }]);
	});
});

describe('check-in', () => {
	test('after a shot, saves the symptoms with that shot’s id and returns to Today', async () => {
		const app = await renderApp({ url: '/body-map' });
		await pressButton('Log shot');
		await pressButton('Save');

		await pressRole('checkbox', 'Fatigue');
		await selectRadio('Severe');
		await pressRole('checkbox', 'Nausea');
		await pressButton('Save');

		const [shot] = await app.readEntries('shot');
		expect(await app.readEntries('side_effect')).toMatchObject([
			{
				shotId: shot.id,
				symptoms: [
					{ kind: 'nausea', severity: 1 },
					{ kind: 'fatigue', severity: 3 },
				],
			},
		]);
		expect(app.getPathname()).toBe('/');
	});

	test('Skip saves nothing', async () => {
		const app = await renderApp();
		await pressButton(/^Log side effect/);
		await pressRole('checkbox', 'Nausea');

		await pressButton('Skip');

		expect([app.getPathname(), await app.readEntries()]).toEqual(['/', []]);
	});

	test('Save is disabled without a symptom', async () => {
		await renderApp({ url: '/check-in' });

		expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
	});
});
