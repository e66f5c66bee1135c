import { z } from 'zod';

import { FREE_THEME_NAME, THEME_NAMES } from '@/constants/themes';

import {
	idSchema,
	medicationNameSchema,
	timeSchema,
	timestampSchema,
	weekdaySchema,
} from './fields';

const regimenFields = { id: idSchema, medName: medicationNameSchema, createdAt: timestampSchema };

export const regimenSchema = z.discriminatedUnion('type', [
	z.object({
		...regimenFields,
		type: z.literal('weekly_shot'),
		shotWeekday: weekdaySchema,
		shotTime: timeSchema,
	}),
	z.object({
		...regimenFields,
		type: z.literal('daily_pill'),
		shotWeekday: z.null(),
		shotTime: z.null(),
	}),
]);

export const settingsSchema = z.object({
	eveningReminder: timeSchema.default('20:00'),
	morningReminder: timeSchema.default('08:00'),
	pillReminder: timeSchema.nullable().default(null),
	checkInsEnabled: z.boolean().default(true),
	weightUnit: z.enum(['kg', 'lb']).default('kg'),
	theme: z.enum(THEME_NAMES).default(FREE_THEME_NAME),
	healthLinked: z.boolean().default(false),
	disclaimerAcceptedAt: timestampSchema.nullable().default(null),
	lastBackupAt: timestampSchema.nullable().default(null),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export const entitlementSchema = z.object({
	isPro: z.boolean(),
	productId: z.enum(['yearly', 'monthly', 'lifetime']).nullable(),
	expiresAt: timestampSchema.nullable(),
	inTrial: z.boolean(),
	lastCheckedAt: timestampSchema,
});
