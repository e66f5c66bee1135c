import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { buildIntake, buildPill, buildShot, buildSideEffect } from '@/test/builders';

import { formatCsv } from '../csv';
import { toTombstone } from '../entries';

const TIME = '2027-01-04T08:00:00+01:00';

const readRows = (entries, weightUnit = 'kg') =>
	parse(formatCsv(entries, weightUnit), { bom: true, columns: true });
const readNote = (notes) => readRows([buildShot(TIME, { notes })])[0].notes;

test('the file has a byte order mark, the header and CRLF line endings', () => {
	expect(formatCsv([buildPill(TIME)], 'kg')).toBe(
		`\uFEFFtype,datetime_iso,site,value,unit,symptoms,notes\r\npill,${TIME},,,,,\r\n`,
	);
});

test('rows are ordered by instant and keep their offsets', () => {
	const timestamps = ['2027-01-11T08:00:00+11:00', '2027-01-10T20:00:00-08:00'];
	const entries = timestamps.map((takenAt) => buildPill(takenAt)).reverse();

	expect(readRows(entries).map((row) => row.datetime_iso)).toEqual(timestamps);
});

test('a deleted entry is left out', () => {
	expect(readRows([toTombstone(buildShot(TIME), TIME)])).toEqual([]);
});

test.each([
	['kg', '70.0'],
	['lb', '154.3'],
])('weight is written in %s to one decimal', (unit, value) => {
	expect(readRows([buildIntake('weight', TIME, 70)], unit)).toMatchObject([{ value, unit }]);
});

test('symptoms are written as kind:severity pairs', () => {
	const symptoms = [
		{ kind: 'nausea', severity: 2 },
		{ kind: 'fatigue', severity: 1 },
	];

	expect(readRows([buildSideEffect(TIME, { symptoms })])[0].symptoms).toBe('nausea:2;fatigue:1');
});

test.each(['a, b', 'said "ouch"', 'line 1\nline 2', 'line 1\r\nline 2', 'öm på låret 💉'])(
	'the note %j reads back unchanged',
	(notes) => {
		expect(readNote(notes)).toBe(notes);
	},
);

test.each(['=1+1', '+46', '-5 kg', '@home', '=SUM(A1)\nsecond line'])(
	'the note %j is marked as text',
	(notes) => {
		expect(readNote(notes)).toBe(`'${notes}`);
	},
);

test('any note that starts with a letter reads back unchanged', () => {
	const characterArbitrary = fc.constantFrom(...',";\'\n\r\t =aé💉');

	fc.assert(
		fc.property(fc.string({ unit: characterArbitrary }), (text) => {
			expect(readNote(`a${text}`)).toBe(`a${text}`);
		}),
		{ seed: 2027, numRuns: 300 },
	);
});
