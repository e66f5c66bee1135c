import { useState } from 'react';
import { View } from 'react-native';

import SegmentRing from '@/components/ui/SegmentRing';
import Text from '@/components/ui/Text';
import { SITE_LABELS } from '@/constants/sites';
import { getTimestampDate } from '@/lib/dates';
import { DATE_PATTERNS, formatDate, formatTimestampTime } from '@/lib/format';
import { formatCountdown, getFilledSegmentCount } from '@/lib/schedule';

import WatchButton from './WatchButton';
import WatchMessage from './WatchMessage';
import WatchScreen from './WatchScreen';

const formatDay = (timestamp) => formatDate(getTimestampDate(timestamp), new Date());

const describeShot = ({ site, takenAt }) =>
	`${SITE_LABELS[site]}, ${formatDay(takenAt)} at ${formatTimestampTime(takenAt)}`;

function CountdownRing({ daysLeft, accentColor }) {
	const dayCount = Math.abs(daysLeft);
	const unit = dayCount === 1 ? 'day' : 'days';
	return (
		<View
			accessible
			role="img"
			aria-label={`Watch countdown: ${formatCountdown(daysLeft)}`}
			className="grow items-center justify-center"
		>
			<SegmentRing size={164} filledCount={getFilledSegmentCount(daysLeft)} color={accentColor}>
				<Text variant="strong" className={daysLeft === 0 ? 'text-3xl' : 'text-5xl'}>
					{daysLeft === 0 ? 'Today' : dayCount}
				</Text>
				{daysLeft !== 0 && <Text>{daysLeft > 0 ? unit : `${unit} overdue`}</Text>}
			</SegmentRing>
		</View>
	);
}

function SitePicker({ sites, accentColor, onSelect, onCancel }) {
	const formatLastUse = (lastUsedAt) => (lastUsedAt ? formatDay(lastUsedAt) : 'Never');
	return (
		<WatchScreen title="Site" accentColor={accentColor}>
			{sites.map(({ site, label, lastUsedAt }, index) => (
				<WatchButton
					key={site}
					isRow
					title={label}
					detail={index === 0 ? 'Suggested' : formatLastUse(lastUsedAt)}
					fillColor={index === 0 ? accentColor : undefined}
					onPress={() => onSelect(site)}
				/>
			))}
			<WatchButton title="Cancel" onPress={onCancel} />
		</WatchScreen>
	);
}

function SaveStep({ site, nearbyShot, accentColor, onSave, onCancel }) {
	const [isConfirming, setIsConfirming] = useState(false);
	const content = isConfirming
		? {
				title: 'Log another shot?',
				message: nearbyShot && `Already logged: ${describeShot(nearbyShot)}.`,
			}
		: { icon: 'needle', title: SITE_LABELS[site] };
	return (
		<WatchScreen title="Log shot" accentColor={accentColor}>
			<WatchMessage {...content}>
				<WatchButton
					title={isConfirming ? 'Log another' : 'Save'}
					fillColor={accentColor}
					onPress={nearbyShot && !isConfirming ? () => setIsConfirming(true) : onSave}
				/>
				<WatchButton title="Cancel" onPress={onCancel} />
			</WatchMessage>
		</WatchScreen>
	);
}

export default function WatchShotScreen({ watchBridge, display, title, accentColor }) {
	// Null outside the logging flow; `{ site: null }` until a site is picked.
	const [draft, setDraft] = useState(null);
	const { schedule, daysLeft, nearbyShot } = display;
	const { sites, question, lastShot } = schedule;
	const stepProps = { accentColor, onCancel: () => setDraft(null) };

	function saveShot() {
		setDraft(null);
		watchBridge.logShot(draft.site);
	}

	if (draft?.site) {
		return <SaveStep {...stepProps} site={draft.site} nearbyShot={nearbyShot} onSave={saveShot} />;
	}
	if (draft) {
		return <SitePicker {...stepProps} sites={sites} onSelect={(site) => setDraft({ site })} />;
	}
	return (
		<WatchScreen title={title} accentColor={accentColor}>
			{question ? (
				<WatchMessage
					title={`Was this your shot for ${formatDate(question.yesDate, new Date(), DATE_PATTERNS.weekday)}?`}
					message={describeShot(lastShot)}
				>
					<WatchButton
						title="Yes"
						fillColor={accentColor}
						onPress={() => watchBridge.answerQuestion(true)}
					/>
					<WatchButton title="No" onPress={() => watchBridge.answerQuestion(false)} />
				</WatchMessage>
			) : (
				<CountdownRing daysLeft={daysLeft} accentColor={accentColor} />
			)}
			<WatchButton
				title="Log shot"
				fillColor={question ? undefined : accentColor}
				onPress={() => setDraft({ site: null })}
			/>
		</WatchScreen>
	);
}
