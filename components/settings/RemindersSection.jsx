import ExactAlarmRow from '@/components/app/ExactAlarmRow';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import TimeRow from '@/components/ui/TimeRow';
import { useNow } from '@/context/ClockProvider';
import { useServices } from '@/context/RuntimeProvider';
import { useNextReminder } from '@/hooks/useNextReminder';
import { useRegimen, useSettings } from '@/hooks/useRecords';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { toDate, toTime } from '@/lib/dates';
import { DATE_PATTERNS, formatRelativeDate, formatTime } from '@/lib/format';

const DEFAULT_PILL_REMINDER = '07:00';

function describeNextReminder(fireTime, now) {
	const dateText = formatRelativeDate(toDate(fireTime), now, DATE_PATTERNS.weekday);
	return `Next reminder: ${dateText} at ${formatTime(toTime(fireTime))}`;
}

export default function RemindersSection() {
	const { notifier } = useServices();
	const isWeekly = useRegimen().type === 'weekly_shot';
	const settings = useSettings();
	const updateSettings = useUpdateSettings();
	const nextReminder = useNextReminder();
	const now = useNow();

	const renderTimeRow = (title, settingName) => (
		<TimeRow
			title={title}
			value={settings[settingName]}
			onChange={(time) => updateSettings({ [settingName]: time })}
		/>
	);

	return (
		<Section title="Reminders" footer={nextReminder && describeNextReminder(nextReminder, now)}>
			<RowGroup>
				{isWeekly && renderTimeRow('Evening before', 'eveningReminder')}
				{isWeekly && renderTimeRow('Morning of', 'morningReminder')}
				{isWeekly ? (
					<SwitchRow
						title="Check-in after a shot"
						value={settings.checkInsEnabled}
						onValueChange={(checkInsEnabled) => updateSettings({ checkInsEnabled })}
					/>
				) : (
					<SwitchRow
						title="Daily reminder"
						subtitle="Skipped once the day’s pill is logged"
						value={settings.pillReminder !== null}
						onValueChange={(isOn) =>
							updateSettings({ pillReminder: isOn ? DEFAULT_PILL_REMINDER : null })
						}
					/>
				)}
				{!isWeekly && settings.pillReminder && renderTimeRow('Reminder time', 'pillReminder')}
				{notifier.openExactAlarmSettings && <ExactAlarmRow />}
			</RowGroup>
		</Section>
	);
}
