import { SITE_LABELS } from '@/constants/sites';
import { THEMES } from '@/constants/themes';
import { DAYS_PER_WEEK, WEEKDAY_NAMES } from '@/constants/weekdays';

import { listDates, toDate } from './dates';
import { getEntryDate, getLatestEntry } from './entries';
import { formatDate, formatRelativeDate, formatTimestampTime } from './format';
import { getCurrentPill, getTimerState } from './pillTimer';
import { formatCountdown, getDaysLeft, getFilledSegmentCount, getNextShotDate } from './schedule';

// The content of a widget is `{ icon, filledSegmentCount, caption, headline, summary, details }`.
// The small size shows `headline` and `summary`; the medium size `caption`, `headline` and `details`.
// No value is null, because iOS stores them in a property list.

/** The deep link of the Today screen. */
const TODAY_URL = 'weektide:///';

function buildMessage({ icon = 'app', headline, summary, detail }) {
	return { icon, filledSegmentCount: 0, caption: 'Weektide', headline, summary, details: [detail] };
}

export const MESSAGES = {
	notSetUp: buildMessage({
		headline: 'Set up',
		summary: 'Add your schedule',
		detail: 'Open Weektide to add your schedule.',
	}),
	locked: buildMessage({
		icon: 'lock',
		headline: 'Locked',
		summary: 'Unlock with Pro',
		detail: 'Widgets are part of Pro. Your log is kept.',
	}),
	unreadable: buildMessage({
		headline: 'Open app',
		summary: 'Log not loaded',
		detail: 'Your last shot couldn’t be loaded.',
	}),
	expired: buildMessage({
		headline: 'Open app',
		summary: 'Tap to update',
		detail: 'Open Weektide to update this widget.',
	}),
};

export function buildShotContent({ shotWeekday, lastShot, suggestedSite, now }) {
	const daysLeft = getDaysLeft(getNextShotDate({ shotWeekday, lastShot, now }), now);
	const summary = lastShot ? `Last: ${SITE_LABELS[lastShot.site]}` : 'No shot logged yet';
	return {
		icon: 'shot',
		filledSegmentCount: getFilledSegmentCount(daysLeft),
		caption: `${daysLeft < 0 ? 'Shot day' : 'Next shot'} · ${WEEKDAY_NAMES[shotWeekday]}`,
		headline: formatCountdown(daysLeft),
		summary,
		details: [
			lastShot ? `${summary}, ${formatDate(getEntryDate(lastShot), now)}` : summary,
			`Suggested: ${SITE_LABELS[suggestedSite]}`,
		],
	};
}

function describePill(pills, now) {
	const pill = getCurrentPill(pills, now);
	if (!pill) {
		const lastPill = getLatestEntry(pills);
		const summary = lastPill
			? `Last: ${formatRelativeDate(getEntryDate(lastPill), now)}`
			: 'Open to log';
		return { headline: 'Not logged', summary };
	}
	const summary =
		getTimerState(pill, now) === 'running'
			? `Wait ends ${formatTimestampTime(pill.timerEndsAt)}`
			: `Today at ${formatTimestampTime(pill.takenAt)}`;
	return { headline: 'Logged', summary };
}

export function buildPillContent({ pills, now }) {
	const loggedDates = new Set(pills.map(getEntryDate));
	const weekDates = listDates(toDate(now), DAYS_PER_WEEK, -1);
	const loggedDayCount = weekDates.filter((date) => loggedDates.has(date)).length;
	const { headline, summary } = describePill(pills, now);
	return {
		icon: 'pill',
		filledSegmentCount: loggedDayCount,
		caption: 'Daily pill',
		headline,
		summary,
		details: [summary, `${loggedDayCount} of the last ${DAYS_PER_WEEK} days`],
	};
}

function getAppearance(themeName) {
	const { gradientStart, gradientEnd, gradientForeground } = THEMES[themeName];
	return { gradientStart, gradientEnd, foregroundColor: gradientForeground, url: TODAY_URL };
}

/** Returns the props of the home-screen widget layouts. */
export function buildWidgetProps(content, themeName) {
	const spokenText = [content.caption, content.headline, ...content.details]
		.map((text) => text.replace(/\.$/, ''))
		.join('. ');
	return { ...content, ...getAppearance(themeName), spokenText };
}

/** Returns the props of the Live Activity layout for the argument of `LiveTimer.startTimer`. */
export function buildLiveTimerProps({ startsAt, endsAt, themeName }) {
	return {
		...getAppearance(themeName),
		accentColor: THEMES[themeName].watchAccent,
		startInstant: Date.parse(startsAt),
		endInstant: Date.parse(endsAt),
		running: { title: 'Wait timer', subtitle: `Ends ${formatTimestampTime(endsAt)}` },
		done: { title: 'Wait time over', subtitle: `Pill logged at ${formatTimestampTime(startsAt)}` },
	};
}
