import { withTimeout } from '@/lib/async';
import { getEntryLocator } from '@/lib/entries';
import { attemptEach, hasAnyAccess } from '@/lib/health';
import { getImportMonths, getImportStart, reconcileImports } from '@/lib/healthImport';
import { healthSampleSchema } from '@/schemas/health';

import { disconnectHealth, isHealthLinked } from './healthLink';

/** Mirrors other apps' samples of the last 30 days as entries with `origin: 'health'`. */
export function createHealthImportSync({ services: { healthStore }, repositories }) {
	const { entryRepository, settingsRepository } = repositories;
	let wasLinked = false;

	async function readValidSamples(kind, now) {
		const request = healthStore.read(kind, getImportStart(now));
		const samples = await withTimeout(request, 'healthStore.read');
		return samples.filter((sample) => healthSampleSchema.safeParse(sample).success);
	}

	async function importKind(kind) {
		const now = new Date();
		const samples = await readValidSamples(kind, now);
		const { entries: storedEntries } = await entryRepository.readEntries({
			kinds: [kind],
			months: getImportMonths(now),
			shouldIncludeTombstones: true,
		});
		const entries = reconcileImports({ kind, samples, storedEntries, now });
		const storedMonthsById = new Map(
			storedEntries.map((entry) => [entry.id, getEntryLocator(entry).month]),
		);
		// Disconnect or Delete all data can happen during the read.
		if (await isHealthLinked(repositories)) {
			await entryRepository.saveEntries(entries, { writer: 'health', storedMonthsById });
		}
	}

	async function run() {
		wasLinked = await isHealthLinked(repositories);
		if (!wasLinked) {
			return;
		}
		const access = await withTimeout(healthStore.getAccess(), 'healthStore.getAccess');
		if (hasAnyAccess(access)) {
			await attemptEach(access.readableKinds, importKind);
		} else {
			// The user revoked every permission in the system settings.
			await disconnectHealth({ repositories });
		}
	}

	const subscribe = (requestRun) =>
		settingsRepository.subscribe(({ healthLinked }) => {
			if (healthLinked !== wasLinked) {
				requestRun();
			}
		});

	return { name: 'healthImport', run, subscribe };
}
