import { withTimeout } from '@/lib/async';
import { buildDeleteAllOperations } from '@/lib/healthOutbox';

function setHealthLinked({ settingsRepository }, healthLinked) {
	return settingsRepository.update((settings) =>
		settings.healthLinked === healthLinked ? settings : { ...settings, healthLinked },
	);
}

export async function isHealthLinked({ settingsRepository }) {
	return (await settingsRepository.read()).healthLinked;
}

/** Asks for access and returns whether the health store is now linked. A denial is not an error. */
export async function connectHealth({ services: { healthStore }, repositories }) {
	const isAvailable = await withTimeout(healthStore.isAvailable(), 'healthStore.isAvailable');
	// The permission prompt waits for the user, so it has no timeout.
	const isGranted = isAvailable && (await healthStore.requestAccess());
	await setHealthLinked(repositories, isGranted);
	return isGranted;
}

/** Stops writing and importing. Samples, imported entries and system permissions stay. */
export const disconnectHealth = ({ repositories }) => setHealthLinked(repositories, false);

/**
 * While linked, queues the deletion of every sample that the app wrote, then disconnects, so that
 * an import in progress stores nothing after Delete all data.
 */
export async function queueSampleDeletions({ repositories }) {
	if (await isHealthLinked(repositories)) {
		await repositories.healthOutboxRepository.write(buildDeleteAllOperations(new Date()));
		await disconnectHealth({ repositories });
	}
}
