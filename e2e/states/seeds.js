import { buildSampleEntries } from '@/dev/sampleData';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/schemas/backup';
import {
	buildIntake,
	buildPill,
	buildShot,
	buildSideEffect,
	DAILY_REGIMEN,
	FREE_ENTITLEMENT,
	LIFETIME_ENTITLEMENT,
	WEEKLY_REGIMEN,
} from '@/test/builders';

import { FRIDAY_MORNING } from '../app';

export const LONG_NAME = 'Semaglutide injection 2.4 mg per 0.75 mL';
export const LONG_NOTE = 'Stung a little more than usual and left a small mark. '
	.repeat(4)
	.slice(0, 200);

export const SHOTS = [
	buildShot('2026-12-07T08:02:00Z', { site: 'thigh_right' }),
	buildShot('2026-12-14T08:10:00Z', { site: 'arm_left' }),
	buildShot('2026-12-21T07:55:00Z', { site: 'arm_right' }),
	buildShot('2026-12-28T08:20:00Z', { site: 'abdomen_left' }),
	buildShot('2027-01-04T08:04:00Z', { site: 'thigh_left', notes: 'No bruise this time' }),
];

const OTHER_ENTRIES = [
	buildIntake('protein', '2027-01-04T07:45:00Z', 30),
	buildSideEffect('2027-01-04T18:40:00Z', {
		symptoms: [
			{ kind: 'nausea', severity: 1 },
			{ kind: 'fatigue', severity: 2 },
		],
	}),
	buildIntake('weight', '2027-01-06T07:05:00Z', 86.4, {
		origin: 'health',
		healthSampleId: 'scale-1',
	}),
	buildIntake('water', '2027-01-08T07:10:00Z', 1000),
	buildIntake('protein', '2027-01-08T08:30:00Z', 60),
	buildIntake('water', '2027-01-08T09:12:00Z', 250, { source: 'watch' }),
];

const EARLIER_PILLS = ['02', '03', '05', '06', '07'].map((day) =>
	buildPill(`2027-01-${day}T07:02:00Z`),
);

export const WEEKLY_SEED = { entries: [...SHOTS, ...OTHER_ENTRIES] };
export const FREE_SEED = { entitlement: FREE_ENTITLEMENT };
export const LAPSED_SEED = { ...WEEKLY_SEED, ...FREE_SEED };

export const createWeeklySeed = (...entries) => ({ entries: [...WEEKLY_SEED.entries, ...entries] });

export const createDailySeed = (...entries) => ({
	regimen: DAILY_REGIMEN,
	entries: [...OTHER_ENTRIES, ...EARLIER_PILLS, ...entries],
});

export const createSubscriberSeed = (inTrial, expiresAt) => ({
	entitlement: { ...LIFETIME_ENTITLEMENT, productId: 'yearly', inTrial, expiresAt },
});

export const createSampleSeed = (dayCount, regimen = WEEKLY_REGIMEN) => ({
	regimen,
	entries: buildSampleEntries({ dayCount, regimen, now: new Date(FRIDAY_MORNING) }),
});

export const LONG_TEXT_SEED = {
	regimen: { ...WEEKLY_REGIMEN, medName: LONG_NAME },
	entries: [
		buildShot('2025-11-03T08:00:00Z', { site: 'arm_left' }),
		buildShot('2025-11-10T08:00:00Z', { site: 'abdomen_left' }),
		buildShot('2027-01-04T08:04:00Z', { site: 'arm_right', notes: LONG_NOTE }),
	],
};

export const BACKUP_TEXT = JSON.stringify({
	format: BACKUP_FORMAT,
	version: BACKUP_VERSION,
	createdAt: FRIDAY_MORNING,
	regimen: WEEKLY_REGIMEN,
	settings: {},
	entries: WEEKLY_SEED.entries,
});
