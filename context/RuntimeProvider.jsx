import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { ClockProvider } from './ClockProvider';
import { OverlayProvider } from './OverlayProvider';

const RuntimeContext = createContext(null);

/** Provides `runtime` (see createRuntime) and the state that outlives every screen. */
export function RuntimeProvider({ runtime, children }) {
	return (
		<RuntimeContext value={runtime}>
			<QueryClientProvider client={runtime.queryClient}>
				<ClockProvider>
					<OverlayProvider>{children}</OverlayProvider>
				</ClockProvider>
			</QueryClientProvider>
		</RuntimeContext>
	);
}

export const useRuntime = () => useContext(RuntimeContext);
export const useServices = () => useRuntime().services;
export const useRepositories = () => useRuntime().repositories;
