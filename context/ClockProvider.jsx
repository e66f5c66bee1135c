import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { subscribeToRefreshTriggers } from '@/sync/refreshTriggers';

const ClockContext = createContext(null);

export function ClockProvider({ children }) {
	const [now, setNow] = useState(() => new Date());
	const refreshClock = useCallback(() => setNow(new Date()), []);
	useEffect(() => subscribeToRefreshTriggers(refreshClock), [refreshClock]);
	const clock = useMemo(() => ({ now, refreshClock }), [now, refreshClock]);
	return <ClockContext value={clock}>{children}</ClockContext>;
}

/** Returns the time of the last midnight, foreground or refresh: its date is always today's. */
export const useNow = () => useContext(ClockContext).now;

export const useRefreshClock = () => useContext(ClockContext).refreshClock;
