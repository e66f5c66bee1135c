import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/context/ThemeProvider';
import { createLiveTimerFake } from '@/dev/liveTimer.fake';
import { createWidgetPublisherFake } from '@/dev/widgetPublisher.fake';
import { toTimestamp } from '@/lib/dates';
import { getTimerEnd, PILL_TIMER_SECONDS } from '@/lib/pillTimer';
import { buildWidgetTimeline } from '@/lib/widgetTimeline';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';
import { buildWidgetSnapshot } from '@/test/widgetSnapshots';

import WidgetPanel from '../WidgetPanel';

beforeEach(async () => {
	const snapshot = buildWidgetSnapshot();
	jest.useFakeTimers({ now: snapshot.now });
	const widgetPublisher = createWidgetPublisherFake(createKeyValueStoreFake());
	const liveTimer = createLiveTimerFake(createKeyValueStoreFake());
	const startsAt = toTimestamp(snapshot.now);
	const endsAt = getTimerEnd(startsAt);
	await widgetPublisher.publishTimeline(buildWidgetTimeline(snapshot));
	await liveTimer.startTimer({ id: 'pill-1', startsAt, endsAt, themeName: 'clay' });
	render(
		<ThemeProvider themeName="morning_water">
			<WidgetPanel widgetPublisher={widgetPublisher} liveTimer={liveTimer} />
		</ThemeProvider>,
	);
	// The icon font loads asynchronously.
	await act(async () => {});
});

afterEach(() => jest.useRealTimers());

test('steps through the timeline', () => {
	expect(screen.getByLabelText('Small widget: 3 days. Last: Left thigh')).toBeTruthy();
	fireEvent.press(screen.getByLabelText('Next timeline item'));
	expect(screen.getByLabelText('Small widget: 2 days. Last: Left thigh')).toBeTruthy();
});

test('counts the Live Activity down from 30:00 to its end', () => {
	expect(screen.getByLabelText('Live Activity: 30:00')).toBeTruthy();
	act(() => {
		jest.setSystemTime(Date.now() + PILL_TIMER_SECONDS * 1000);
		jest.advanceTimersByTime(1000);
	});
	expect(screen.getByLabelText('Live Activity: Wait time over')).toBeTruthy();
});

test('switching Live Activities off removes the preview', async () => {
	const toggle = screen.getByLabelText('Allow Live Activities');
	await act(async () => fireEvent(toggle, 'valueChange', false));
	expect(screen.queryByLabelText(/^Live Activity:/)).toBeNull();
});
