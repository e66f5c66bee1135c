import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';
import { formatIntake } from '@/lib/units';

import WatchButton from './WatchButton';
import WatchScreen from './WatchScreen';

function getIconProps(kind) {
	const { icon, color } = ENTRY_KIND_DETAILS[kind];
	return { icon, iconColor: color };
}

export default function WatchQuickLogScreen({ watchBridge, intakes, symptoms, accentColor }) {
	return (
		<WatchScreen title="Quick log" accentColor={accentColor}>
			{intakes.map(({ kind, value, total }) => (
				<WatchButton
					key={kind}
					isRow
					{...getIconProps(kind)}
					title={`+${formatIntake({ kind, value })} ${kind}`}
					detail={`${formatIntake({ kind, value: total })} today`}
					onPress={() => watchBridge.logIntake(kind)}
				/>
			))}
			{symptoms.map(({ kind, label }) => (
				<WatchButton
					key={kind}
					isRow
					{...getIconProps('side_effect')}
					title={`+ ${label}`}
					onPress={() => watchBridge.logSymptom(kind)}
				/>
			))}
		</WatchScreen>
	);
}
