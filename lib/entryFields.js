import { getTimerEnd } from './pillTimer';
import { findPrecedingShotId } from './sideEffects';

// Each function returns the kind-specific fields of a new entry. The writer adds `id`, `source`,
// `updatedAt` and `deletedAt`.

export function buildShotFields({ takenAt, site, suggestedSite, notes = '' }) {
	return { kind: 'shot', takenAt, site, suggestedSite, notes, scheduledDate: null };
}

export function buildPillFields({ takenAt }) {
	return { kind: 'pill', takenAt, timerEndsAt: getTimerEnd(takenAt), timerState: 'running' };
}

export function buildSideEffectFields({ at, symptoms, shots }) {
	return { kind: 'side_effect', at, symptoms, shotId: findPrecedingShotId(shots, at) };
}

export function buildIntakeFields({ kind, at, value }) {
	return { kind, at, value, healthSampleId: null, origin: 'app' };
}
