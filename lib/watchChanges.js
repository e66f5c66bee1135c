import { DEFAULT_SEVERITY } from '@/constants/symptoms';

import { isTombstone } from './entries';
import {
	buildIntakeFields,
	buildPillFields,
	buildShotFields,
	buildSideEffectFields,
} from './entryFields';
import { getOffScheduleQuestion } from './schedule';

// A watch change either logs an entry, which takes the change's id, or patches an existing one.

/** The kind of entry that each type of patch applies to. */
export const PATCHED_KINDS = { cancel_timer: 'pill', answer_question: 'shot' };

export const isPatch = (change) => change.payload.type in PATCHED_KINDS;

function buildEntryFields({ type, at, site, suggestedSite, symptom, value }, shots) {
	switch (type) {
		case 'shot':
			return buildShotFields({ takenAt: at, site, suggestedSite });
		case 'pill':
			return buildPillFields({ takenAt: at });
		case 'side_effect':
			return buildSideEffectFields({
				at,
				symptoms: [{ kind: symptom, severity: DEFAULT_SEVERITY }],
				shots,
			});
		default:
			return buildIntakeFields({ kind: type, at, value });
	}
}

/** Returns the entry that the change logs. A side effect is linked to one of `shots`. */
export function buildWatchEntry({ id, updatedAt, payload }, shots = []) {
	return { id, source: 'watch', updatedAt, deletedAt: null, ...buildEntryFields(payload, shots) };
}

function isOpenAnswer(scheduledDate, shot, regimen) {
	const question =
		regimen?.type === 'weekly_shot' &&
		getOffScheduleQuestion({ shotWeekday: regimen.shotWeekday, lastShot: shot });
	return Boolean(question) && [question.yesDate, question.noDate].includes(scheduledDate);
}

/** Returns the fields that the patch sets on the stored `entry`, or null if it no longer applies. */
export function getPatchedFields({ updatedAt, payload }, entry, regimen) {
	if (!entry || isTombstone(entry) || Date.parse(updatedAt) <= Date.parse(entry.updatedAt)) {
		return null;
	}
	if (payload.type === 'cancel_timer') {
		return entry.timerState === 'running' ? { timerState: 'cancelled' } : null;
	}
	const { scheduledDate } = payload;
	return isOpenAnswer(scheduledDate, entry, regimen) ? { scheduledDate } : null;
}
