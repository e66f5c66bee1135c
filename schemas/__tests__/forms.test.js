import { toTimestamp } from '@/lib/dates';

import {
	createIntakeFormSchema,
	entryTimeSchema,
	regimenFormSchema,
	shotFormSchema,
} from '../forms';

const getMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;
const getAmountSchema = (kind, unit) => createIntakeFormSchema(kind, unit).shape.amount;

test.each([
	['protein', 'g', '1'],
	['protein', 'g', '300'],
	['water', 'ml', '50'],
	['water', 'ml', '3,000'],
	['weight', 'kg', '20'],
	['weight', 'kg', '400'],
	['weight', 'lb', '44.1'],
	['weight', 'lb', '881.8'],
])('%s in %s accepts %j', (kind, unit, text) => {
	expect(getMessage(getAmountSchema(kind, unit), text)).toBeUndefined();
});

test.each([
	['protein', 'g', '0', 'Enter 1 to 300 g'],
	['protein', 'g', '301', 'Enter 1 to 300 g'],
	['protein', 'g', '', 'Enter 1 to 300 g'],
	['protein', 'g', 'abc', 'Enter 1 to 300 g'],
	['protein', 'g', '-5', 'Enter 1 to 300 g'],
	['protein', 'g', '1e2', 'Enter 1 to 300 g'],
	['water', 'ml', '49', 'Enter 50 to 3,000 ml'],
	['weight', 'kg', '400.1', 'Enter 20 to 400 kg'],
	['weight', 'lb', '44', 'Enter 44.1 to 881.8 lb'],
])('%s in %s rejects %j with "%s"', (kind, unit, text, expected) => {
	expect(getMessage(getAmountSchema(kind, unit), text)).toBe(expected);
});

test('pounds are converted to kilograms', () => {
	expect(getAmountSchema('weight', 'lb').parse('151')).toBeCloseTo(68.4924, 4);
});

test.each([
	[4, true],
	[6, false],
])('a time %i minutes ahead is accepted: %s', (minuteCount, expected) => {
	expect(
		entryTimeSchema.safeParse(toTimestamp(new Date(Date.now() + minuteCount * 60_000))).success,
	).toBe(expected);
});

test.each([
	[200, true],
	[201, false],
])('a note of %i characters is accepted: %s', (length, expected) => {
	expect(shotFormSchema.shape.notes.safeParse('a'.repeat(length)).success).toBe(expected);
});

describe('regimenFormSchema', () => {
	const values = { type: 'weekly_shot', medName: 'Wegovy', shotWeekday: 1, shotTime: '08:00' };

	test.each([
		['   ', 'Enter the name of your medication'],
		['a'.repeat(41), 'Use 40 characters or fewer'],
	])('rejects the name %j', (medName, expected) => {
		expect(getMessage(regimenFormSchema, { ...values, medName })).toBe(expected);
	});

	test('drops the weekday and time of a daily pill', () => {
		expect(regimenFormSchema.parse({ ...values, type: 'daily_pill' })).toMatchObject({
			shotWeekday: null,
			shotTime: null,
		});
	});
});
