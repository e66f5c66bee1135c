import fc from 'fast-check';

import { createServiceFakes } from '@/dev/serviceFakes';
import { toTimestamp } from '@/lib/dates';
import { createRepositories } from '@/storage/repositories';
import { buildIntake } from '@/test/builders';
import { readLog } from '@/test/readLog';
import { createSeededStore } from '@/test/seedStorage';

import { createHealthImportSync } from '../healthImportSync';
import { createHealthOutboxSync } from '../healthOutboxSync';
import { createSyncTask } from '../syncTask';
import { createWatchSync } from '../watchSync';

const WRITERS = ['screen', 'watch', 'health'];

/** Delays each write of `keyValueStore` by a number of microtasks taken in turn from `delays`. */
function addWriteDelays(keyValueStore, delays) {
	let writeCount = 0;
	return {
		...keyValueStore,
		async setItem(key, text) {
			writeCount += 1;
			for (let tick = 0; tick < delays[writeCount % delays.length]; tick += 1) {
				await null;
			}
			await keyValueStore.setItem(key, text);
		},
	};
}

async function runWriters(writers, delays) {
	const keyValueStore = await createSeededStore({ settings: { healthLinked: true } });
	const services = createServiceFakes(keyValueStore);
	const repositories = createRepositories(addWriteDelays(keyValueStore, delays));
	const errors = [];
	const modules = [createWatchSync, createHealthImportSync, createHealthOutboxSync].map(
		(createModule) => {
			const { run, subscribe } = createModule({ services, repositories });
			const requestRun = createSyncTask(run, (error) => error && errors.push(error));
			subscribe(requestRun);
			return { run, requestRun };
		},
	);
	const runAll = () => Promise.all(modules.map(({ requestRun }) => requestRun()));
	const writeWater = {
		screen: () =>
			repositories.entryRepository.createEntry(buildIntake('water', toTimestamp(new Date()), 250)),
		watch: () => services.watchBridge.logIntake('water'),
		health: () =>
			services.healthStore.addExternalSample({ kind: 'water', value: 500 }).then(runAll),
	};

	await runAll();
	await Promise.all(
		writers.map(async ([writer, delayMilliseconds]) => {
			await new Promise((resolve) => setTimeout(resolve, delayMilliseconds));
			await writeWater[writer]();
		}),
	);
	await runAll();
	await runAll();
	return {
		errors,
		entries: await readLog(createRepositories(keyValueStore)),
		samples: services.healthStore.state.get().samples,
	};
}

test('interleaved screen, watch and health writes to one partition each leave one entry and one sample', async () => {
	const writersArbitrary = fc.array(fc.tuple(fc.constantFrom(...WRITERS), fc.nat(5)), {
		minLength: 3,
		maxLength: 15,
	});
	const delaysArbitrary = fc.array(fc.nat(60), { minLength: 1 });
	jest.useFakeTimers({ now: new Date('2027-01-08T09:30') });

	await fc.assert(
		fc.asyncProperty(writersArbitrary, delaysArbitrary, async (writers, delays) => {
			const [{ errors, entries, samples }] = await Promise.all([
				runWriters(writers, delays),
				jest.advanceTimersByTimeAsync(1000),
			]);

			const getWriter = ({ origin, source }) =>
				origin === 'health' ? 'health' : { phone: 'screen', watch: 'watch' }[source];
			expect(errors).toEqual([]);
			expect(entries.map(getWriter).sort()).toEqual(writers.map(([writer]) => writer).sort());
			expect(samples).toHaveLength(writers.length);
		}),
		{ seed: 2027, numRuns: 100 },
	);
});
