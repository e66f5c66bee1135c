import { useQueries, useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/context/queryClient';
import { useRepositories, useRuntime } from '@/context/RuntimeProvider';

const RECORD_NAMES = ['regimen', 'settings', 'entitlement'];

const getRepository = (repositories, name) => repositories[`${name}Repository`];

function getRecordQueryOptions(repositories, name) {
	return { queryKey: QUERY_KEYS[name], queryFn: getRepository(repositories, name).read };
}

/** Loads the three records. The root layout renders no screen until they have loaded. */
export function useRecordLoader() {
	const { repositories, sync } = useRuntime();
	const queries = useQueries({
		queries: RECORD_NAMES.map((name) => getRecordQueryOptions(repositories, name)),
	});

	async function reloadRecords() {
		await Promise.all(queries.map((query) => query.refetch()));
		// The sync modules failed on the same storage error.
		sync.runAll();
	}

	async function resetCorruptRecords() {
		await Promise.allSettled(
			RECORD_NAMES.map((name) => getRepository(repositories, name).resetIfCorrupt()),
		);
		await reloadRecords();
	}

	const [regimen, settings, entitlement] = queries.map((query) => query.data);
	return {
		regimen,
		settings,
		entitlement,
		isPending: queries.some((query) => query.isPending),
		error: queries.find((query) => query.isError)?.error ?? null,
		reloadRecords,
		resetCorruptRecords,
	};
}

function useRecord(name) {
	return useQuery(getRecordQueryOptions(useRepositories(), name)).data;
}

export const useRegimen = () => useRecord('regimen');
export const useSettings = () => useRecord('settings');
export const useEntitlement = () => useRecord('entitlement');
