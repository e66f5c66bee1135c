import { createSerialQueue, withTimeout } from '@/lib/async';
import { combineSubscriptions } from '@/lib/emitter';
import { isTombstone } from '@/lib/entries';
import { attemptEach } from '@/lib/health';
import {
	addOperations,
	buildOperations,
	getSampleVersion,
	removeOperation,
} from '@/lib/healthOutbox';

import { isHealthLinked } from './healthLink';

/** Records changes to the user's intake entries in the outbox, and applies it to the health store. */
export function createHealthOutboxSync({ services: { healthStore }, repositories }) {
	const { entryRepository, healthOutboxRepository, settingsRepository } = repositories;
	const enqueueTask = createSerialQueue();
	// Operations stay here until the outbox is stored, so that a failed storage write loses none.
	const unstoredOperations = [];

	const storeOperations = () =>
		enqueueTask(async () => {
			const operations = [...unstoredOperations];
			await healthOutboxRepository.resetIfCorrupt();
			if (operations.length > 0 && (await isHealthLinked(repositories))) {
				await healthOutboxRepository.update((outbox) => addOperations(outbox, operations));
			}
			unstoredOperations.splice(0, operations.length);
		});

	const completeOperation = (operation) =>
		healthOutboxRepository.update((outbox) => removeOperation(outbox, operation));

	async function writeSample({ entryId, kind, month }) {
		const entry = await entryRepository.findEntry({ id: entryId, kind, month });
		if (!entry || isTombstone(entry)) {
			return;
		}
		const options = { at: entry.at, entryId, version: getSampleVersion(entry) };
		const request = healthStore.write(kind, entry.value, options);
		await entryRepository.patchHealthSampleId(
			entry,
			await withTimeout(request, 'healthStore.write'),
		);
	}

	async function applyOperation(operation) {
		const { action, kind, entryId } = operation;
		if (action === 'delete_all') {
			await withTimeout(healthStore.deleteAll(kind), 'healthStore.deleteAll');
		} else if (action === 'delete') {
			await withTimeout(healthStore.delete(kind, entryId), 'healthStore.delete');
		} else if (await isHealthLinked(repositories)) {
			await writeSample(operation);
		}
		await completeOperation(operation);
	}

	async function applyOperationsOfKind(operations) {
		// A 'delete_all' is always first, and must succeed before newer samples are written.
		const deleteAllOperation = operations.find(({ action }) => action === 'delete_all');
		if (deleteAllOperation) {
			await applyOperation(deleteAllOperation);
		}
		const entryOperations = operations.filter((operation) => operation !== deleteAllOperation);
		await attemptEach(entryOperations, applyOperation);
	}

	async function discardWrites(shouldDiscardKind) {
		await healthOutboxRepository.update((outbox) => {
			const remainingOperations = outbox.filter(
				({ action, kind }) => action !== 'write' || !shouldDiscardKind(kind),
			);
			return remainingOperations.length === outbox.length ? outbox : remainingOperations;
		});
	}

	async function run() {
		await storeOperations();
		if (!(await isHealthLinked(repositories))) {
			await discardWrites(() => true);
		}
		const outbox = await healthOutboxRepository.read();
		if (outbox.length === 0) {
			return;
		}
		const { writableKinds } = await withTimeout(healthStore.getAccess(), 'healthStore.getAccess');
		// A deletion of a denied kind stays queued until the user allows that kind again.
		await discardWrites((kind) => !writableKinds.includes(kind));
		await attemptEach(writableKinds, (kind) =>
			applyOperationsOfKind(outbox.filter((operation) => operation.kind === kind)),
		);
	}

	function subscribe(requestRun) {
		function recordChanges(event) {
			const operations = buildOperations(event);
			if (operations.length > 0) {
				unstoredOperations.push(...operations);
				// Stored at once, because the active run may be waiting for the health store. A failure
				// is retried and reported by the requested run.
				storeOperations().then(requestRun, requestRun);
			}
		}
		return combineSubscriptions([
			entryRepository.subscribe(recordChanges),
			settingsRepository.subscribe(requestRun),
		]);
	}

	return { name: 'healthOutbox', run, subscribe };
}
