import { FREE_THEME_NAME } from '@/constants/themes';

import { listDates, toDate, toDateObject } from './dates';
import { getActiveThemeName, getProAccessEnd, hasProAccess } from './entitlement';
import { getLatestEntry } from './entries';
import { getRunningPill } from './pillTimer';
import { suggestSite } from './siteRotation';
import { buildPillContent, buildShotContent, buildWidgetProps, MESSAGES } from './widgetContent';

export const TIMELINE_DAY_COUNT = 56;

/** Returns the Dates at which the content can change: `now` first, the timeline's end last. */
function listChangeTimes({ entitlement, pills, now }) {
	const midnights = listDates(toDate(now), TIMELINE_DAY_COUNT + 1).map((date) =>
		toDateObject(date, '00:00').getTime(),
	);
	const proAccessEnd = getProAccessEnd(entitlement);
	const runningPill = getRunningPill(pills, now);
	const instants = [
		now.getTime(),
		...midnights,
		// Access includes its last instant.
		...(proAccessEnd ? [proAccessEnd.getTime() + 1] : []),
		...(runningPill ? [Date.parse(runningPill.timerEndsAt)] : []),
	];
	return [...new Set(instants)]
		.filter((instant) => instant >= now && instant <= midnights.at(-1))
		.sort((first, second) => first - second)
		.map((instant) => new Date(instant));
}

const hasEqualProps = (first, second) =>
	JSON.stringify(first?.props) === JSON.stringify(second.props);

/**
 * Returns `[{ startsAt, props }]`, oldest first, for the result of readSnapshot. An item is shown
 * until the next one starts. The last item holds no date-dependent content, so it is never wrong.
 */
export function buildWidgetTimeline(snapshot) {
	const { regimen, entitlement, shots, isLastShotKnown, pills } = snapshot;
	const lastShot = getLatestEntry(shots);
	const suggestedSite = suggestSite(shots);

	function buildContent(now, isLastItem) {
		if (!regimen) {
			return MESSAGES.notSetUp;
		}
		if (!hasProAccess(entitlement, now)) {
			return MESSAGES.locked;
		}
		if (isLastItem) {
			return MESSAGES.expired;
		}
		if (regimen.type === 'daily_pill') {
			return buildPillContent({ pills, now });
		}
		return isLastShotKnown
			? buildShotContent({ shotWeekday: regimen.shotWeekday, lastShot, suggestedSite, now })
			: MESSAGES.unreadable;
	}

	return listChangeTimes(snapshot)
		.map((now, index, times) => ({
			startsAt: now.toISOString(),
			props: buildWidgetProps(
				buildContent(now, index === times.length - 1),
				getActiveThemeName({ ...snapshot, now }),
			),
		}))
		.filter((item, index, items) => !hasEqualProps(items[index - 1], item));
}

/** Returns the props that `timeline` shows at `now`. An empty timeline shows the not-set-up state. */
export function getWidgetPropsAt(timeline, now) {
	// The first item also covers a clock that was set back.
	const item = timeline.findLast(({ startsAt }) => Date.parse(startsAt) <= now) ?? timeline[0];
	return item?.props ?? buildWidgetProps(MESSAGES.notSetUp, FREE_THEME_NAME);
}
