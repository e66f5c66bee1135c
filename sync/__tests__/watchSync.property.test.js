import fc from 'fast-check';

import { getEntryTime, getTimeField } from '@/lib/entries';
import { getPillTimeChanges } from '@/lib/pillTimer';
import changes from '@/test/fixtures/watch/changes.json';
import { createPhone, launchPhone } from '@/test/fixtures/watch/phone';

const SEED = 20270111;
const RUN_COUNT = 1000;
const START_TIME = '2027-01-31T23:45:00Z';
const STEP_MILLISECONDS = 60_000;
const EDITED_TIMES = ['2026-11-20T08:00:00Z', '2026-12-20T08:00:00Z', '2027-01-20T08:00:00Z'];

const selectItem = (items, index) => items[index % items.length];

class InjectedError extends Error {}

/**
 * A phone, a watch queue and a network that keeps every sent change, so that any of them can arrive
 * at any time, any number of times. `expectedTimesById` models the entries that should exist.
 */
async function createSimulation() {
	let phone = await createPhone('noShot');
	const { keyValueStore, watchBridge } = phone;
	const sentChanges = [];
	const expectedTimesById = new Map();

	const createChange = (payload) => ({
		id: `change-${sentChanges.length}`,
		updatedAt: new Date().toISOString(),
		payload,
	});

	async function selectStoredEntry(index) {
		const entries = await phone.readEntries();
		return selectItem(entries, index);
	}

	/** Runs the sync module while the next call of `target[methodName]` fails. */
	async function runWithFailure(target, methodName, isEffectApplied) {
		const method = target[methodName];
		target[methodName] = async (...parameters) => {
			target[methodName] = method;
			if (isEffectApplied) {
				await method(...parameters);
			}
			throw new InjectedError(`${methodName} failed`);
		};
		await phone.watchSync.run().catch((error) => expect(error).toBeInstanceOf(InjectedError));
		target[methodName] = method;
	}

	const steps = {
		logOnWatch(index) {
			const { payload } = changes[selectItem(['shot', 'pill', 'water', 'sideEffect'], index)];
			const change = createChange({ ...payload, at: new Date().toISOString() });
			sentChanges.push(change);
			expectedTimesById.set(change.id, change.payload.at);
		},
		cancelOnWatch(index) {
			const pillChanges = sentChanges.filter(({ payload }) => payload.type === 'pill');
			const pillChange = selectItem(pillChanges, index);
			if (pillChange) {
				const { id: entryId, payload } = pillChange;
				sentChanges.push(createChange({ type: 'cancel_timer', entryId, at: payload.at }));
			}
		},
		deliver(index) {
			if (sentChanges.length > 0) {
				watchBridge.pendingChanges.push(selectItem(sentChanges, index));
			}
		},
		sync: () => phone.watchSync.run(),
		syncWithFailedWrite: (index) => runWithFailure(keyValueStore, 'setItem', index % 2 === 0),
		syncWithFailedAcknowledgement: () => runWithFailure(watchBridge, 'acknowledgeChange', false),
		async editOnPhone(index) {
			const entry = await selectStoredEntry(index);
			if (entry) {
				const time = selectItem(EDITED_TIMES, index);
				const fields =
					entry.kind === 'pill'
						? getPillTimeChanges(entry, time)
						: { [getTimeField(entry.kind)]: time };
				await phone.entryRepository.updateEntry(entry, fields);
				expectedTimesById.set(entry.id, time);
			}
		},
		async deleteOnPhone(index) {
			const entry = await selectStoredEntry(index);
			if (entry) {
				await phone.entryRepository.deleteEntry(entry);
				expectedTimesById.delete(entry.id);
			}
		},
		async deleteAllData() {
			await phone.database.deleteUserData(new Date().toISOString());
			expectedTimesById.clear();
		},
		restartPhone() {
			phone = launchPhone(keyValueStore, watchBridge);
		},
	};

	const listUnacknowledged = () =>
		sentChanges.filter(({ id }) => !watchBridge.acknowledgedIds.includes(id));

	async function assertStoredEntries() {
		const entries = await phone.readEntries();
		const actual = entries.map((entry) => [entry.id, getEntryTime(entry)]);
		expect(actual.sort()).toEqual([...expectedTimesById].sort());
	}

	async function assertConvergence() {
		// The watch resends only what is unacknowledged, so an early acknowledgement loses an entry.
		await phone.deliverChanges(...listUnacknowledged());
		expect(listUnacknowledged()).toEqual([]);
		await assertStoredEntries();

		steps.restartPhone();
		await phone.deliverChanges(...[...sentChanges].reverse());
		await assertStoredEntries();
	}

	return { steps, assertConvergence };
}

const STEP_WEIGHTS = {
	logOnWatch: 8,
	cancelOnWatch: 3,
	deliver: 14,
	sync: 8,
	syncWithFailedWrite: 3,
	syncWithFailedAcknowledgement: 2,
	editOnPhone: 5,
	deleteOnPhone: 4,
	deleteAllData: 1,
	restartPhone: 3,
};

const stepArbitrary = fc.oneof(
	...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
		weight,
		arbitrary: fc.tuple(fc.constant(name), fc.nat(59)),
	})),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('no entry is lost, doubled or revived by duplicated, delayed and reordered changes', async () => {
	const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
	await fc.assert(
		fc.asyncProperty(stepsArbitrary, async (stepList) => {
			jest.setSystemTime(new Date(START_TIME));
			const { steps, assertConvergence } = await createSimulation();
			for (const [name, index] of stepList) {
				jest.advanceTimersByTime(STEP_MILLISECONDS);
				await steps[name](index);
			}
			await assertConvergence();
		}),
		{ seed: SEED, numRuns: RUN_COUNT },
	);
});
