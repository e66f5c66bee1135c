import { useRef } from 'react';

/**
 * Returns a function that calls the async `action`. Until that has settled, further calls are ignored
 * and resolve to undefined.
 */
export function useSingleFlight(action) {
	const isRunningRef = useRef(false);
	return async function runOnce(...actionArguments) {
		if (isRunningRef.current) {
			return undefined;
		}
		isRunningRef.current = true;
		try {
			return await action(...actionArguments);
		} finally {
			isRunningRef.current = false;
		}
	};
}
