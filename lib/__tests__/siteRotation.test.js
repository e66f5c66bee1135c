import fc from 'fast-check';

import { SITES } from '@/constants/sites';
import { buildShot } from '@/test/builders';

import { suggestSite } from '../siteRotation';

const buildShotOnDay = (site, dayIndex) =>
	buildShot(new Date(Date.UTC(2026, 0, dayIndex)).toISOString(), { site });

test('the first suggestion is the left abdomen', () => {
	expect(suggestSite([])).toBe('abdomen_left');
});

test('a never-used site comes before every used one', () => {
	expect(suggestSite(SITES.slice(0, 5).map(buildShotOnDay))).toBe('arm_right');
});

test('a site is ranked by its latest use', () => {
	expect(suggestSite([buildShotOnDay('abdomen_left', 10), ...SITES.map(buildShotOnDay)])).toBe(
		'abdomen_right',
	);
});

test('uses are compared by instant, not by their text', () => {
	const shots = [
		...SITES.slice(2).map((site) => buildShot('2027-02-01T08:00:00Z', { site })),
		buildShot('2027-01-10T20:00:00-08:00', { site: 'abdomen_left' }),
		buildShot('2027-01-11T08:00:00+11:00', { site: 'abdomen_right' }),
	];

	expect(suggestSite(shots)).toBe('abdomen_right');
});

test('after any history, following the suggestion uses all six sites before one repeats', () => {
	const shotArbitrary = fc
		.tuple(fc.constantFrom(...SITES), fc.nat(300))
		.map(([site, day]) => buildShotOnDay(site, day));

	fc.assert(
		fc.property(fc.array(shotArbitrary, { maxLength: 40 }), (history) => {
			const newShots = [];
			for (let index = 0; index < SITES.length; index += 1) {
				newShots.push(buildShotOnDay(suggestSite([...newShots, ...history]), 400 + index));
			}
			expect(newShots.map(({ site }) => site).sort()).toEqual([...SITES].sort());
		}),
		{ seed: 2027, numRuns: 300 },
	);
});
