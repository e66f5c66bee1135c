export function createEmitter() {
	const listeners = new Set();
	return {
		/** Adds `listener` and returns the function that removes it. */
		subscribe(listener) {
			listeners.add(listener);
			return () => {
				listeners.delete(listener);
			};
		},
		emit(event) {
			[...listeners].forEach((listener) => listener(event));
		},
	};
}

/** Returns one function that calls each of `unsubscribeFunctions`. */
export function combineSubscriptions(unsubscribeFunctions) {
	return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
