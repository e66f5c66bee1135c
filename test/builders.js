import { getTimerEnd } from '@/lib/pillTimer';

let entryCount = 0;

function buildEntry(timestamp, fields) {
	entryCount += 1;
	return {
		id: `entry-${entryCount}`,
		source: 'phone',
		updatedAt: new Date(timestamp).toISOString(),
		deletedAt: null,
		...fields,
	};
}

export function buildShot(takenAt, overrides) {
	return buildEntry(takenAt, {
		kind: 'shot',
		takenAt,
		site: 'abdomen_left',
		suggestedSite: 'abdomen_left',
		notes: '',
		scheduledDate: null,
		...overrides,
	});
}

export function buildPill(takenAt, overrides) {
	return buildEntry(takenAt, {
		kind: 'pill',
		takenAt,
		timerEndsAt: getTimerEnd(takenAt),
		timerState: 'running',
		...overrides,
	});
}

export function buildSideEffect(at, overrides) {
	return buildEntry(at, {
		kind: 'side_effect',
		at,
		symptoms: [{ kind: 'nausea', severity: 1 }],
		shotId: null,
		...overrides,
	});
}

export function buildIntake(kind, at, value, overrides) {
	return buildEntry(at, { kind, at, value, healthSampleId: null, origin: 'app', ...overrides });
}

export const WEEKLY_REGIMEN = {
	id: 'regimen-1',
	type: 'weekly_shot',
	medName: 'Wegovy',
	shotWeekday: 1,
	shotTime: '08:00',
	createdAt: '2026-10-01T12:00:00.000Z',
};

export const DAILY_REGIMEN = {
	...WEEKLY_REGIMEN,
	type: 'daily_pill',
	medName: 'Rybelsus',
	shotWeekday: null,
	shotTime: null,
};

export const LIFETIME_ENTITLEMENT = {
	isPro: true,
	productId: 'lifetime',
	expiresAt: null,
	inTrial: false,
	lastCheckedAt: '2026-10-01T12:00:00.000Z',
};

export const FREE_ENTITLEMENT = { ...LIFETIME_ENTITLEMENT, isPro: false, productId: null };
