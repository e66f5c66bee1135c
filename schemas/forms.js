import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { INTAKE_RANGES, MAX_FUTURE_MINUTES } from '@/constants/limits';
import { parseAmount } from '@/lib/amount';
import { formatNumber } from '@/lib/format';
import { getDisplayRange, toStorageValue } from '@/lib/units';

import {
	medicationNameSchema,
	notesSchema,
	siteSchema,
	symptomsSchema,
	timeSchema,
	timestampSchema,
	weekdaySchema,
} from './fields';

/** An entry time that the user enters: at most MAX_FUTURE_MINUTES after the current time. */
export const entryTimeSchema = timestampSchema.refine(
	(timestamp) => Date.parse(timestamp) - Date.now() <= MAX_FUTURE_MINUTES * millisecondsInMinute,
	'This time is in the future. Choose an earlier one.',
);

const regimenFormFields = {
	medName: medicationNameSchema,
	shotWeekday: weekdaySchema,
	shotTime: timeSchema,
};

// The form keeps the weekday and time while the type is a daily pill; the result drops them.
const ignoredFieldSchema = z.any().transform(() => null);

export const regimenFormSchema = z.discriminatedUnion('type', [
	z.object({ ...regimenFormFields, type: z.literal('weekly_shot') }),
	z.object({
		...regimenFormFields,
		type: z.literal('daily_pill'),
		shotWeekday: ignoredFieldSchema,
		shotTime: ignoredFieldSchema,
	}),
]);

export function getRegimenFormValues(regimen) {
	return {
		type: regimen?.type ?? 'weekly_shot',
		medName: regimen?.medName ?? '',
		shotWeekday: regimen?.shotWeekday ?? null,
		shotTime: regimen?.shotTime ?? '08:00',
	};
}

export const shotFormSchema = z.object({
	site: siteSchema,
	time: entryTimeSchema,
	notes: notesSchema,
});

export const pillFormSchema = z.object({ time: entryTimeSchema });

export const sideEffectFormSchema = z.object({ symptoms: symptomsSchema, time: entryTimeSchema });

export function formatRangeMessage(kind, unit) {
	const { min, max } = getDisplayRange(kind, unit);
	return `Enter ${formatNumber(min)} to ${formatNumber(max)} ${unit}`;
}

/** The `amount` field takes text typed in `unit` and yields a value in the storage unit. */
export function createIntakeFormSchema(kind, unit) {
	const { min, max } = INTAKE_RANGES[kind];
	const message = formatRangeMessage(kind, unit);
	return z.object({
		amount: z
			.string()
			.transform(parseAmount)
			.pipe(z.number(message))
			.transform((displayValue) => toStorageValue(displayValue, unit))
			.pipe(z.number().min(min, message).max(max, message)),
		time: entryTimeSchema,
	});
}
