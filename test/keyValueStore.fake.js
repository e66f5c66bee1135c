/** An in-memory store with the subset of AsyncStorage's interface that the app uses. */
export function createKeyValueStoreFake(initialValues = {}) {
	const values = new Map(Object.entries(initialValues));
	return {
		values,
		getAllKeys: async () => [...values.keys()],
		multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
		async setItem(key, text) {
			values.set(key, text);
		},
		async multiRemove(keys) {
			keys.forEach((key) => values.delete(key));
		},
	};
}
