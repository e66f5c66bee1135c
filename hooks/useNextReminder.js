import { useIsFocused } from 'expo-router';

import { useNow } from '@/context/ClockProvider';
import { buildReminders } from '@/lib/reminders';

import { useRecentEntries, useShotLog } from './useEntryQueries';
import { useNotificationPermission } from './useNotificationPermission';
import { useRegimen, useSettings } from './useRecords';

/** Returns the Date of the next reminder, or null if none is scheduled or the screen is hidden. */
export function useNextReminder() {
	const regimen = useRegimen();
	const settings = useSettings();
	const { data: shotLog } = useShotLog();
	const { data: recentPills } = useRecentEntries(['pill']);
	const { permission } = useNotificationPermission();
	const isFocused = useIsFocused();
	// Re-renders on foreground. The result needs the time of day, which the clock does not track.
	useNow();

	if (!isFocused || permission !== 'granted' || !shotLog || !recentPills) {
		return null;
	}
	const pills = recentPills.entries;
	const [reminder] = buildReminders({ regimen, settings, ...shotLog, pills, now: new Date() });
	return reminder ? new Date(reminder.fireAt) : null;
}
