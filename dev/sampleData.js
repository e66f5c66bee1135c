import { SITES } from '@/constants/sites';
import { SYMPTOM_KINDS } from '@/constants/symptoms';
import {
	addDaysToDate,
	getWeekday,
	listDates,
	toDate,
	toDateObject,
	toTimestamp,
} from '@/lib/dates';
import { getEntryInstant } from '@/lib/entries';
import {
	buildIntakeFields,
	buildPillFields,
	buildShotFields,
	buildSideEffectFields,
} from '@/lib/entryFields';
import { roundToTenth } from '@/lib/units';
import { restoreEntries } from '@/storage/backup';

export const SAMPLE_SIZES = {
	twelveWeeks: { label: '12 weeks', dayCount: 84 },
	fiveYears: { label: '5 years (33,000 entries)', dayCount: 1900, maxEntryCount: 33_000 },
};

export const SAMPLE_REGIMEN = {
	id: 'sample-regimen',
	type: 'weekly_shot',
	medName: 'Wegovy',
	shotWeekday: 1,
	shotTime: '08:00',
	createdAt: '2022-01-01T00:00:00.000Z',
};

const SHOT_NOTES = ['', '', 'No bruise this time', '', 'New pen', ''];
const SIDE_EFFECT_PROBABILITY_BY_DAYS_AFTER_SHOT = [0.5, 0.9, 0.65, 0.25, 0.1, 0.03, 0];
const TOTAL_WEIGHT_CHANGE = -4.8;

/** Returns a generator of numbers in [0, 1) that depends only on `seed` (Park–Miller). */
function createRandom(seed) {
	let state = seed;
	return () => {
		state = (state * 48271) % 2147483647;
		return state / 2147483647;
	};
}

function buildDayFields({ date, dayIndex, progress, regimen, random }) {
	const pickItem = (items) => items[Math.floor(random() * items.length)];
	const getTimestamp = (hour) =>
		toTimestamp(toDateObject(date, `${hour}:${Math.floor(random() * 60)}`));
	const buildIntakes = (kind, count, values) =>
		Array.from({ length: count }, (_, index) =>
			buildIntakeFields({
				kind,
				at: getTimestamp(7 + Math.floor((index * 15) / count)),
				value: pickItem(values),
			}),
		);

	const daysAfterShot = (getWeekday(date) - (regimen.shotWeekday ?? 0) + 7) % 7;
	const weight = roundToTenth(91.2 + TOTAL_WEIGHT_CHANGE * progress + (random() - 0.5) * 0.4);
	const fields = [
		...buildIntakes('water', pickItem([7, 8, 9, 10, 11]), [250, 200, 250, 150, 330]),
		...buildIntakes('protein', pickItem([6, 7, 8, 9]), [10, 10, 10, 5, 20]),
		buildIntakeFields({ kind: 'weight', at: getTimestamp(6), value: weight }),
	];
	if (regimen.type === 'daily_pill') {
		fields.push(buildPillFields({ takenAt: getTimestamp(6) }));
	} else if (daysAfterShot === 0) {
		const site = SITES[Math.floor(dayIndex / 7) % SITES.length];
		fields.push(
			buildShotFields({
				takenAt: getTimestamp(8),
				site,
				suggestedSite: site,
				notes: pickItem(SHOT_NOTES),
			}),
		);
	}
	if (random() < SIDE_EFFECT_PROBABILITY_BY_DAYS_AFTER_SHOT[daysAfterShot]) {
		const symptoms = [{ kind: pickItem(SYMPTOM_KINDS.slice(0, 3)), severity: pickItem([1, 1, 2]) }];
		fields.push(buildSideEffectFields({ at: getTimestamp(18), symptoms, shots: [] }));
	}
	return fields;
}

/** Returns about 18 entries a day for the `dayCount` days up to `now`, the latest `maxEntryCount` at most. */
export function buildSampleEntries({
	dayCount,
	maxEntryCount = Infinity,
	regimen = SAMPLE_REGIMEN,
	now = new Date(),
	seed = 2027,
}) {
	const random = createRandom(seed);
	return listDates(addDaysToDate(toDate(now), 1 - dayCount), dayCount)
		.flatMap((date, dayIndex) =>
			buildDayFields({ date, dayIndex, progress: dayIndex / dayCount, regimen, random }).map(
				(fields, index) => ({
					// As long as a UUID, so that stored sizes are realistic.
					id: `sample-${date}-${fields.kind}-${index}`.padEnd(36, '-'),
					source: 'phone',
					updatedAt: new Date(getEntryInstant(fields)).toISOString(),
					deletedAt: null,
					...fields,
				}),
			),
		)
		.filter((entry) => getEntryInstant(entry) <= now)
		.slice(-maxEntryCount);
}

export async function loadSampleData(repositories, sampleSize) {
	const { regimenRepository, settingsRepository } = repositories;
	const regimen = (await regimenRepository.read()) ?? SAMPLE_REGIMEN;
	await restoreEntries(repositories, { entries: buildSampleEntries({ ...sampleSize, regimen }) });
	await settingsRepository.update((settings) => ({
		...settings,
		disclaimerAcceptedAt: settings.disclaimerAcceptedAt ?? new Date().toISOString(),
	}));
	await regimenRepository.write(regimen);
}
