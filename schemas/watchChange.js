import { z } from 'zod';

import { INTAKE_RANGES } from '@/constants/limits';
import { SYMPTOM_KINDS } from '@/constants/symptoms';

import { dateSchema, idSchema, siteSchema, timestampSchema } from './fields';
import { entryTimeSchema } from './forms';

const createLogSchema = (type, fields) =>
	z.object({ type: z.literal(type), at: entryTimeSchema, ...fields });

// `at` is the time of the patched entry, which locates its partition.
const createPatchSchema = (type, fields) =>
	z.object({ type: z.literal(type), entryId: idSchema, at: timestampSchema, ...fields });

function createIntakeSchema(kind) {
	const { min, max } = INTAKE_RANGES[kind];
	return createLogSchema(kind, { value: z.number().min(min).max(max) });
}

export const watchChangeSchema = z.object({
	id: idSchema,
	updatedAt: timestampSchema,
	payload: z.discriminatedUnion('type', [
		createLogSchema('shot', { site: siteSchema, suggestedSite: siteSchema }),
		createLogSchema('pill'),
		createLogSchema('side_effect', { symptom: z.enum(SYMPTOM_KINDS) }),
		createIntakeSchema('protein'),
		createIntakeSchema('water'),
		createPatchSchema('cancel_timer'),
		createPatchSchema('answer_question', { scheduledDate: dateSchema }),
	]),
});
