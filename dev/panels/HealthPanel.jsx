import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';
import { toDate, toTime } from '@/lib/dates';
import { sortNewestFirst } from '@/lib/entries';
import { formatRelativeDate, formatTime } from '@/lib/format';
import { formatIntake } from '@/lib/units';

const MAX_VISIBLE_SAMPLES = 30;

const EXTERNAL_SAMPLES = [
	{ kind: 'weight', value: 82.5 },
	{ kind: 'protein', value: 30 },
	{ kind: 'water', value: 500 },
];

const SOURCE_LABELS = { app: 'Weektide', other_app: 'Another app' };

const formatSample = (sample) => `${formatIntake(sample, 'kg')} ${sample.kind}`;

function SampleRow({ sample, onRemove }) {
	const { icon, color } = ENTRY_KIND_DETAILS[sample.kind];
	const time = new Date(sample.at);
	const timeText = `${formatRelativeDate(toDate(time), new Date())}, ${formatTime(toTime(time))}`;
	const title = formatSample(sample);
	return (
		<ListRow
			icon={icon}
			iconColor={color}
			title={title}
			subtitle={`${SOURCE_LABELS[sample.source]} · ${timeText}`}
		>
			<IconButton
				icon="trash-can-outline"
				color="mutedForeground"
				label={`Remove sample: ${title}`}
				onPress={onRemove}
			/>
		</ListRow>
	);
}

/** Shows and changes the fake `healthStore`. `onChange` is called after each change. */
export default function HealthPanel({ healthStore, onChange }) {
	const { subscribe, get } = healthStore.state;
	const { samples, isAvailable, isAccessDenied, isFailing } = useSyncExternalStore(subscribe, get);
	const visibleSamples = sortNewestFirst(samples).slice(0, MAX_VISIBLE_SAMPLES);

	const reportChange = (change) => change.then(() => onChange());
	const setConditions = (conditions) => reportChange(healthStore.setConditions(conditions));

	return (
		<View className="gap-3">
			<RowGroup>
				<SwitchRow
					title="Health store available"
					value={isAvailable}
					onValueChange={(value) => setConditions({ isAvailable: value })}
				/>
				<SwitchRow
					title="Deny health access"
					value={isAccessDenied}
					onValueChange={(value) => setConditions({ isAccessDenied: value })}
				/>
				<SwitchRow
					title="Fail health requests"
					value={isFailing}
					onValueChange={(value) => setConditions({ isFailing: value })}
				/>
			</RowGroup>
			<Section title="From another app">
				<View className="flex-row flex-wrap gap-x-2">
					{EXTERNAL_SAMPLES.map((sample) => (
						<Chip
							key={sample.kind}
							label={`Add ${formatSample(sample)}`}
							onPress={() => reportChange(healthStore.addExternalSample(sample))}
						/>
					))}
				</View>
			</Section>
			<Section
				title={`Samples (${samples.length})`}
				footer={
					samples.length > MAX_VISIBLE_SAMPLES && `The latest ${MAX_VISIBLE_SAMPLES} are shown.`
				}
			>
				<RowGroup>
					{samples.length === 0 && (
						<ListRow
							title="No health samples"
							subtitle="Connect in Settings, then log protein, water or weight."
						/>
					)}
					{visibleSamples.map((sample) => (
						<SampleRow
							key={sample.id}
							sample={sample}
							onRemove={() => reportChange(healthStore.removeSample(sample.id))}
						/>
					))}
				</RowGroup>
			</Section>
		</View>
	);
}
