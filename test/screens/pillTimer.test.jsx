import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import * as PillTimerCardModule from '@/components/today/PillTimerCard';

import { buildPill, DAILY_REGIMEN } from '../builders';
import {
	advanceTime,
	enterForeground,
	flushWork,
	openTab,
	pickDateTime,
	pressButton,
	renderApp,
	runAction,
} from '../renderApp';
import { toLocalTimestamp } from '../time';

const RUNNING_PILL = buildPill(toLocalTimestamp('2027-01-08T09:20'));
const FINISHED_PILL = buildPill(toLocalTimestamp('2027-01-08T07:02'));

const renderDaily = (entries, options) =>
	renderApp({ regimen: DAILY_REGIMEN, entries, ...options });

/** Returns the end times of the scheduled alerts and of the Live Activity. */
async function readTimerOutputs(app) {
	const { scheduled } = await app.notifier.readState();
	return {
		alertTimes: scheduled.map(({ fireAt }) => new Date(fireAt)),
		liveTimerEnd: app.liveTimer.state.get().timer?.endsAt ?? null,
	};
}

const NO_TIMER = { alertTimes: [], liveTimerEnd: null };
const getOutputsEndingAt = (localTime) => ({
	alertTimes: [new Date(localTime)],
	liveTimerEnd: toLocalTimestamp(localTime),
});

test('two fast taps on Log pill store one pill without a question', async () => {
	const app = await renderDaily([]);
	const button = screen.getByRole('button', { name: 'Log pill' });

	await runAction(() => [1, 2].forEach(() => fireEvent.press(button)));

	expect(await app.readEntries()).toHaveLength(1);
	expect(screen.queryByText('Replace the running timer?')).toBeNull();
});

test('the timer is correct after a restart', async () => {
	const app = await renderDaily([]);
	await pressButton('Log pill');
	jest.setSystemTime(new Date('2027-01-08T09:38:24'));

	await app.relaunch();

	expect(screen.getByText('21:36')).toBeOnTheScreen();
});

test('the timer is correct on return to the foreground', async () => {
	await renderDaily([RUNNING_PILL]);

	await enterForeground('2027-01-08T09:45');

	expect(screen.getByText('05:00')).toBeOnTheScreen();
});

test('a tick re-renders the timer but not its card', async () => {
	const cardSpy = jest.spyOn(PillTimerCardModule, 'default');
	await renderDaily([RUNNING_PILL]);
	const renderCount = cardSpy.mock.calls.length;

	await advanceTime(1000);

	expect(screen.getByText('19:59')).toBeOnTheScreen();
	expect([renderCount > 0, cardSpy.mock.calls.length]).toEqual([true, renderCount]);
});

test('the card shows "Wait time over" when the timer ends', async () => {
	await renderDaily([RUNNING_PILL]);

	await advanceTime(20 * millisecondsInMinute);
	await flushWork();

	expect(screen.getByText('Wait time over')).toBeOnTheScreen();
});

test('cancelling ends the alert and the Live Activity, and keeps the pill', async () => {
	const app = await renderDaily([RUNNING_PILL]);

	await pressButton('Cancel timer');

	expect(await readTimerOutputs(app)).toEqual(NO_TIMER);
	expect(await app.readEntries()).toMatchObject([{ timerState: 'cancelled' }]);
});

test('replacing cancels the earlier timer and leaves one alert', async () => {
	const app = await renderDaily([RUNNING_PILL]);

	await pressButton('Log pill');
	await pressButton('Log pill and replace timer');

	expect(await app.readEntries()).toMatchObject([
		{ timerState: 'cancelled' },
		{ timerState: 'running' },
	]);
	expect(await readTimerOutputs(app)).toEqual(getOutputsEndingAt('2027-01-08T10:00'));
});

test('undoing a replacement resumes the earlier timer', async () => {
	const app = await renderDaily([RUNNING_PILL]);
	await pressButton('Log pill');
	await pressButton('Log pill and replace timer');

	await pressButton('Undo');

	expect(await readTimerOutputs(app)).toEqual(getOutputsEndingAt('2027-01-08T09:50'));
});

test('a second pill on the same day asks first and names the earlier time', async () => {
	const app = await renderDaily([FINISHED_PILL]);

	await pressButton('Log pill');
	expect(screen.getByText(/You logged a pill today at 7:02\sAM\./)).toBeOnTheScreen();
	await pressButton('Cancel');

	expect(await app.readEntries()).toEqual([FINISHED_PILL]);
});

test('deleting the entry stops its timer', async () => {
	const app = await renderDaily([RUNNING_PILL], { url: '/history' });

	await pressButton(/^Pill, /);
	await pressButton('Delete entry');

	expect(await readTimerOutputs(app)).toEqual(NO_TIMER);
});

test('editing the time moves the end', async () => {
	const app = await renderDaily([RUNNING_PILL], { url: '/history' });
	await pressButton(/^Pill, /);

	await pickDateTime('Time', '2027-01-08T09:10');
	await pressButton('Save');
	await openTab('Today');

	expect(await readTimerOutputs(app)).toEqual(getOutputsEndingAt('2027-01-08T09:40'));
	expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('the phone schedules no alert for a pill that the watch logged', async () => {
	const app = await renderDaily([]);

	await runAction(() => app.watchBridge.logPill());

	expect(screen.getByText('30:00')).toBeOnTheScreen();
	expect(await app.notifier.getScheduledIds()).toEqual([]);
});

test('without permission the timer runs and Today says that no alert will arrive', async () => {
	await renderDaily([RUNNING_PILL], { permission: 'denied' });

	expect(screen.getByText('20:00')).toBeOnTheScreen();
	expect(screen.getByText(/No alert will arrive/)).toBeOnTheScreen();
});

test('with Live Activities off, the alert is still scheduled', async () => {
	const app = await renderDaily([RUNNING_PILL], {
		prepareServices: ({ liveTimer }) => liveTimer.setEnabled(false),
	});

	expect(await readTimerOutputs(app)).toEqual({
		alertTimes: [new Date('2027-01-08T09:50')],
		liveTimerEnd: null,
	});
});

test('the week’s dots name each day’s state', async () => {
	await renderDaily([buildPill(toLocalTimestamp('2027-01-02T07:00'))]);

	expect(screen.getByLabelText('Saturday: logged')).toBeOnTheScreen();
	expect(screen.getAllByLabelText(/: not logged$/)).toHaveLength(6);
});
