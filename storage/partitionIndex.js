import { parsePartitionKey, parseQuarantineKey } from './keys';

// Every read needs the index, and five years have about 300 keys, so it is built once per key list.
const indexesByKeyList = new WeakMap();

function buildIndex(keys) {
	const quarantinedKeys = new Set(keys.map(parseQuarantineKey));
	const partitionsByMonth = new Map();
	for (const key of keys) {
		const partition = parsePartitionKey(key);
		if (partition) {
			const monthPartitions = partitionsByMonth.get(partition.month) ?? [];
			monthPartitions.push({ ...partition, isQuarantined: quarantinedKeys.has(key) });
			partitionsByMonth.set(partition.month, monthPartitions);
		}
	}
	return { partitionsByMonth, sortedMonths: [...partitionsByMonth.keys()].sort() };
}

async function readIndex(store) {
	const keys = await store.listKeys();
	if (!indexesByKeyList.has(keys)) {
		indexesByKeyList.set(keys, buildIndex(keys));
	}
	return indexesByKeyList.get(keys);
}

/** Returns the months that have a partition of one of `kinds`, oldest first. */
export async function listPartitionMonths(store, kinds) {
	const { partitionsByMonth, sortedMonths } = await readIndex(store);
	return sortedMonths.filter((month) =>
		partitionsByMonth.get(month).some(({ kind }) => kinds.includes(kind)),
	);
}

/** Returns `{ kind, month, isQuarantined }` for each partition of `kinds` in `months` (default: all), oldest first. */
export async function listPartitions(store, kinds, months) {
	const { partitionsByMonth, sortedMonths } = await readIndex(store);
	return sortedMonths
		.filter((month) => months?.includes(month) ?? true)
		.flatMap((month) => partitionsByMonth.get(month).filter(({ kind }) => kinds.includes(kind)));
}
