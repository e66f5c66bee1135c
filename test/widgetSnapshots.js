import { toTimestamp } from '@/lib/dates';
import { DEFAULT_SETTINGS } from '@/schemas/records';

import {
	buildPill,
	buildShot,
	DAILY_REGIMEN,
	FREE_ENTITLEMENT,
	LIFETIME_ENTITLEMENT,
	WEEKLY_REGIMEN,
} from './builders';

/** Returns a local time in 2027. `day` counts from January 1 and can exceed 31. */
export const getJanuaryTime = (day, hours = 0, minutes = 0) =>
	new Date(2027, 0, day, hours, minutes);

/** Returns a result of readSnapshot: Friday, January 8, after a shot on Monday, January 4. */
export function buildWidgetSnapshot(overrides) {
	return {
		regimen: WEEKLY_REGIMEN,
		settings: DEFAULT_SETTINGS,
		entitlement: LIFETIME_ENTITLEMENT,
		shots: [buildShot(toTimestamp(getJanuaryTime(4, 8)), { site: 'thigh_left' })],
		isLastShotKnown: true,
		pills: [],
		now: getJanuaryTime(8, 9),
		...overrides,
	};
}

/** `[name, snapshot overrides, headline]` for each state that a widget can start in. */
export const WIDGET_STATES = [
	['days left', {}, '3 days'],
	['due', { now: getJanuaryTime(11, 9) }, 'Today'],
	['overdue', { now: getJanuaryTime(12, 9) }, 'Overdue 1 day'],
	['no shot yet', { shots: [] }, '3 days'],
	['unreadable log', { isLastShotKnown: false }, 'Open app'],
	['pill not logged', { regimen: DAILY_REGIMEN }, 'Not logged'],
	[
		'pill logged',
		{ regimen: DAILY_REGIMEN, pills: [buildPill(toTimestamp(getJanuaryTime(8, 7)))] },
		'Logged',
	],
	['locked', { entitlement: FREE_ENTITLEMENT }, 'Locked'],
	['not set up', { regimen: null }, 'Set up'],
];
