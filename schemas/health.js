import { z } from 'zod';

import { INTAKE_KINDS } from '@/constants/entryKinds';

import { idSchema, timestampSchema } from './fields';

const kindSchema = z.enum(INTAKE_KINDS);

/** Another app's sample, as `HealthStore.read` returns it. */
export const healthSampleSchema = z.object({
	id: idSchema,
	value: z.number().positive(),
	at: timestampSchema,
});

/** The operations that the health store has not yet confirmed, oldest first. */
export const healthOutboxSchema = z.array(
	z.discriminatedUnion('action', [
		z.object({
			action: z.enum(['write', 'delete']),
			kind: kindSchema,
			entryId: idSchema,
			month: z.string(),
			version: z.number(),
		}),
		z.object({ action: z.literal('delete_all'), kind: kindSchema, version: z.number() }),
	]),
);
