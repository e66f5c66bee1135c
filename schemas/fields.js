import { z } from 'zod';

import { MAX_MEDICATION_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import { SITES } from '@/constants/sites';
import { SYMPTOM_KINDS } from '@/constants/symptoms';

export const idSchema = z.string().min(1).max(200);
export const timestampSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });
export const siteSchema = z.enum(SITES);
export const weekdaySchema = z.int('Choose your shot day').min(0).max(6);

export const medicationNameSchema = z
	.string()
	.trim()
	.min(1, 'Enter the name of your medication')
	.max(MAX_MEDICATION_NAME_LENGTH, `Use ${MAX_MEDICATION_NAME_LENGTH} characters or fewer`);

export const notesSchema = z
	.string()
	.trim()
	.max(MAX_NOTES_LENGTH, `Use ${MAX_NOTES_LENGTH} characters or fewer`);

export const symptomsSchema = z
	.array(z.object({ kind: z.enum(SYMPTOM_KINDS), severity: z.int().min(1).max(3) }))
	.min(1, 'Choose at least one side effect');
