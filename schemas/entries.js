import { z } from 'zod';

import { INTAKE_KINDS } from '@/constants/entryKinds';

import {
	dateSchema,
	idSchema,
	notesSchema,
	siteSchema,
	symptomsSchema,
	timestampSchema,
} from './fields';

const commonFields = {
	id: idSchema,
	source: z.enum(['phone', 'watch']),
	updatedAt: timestampSchema,
};
const activeFields = { ...commonFields, deletedAt: z.null() };
const tombstoneFields = { ...commonFields, deletedAt: timestampSchema };
const originSchema = z.enum(['app', 'health']);

/** A stored entry that is not deleted. */
export const activeEntrySchema = z.discriminatedUnion('kind', [
	z.object({
		...activeFields,
		kind: z.literal('shot'),
		takenAt: timestampSchema,
		site: siteSchema,
		suggestedSite: siteSchema,
		notes: notesSchema,
		scheduledDate: dateSchema.nullable(),
	}),
	z.object({
		...activeFields,
		kind: z.literal('pill'),
		takenAt: timestampSchema,
		timerEndsAt: timestampSchema,
		timerState: z.enum(['running', 'done', 'cancelled']),
	}),
	z.object({
		...activeFields,
		kind: z.literal('side_effect'),
		at: timestampSchema,
		symptoms: symptomsSchema,
		shotId: idSchema.nullable(),
	}),
	z.object({
		...activeFields,
		kind: z.enum(INTAKE_KINDS),
		at: timestampSchema,
		// INTAKE_RANGES limits what the user enters; an imported health sample can be outside it.
		value: z.number().positive(),
		healthSampleId: z.string().nullable(),
		origin: originSchema,
	}),
]);

export const tombstoneSchema = z.discriminatedUnion('kind', [
	z.object({ ...tombstoneFields, kind: z.enum(['shot', 'pill']), takenAt: timestampSchema }),
	z.object({ ...tombstoneFields, kind: z.literal('side_effect'), at: timestampSchema }),
	z.object({
		...tombstoneFields,
		kind: z.enum(INTAKE_KINDS),
		at: timestampSchema,
		origin: originSchema,
		isSampleMissing: z.boolean().optional(),
	}),
]);
