import { buildPill, buildShot } from '@/test/builders';

import { pressButton } from '../app';
import {
	createDailySeed,
	createWeeklySeed,
	FREE_SEED,
	LAPSED_SEED,
	LONG_NAME,
	LONG_TEXT_SEED,
	WEEKLY_SEED,
} from './seeds';

const RUNNING_SEED = createDailySeed(buildPill('2027-01-08T09:21:37Z'));
const FINISHED_SEED = createDailySeed(buildPill('2027-01-08T07:02:00Z'));

const pressLogPill = (page) => pressButton(page, 'Log pill');

export const TODAY_STATES = {
	'today-days-left': { seed: WEEKLY_SEED, text: '3 days' },
	'today-no-shot': { seed: {}, text: 'No shot logged yet' },
	'today-due': { seed: WEEKLY_SEED, now: '2027-01-11T07:30:00Z', text: 'Usual time 8:00 AM' },
	'today-overdue': { seed: WEEKLY_SEED, now: '2027-01-12T07:30:00Z', text: 'Overdue 1 day' },
	'today-logged': {
		seed: createWeeklySeed(buildShot('2027-01-11T08:04:00Z', { site: 'abdomen_right' })),
		now: '2027-01-11T09:00:00Z',
		text: '7 days',
	},
	'today-off-schedule': {
		seed: createWeeklySeed(buildShot('2027-01-10T20:05:00Z', { site: 'abdomen_right' })),
		now: '2027-01-10T20:10:00Z',
		text: 'Was this your shot for Monday, Jan 11?',
	},
	'today-free': { seed: FREE_SEED, text: '3 days' },
	'today-lapsed': { seed: LAPSED_SEED, text: 'Logging is paused without Pro' },
	'today-long-name': { seed: LONG_TEXT_SEED, now: '2027-01-24T09:00:00Z', text: 'Overdue 13 days' },
	'today-damaged': {
		seed: { ...WEEKLY_SEED, rawValues: { 'entries:shot:2027-01': '[{"id":' } },
		text: 'Your last shot couldn’t be loaded',
	},
	'today-undo': {
		seed: WEEKLY_SEED,
		act: (page) => pressButton(page, /^Log 250 ml water/),
		text: 'Water logged · 250 ml',
	},

	'pill-not-logged': { seed: createDailySeed(), text: 'Not logged today' },
	'pill-running': { seed: RUNNING_SEED, text: 'Wait ends 9:51 AM' },
	'pill-wait-over': { seed: FINISHED_SEED, text: 'Wait time over' },
	'pill-cancelled': {
		seed: createDailySeed(buildPill('2027-01-08T09:21:00Z', { timerState: 'cancelled' })),
		text: /timer cancelled/,
	},
	'pill-second': { seed: FINISHED_SEED, act: pressLogPill, text: 'Log another pill?' },
	'pill-replace': { seed: RUNNING_SEED, act: pressLogPill, text: 'Replace the running timer?' },
	'pill-notifications-off': {
		seed: {
			...RUNNING_SEED,
			regimen: { ...RUNNING_SEED.regimen, medName: LONG_NAME },
			permission: 'denied',
		},
		text: /No alert will arrive/,
	},
};
