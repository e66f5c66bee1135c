import { Redirect } from 'expo-router';

import { useHasPro } from '@/hooks/useProAccess';

/** Renders `children` for a Pro user, and replaces the sheet with the paywall for anyone else. */
export default function ProSheet({ children }) {
	return useHasPro() ? children : <Redirect href="/paywall" />;
}
