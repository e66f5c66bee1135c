import { ENTRY_KINDS } from '@/constants/entryKinds';

export const STORAGE_KEYS = {
	schemaVersion: 'schemaVersion',
	regimen: 'regimen',
	settings: 'settings',
	entitlement: 'entitlement',
	healthOutbox: 'healthOutbox',
	dataDeletedAt: 'dataDeletedAt',
	pendingMove: 'pendingMove',
	pendingDeletion: 'pendingDeletion',
};

const PARTITION_KEY_PATTERN = new RegExp(`^entries:(${ENTRY_KINDS.join('|')}):(\\d{4}-\\d\\d)$`);
const QUARANTINE_KEY_PATTERN = /^quarantine:\d+:(.+)$/;

export const getPartitionKey = ({ kind, month }) => `entries:${kind}:${month}`;

/** Returns `{ kind, month }`, or null if `key` is not a partition key. */
export function parsePartitionKey(key) {
	const match = key.match(PARTITION_KEY_PATTERN);
	return match && { kind: match[1], month: match[2] };
}

export const createQuarantineKey = (key) => `quarantine:${Date.now()}:${key}`;

/** Returns the key whose value `key` quarantines, or null if `key` is not a quarantine key. */
export const parseQuarantineKey = (key) => key.match(QUARANTINE_KEY_PATTERN)?.[1] ?? null;

/** Returns whether Delete all data removes `key`. */
export function isUserDataKey(key) {
	const { regimen, settings, pendingMove } = STORAGE_KEYS;
	return (
		[regimen, settings, pendingMove].includes(key) ||
		PARTITION_KEY_PATTERN.test(key) ||
		QUARANTINE_KEY_PATTERN.test(key)
	);
}
