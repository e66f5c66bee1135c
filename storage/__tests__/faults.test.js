import { buildSampleEntries } from '@/dev/sampleData';
import { buildIntake, buildShot } from '@/test/builders';
import { createFaultyStore } from '@/test/faultyStore';
import { readLog } from '@/test/readLog';
import { createSeededStore } from '@/test/seedStorage';

import { restoreEntries } from '../backup';
import { createRepositories } from '../repositories';

const NOW = new Date('2027-01-08T09:30:00Z');
const SHOT = buildShot('2027-01-05T08:00:00Z');
const WATER = buildIntake('water', '2027-01-08T09:00:00Z', 250);
const SEED = { entries: [SHOT, ...buildSampleEntries({ dayCount: 10, now: NOW, seed: 1 })] };
const BACKUP = {
	entries: [
		{ ...SHOT, takenAt: '2026-11-02T08:00:00Z', updatedAt: NOW.toISOString() },
		...buildSampleEntries({ dayCount: 3, now: new Date('2026-12-01T23:00:00Z'), seed: 2 }),
	],
};

const ATOMIC_OPERATIONS = {
	save: ({ entryRepository }) => entryRepository.createEntry(WATER),
	'edit across months': ({ entryRepository }) =>
		entryRepository.updateEntry(SHOT, { takenAt: '2026-11-02T08:00:00Z' }),
	delete: ({ entryRepository }) => entryRepository.deleteEntry(SHOT),
	'Delete all': ({ database }) => database.deleteUserData(NOW.toISOString()),
};

const restoreBackup = (repositories) => restoreEntries(repositories, BACKUP);

beforeAll(() => jest.useFakeTimers({ now: NOW }));

async function readState(repositories) {
	return {
		regimen: await repositories.regimenRepository.read(),
		entries: await readLog(repositories),
	};
}

async function runWithFault(runOperation, faultOptions) {
	const keyValueStore = await createSeededStore(SEED);
	const faultyStore = createFaultyStore(keyValueStore, faultOptions);
	const repositories = createRepositories(faultyStore);
	const [{ status }] = await Promise.allSettled([runOperation(repositories)]);
	return {
		status,
		repositories,
		writeCount: faultyStore.getWriteCount(),
		relaunch: () => createRepositories(keyValueStore),
	};
}

/** Returns the state without any fault, and the result of `fault` at each write in turn. */
async function runAtEachWrite(runOperation, fault) {
	const cleanRun = await runWithFault(runOperation, { fault: 'reject', failingWriteIndex: -1 });
	const faultyRuns = [];
	for (let failingWriteIndex = 0; failingWriteIndex < cleanRun.writeCount; failingWriteIndex += 1) {
		faultyRuns.push(await runWithFault(runOperation, { fault, failingWriteIndex }));
	}
	expect(faultyRuns.map(({ status }) => status)).toEqual(
		Array(Math.max(cleanRun.writeCount, 1)).fill('rejected'),
	);
	return { completeState: await readState(cleanRun.repositories), faultyRuns };
}

describe.each(['reject', 'lateError', 'crash'])('a "%s" fault at each write', (fault) => {
	test.each(Object.keys(ATOMIC_OPERATIONS))(
		'leaves "%s" complete or not begun after a relaunch',
		async (name) => {
			const initialState = await readState(createRepositories(await createSeededStore(SEED)));

			const { completeState, faultyRuns } = await runAtEachWrite(ATOMIC_OPERATIONS[name], fault);

			for (const { relaunch } of faultyRuns) {
				expect([initialState, completeState]).toContainEqual(await readState(relaunch()));
			}
		},
	);

	test('loses and doubles no entry during a restore', async () => {
		const { faultyRuns } = await runAtEachWrite(restoreBackup, fault);

		for (const { relaunch } of faultyRuns) {
			const ids = (await readLog(relaunch())).map(({ id }) => id);
			expect(ids).toEqual([...new Set(ids)]);
			expect(ids).toEqual(expect.arrayContaining(SEED.entries.map(({ id }) => id)));
		}
	});

	test('lets an interrupted restore complete when it runs again', async () => {
		const { completeState, faultyRuns } = await runAtEachWrite(restoreBackup, fault);

		for (const { relaunch } of faultyRuns) {
			const repositories = relaunch();
			await restoreBackup(repositories);
			expect(await readState(repositories)).toEqual(completeState);
		}
	});
});

describe.each(['reject', 'lateError'])('after a "%s" fault at each write', (fault) => {
	test.each(Object.keys(ATOMIC_OPERATIONS))(
		'of "%s", the running app reads what is on disk',
		async (name) => {
			const { faultyRuns } = await runAtEachWrite(ATOMIC_OPERATIONS[name], fault);

			for (const { repositories, relaunch } of faultyRuns) {
				expect(await readState(repositories)).toEqual(await readState(relaunch()));
			}
		},
	);
});
