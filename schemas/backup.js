import { z } from 'zod';

import { timestampSchema } from './fields';
import { regimenSchema, settingsSchema } from './records';

export const BACKUP_FORMAT = 'weektide-backup';
export const BACKUP_VERSION = 1;

/** The settings that describe the user, not the phone. */
export const backupSettingsSchema = settingsSchema.omit({
	healthLinked: true,
	disclaimerAcceptedAt: true,
	lastBackupAt: true,
});

/** `entries` are validated separately, in slices. */
export const backupSchema = z.object({
	format: z.literal(BACKUP_FORMAT),
	version: z.literal(BACKUP_VERSION),
	createdAt: timestampSchema,
	regimen: regimenSchema,
	settings: backupSettingsSchema,
	entries: z.custom(Array.isArray),
});
