import { timestampSchema } from '@/schemas/fields';
import { healthOutboxSchema } from '@/schemas/health';
import {
	DEFAULT_SETTINGS,
	entitlementSchema,
	regimenSchema,
	settingsSchema,
} from '@/schemas/records';

import { createDatabase } from './database';
import { createEntryRepository } from './entryRepository';
import { STORAGE_KEYS } from './keys';
import { createRecordRepository } from './recordRepository';

/** Creates every repository over `keyValueStore`, which has AsyncStorage's interface. */
export function createRepositories(keyValueStore) {
	const database = createDatabase(keyValueStore);
	const createRecord = (key, schema, defaultValue) =>
		createRecordRepository({ database, key, schema, defaultValue });

	return {
		database,
		entryRepository: createEntryRepository(database),
		regimenRepository: createRecord(STORAGE_KEYS.regimen, regimenSchema),
		settingsRepository: createRecord(STORAGE_KEYS.settings, settingsSchema, DEFAULT_SETTINGS),
		entitlementRepository: createRecord(STORAGE_KEYS.entitlement, entitlementSchema),
		healthOutboxRepository: createRecord(STORAGE_KEYS.healthOutbox, healthOutboxSchema, []),
		deletionTimeRepository: createRecord(STORAGE_KEYS.dataDeletedAt, timestampSchema),
	};
}
