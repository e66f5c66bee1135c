import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { toDate, toTime } from '@/lib/dates';
import { DATE_PATTERNS, formatDate, formatTime } from '@/lib/format';

import LiveActivityPreview from './LiveActivityPreview';
import WidgetPreview from './WidgetPreview';

function formatStart(startsAt) {
	const start = new Date(startsAt);
	const dateText = formatDate(toDate(start), start, DATE_PATTERNS.shortWeekday);
	return `From ${dateText}, ${formatTime(toTime(start))}`;
}

function TimelineBrowser({ timeline }) {
	const [selectedIndex, setSelectedIndex] = useState(0);
	const index = Math.min(selectedIndex, timeline.length - 1);
	const moveBy = (step) => setSelectedIndex((index + step + timeline.length) % timeline.length);
	return (
		<View className="gap-3">
			<View className="flex-row items-center rounded-3xl bg-card p-1">
				<IconButton icon="chevron-left" label="Previous timeline item" onPress={() => moveBy(-1)} />
				<View className="flex-1 items-center">
					<Text variant="strong">{formatStart(timeline[index].startsAt)}</Text>
					<Text variant="secondary">{`${index + 1} of ${timeline.length}`}</Text>
				</View>
				<IconButton icon="chevron-right" label="Next timeline item" onPress={() => moveBy(1)} />
			</View>
			<WidgetPreview content={timeline[index].props} />
		</View>
	);
}

/** Previews what the fake `widgetPublisher` and `liveTimer` have received. */
export default function WidgetPanel({ widgetPublisher, liveTimer }) {
	const { timeline } = useSyncExternalStore(
		widgetPublisher.state.subscribe,
		widgetPublisher.state.get,
	);
	const { timer, isEnabled } = useSyncExternalStore(liveTimer.state.subscribe, liveTimer.state.get);
	return (
		<View className="gap-3">
			<Section title="Widget timeline">
				{timeline.length > 0 ? (
					<TimelineBrowser timeline={timeline} />
				) : (
					<Text variant="secondary" className="px-1">
						No timeline has been published.
					</Text>
				)}
			</Section>
			<Section
				title="Live Activity"
				footer={!timer && 'No Live Activity. Log a pill to start one.'}
			>
				<RowGroup>
					<SwitchRow
						title="Allow Live Activities"
						value={isEnabled}
						onValueChange={liveTimer.setEnabled}
					/>
				</RowGroup>
				{timer && <LiveActivityPreview key={timer.endsAt} timer={timer} />}
			</Section>
		</View>
	);
}
