import { INTAKE_KINDS } from '@/constants/entryKinds';

import { getEntryLocator, isTombstone } from './entries';

/** Returns the version of the sample of `entry`. It increases with every edit and restoration. */
export const getSampleVersion = (entry) => Date.parse(entry.updatedAt);

function getAction({ previous, current }, writer) {
	if (current.origin !== 'app' || writer === 'health') {
		return null;
	}
	if (isTombstone(current)) {
		return previous && !isTombstone(previous) ? 'delete' : null;
	}
	return writer === 'backup' ? null : 'write';
}

/** Returns the outbox operations for an entry repository event. */
export function buildOperations({ changes, writer }) {
	return changes.flatMap((change) => {
		const action = getAction(change, writer);
		if (!action) {
			return [];
		}
		const { id, kind, month } = getEntryLocator(change.current);
		return [{ action, kind, entryId: id, month, version: getSampleVersion(change.current) }];
	});
}

/** Returns the operations that delete every sample that the app wrote. */
export function buildDeleteAllOperations(now) {
	return INTAKE_KINDS.map((kind) => ({ action: 'delete_all', kind, version: now.getTime() }));
}

const getTarget = ({ kind, entryId = '' }) => `${kind}:${entryId}`;

/** Returns `outbox` with `operations` appended. Only the latest operation on an entry is kept. */
export function addOperations(outbox, operations) {
	const operationsByTarget = new Map();
	for (const operation of [...outbox, ...operations]) {
		operationsByTarget.set(getTarget(operation), operation);
	}
	return [...operationsByTarget.values()];
}

/** Returns `outbox` without `operation`. A newer operation on the same entry stays. */
export function removeOperation(outbox, operation) {
	return outbox.filter(
		(other) => getTarget(other) !== getTarget(operation) || other.version !== operation.version,
	);
}
