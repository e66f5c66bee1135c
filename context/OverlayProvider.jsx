import { createContext, useContext, useMemo, useState } from 'react';

const OverlayActionsContext = createContext(null);
const OverlayStateContext = createContext(null);

/**
 * Holds the toast, the confirmation and the stack of overlay hosts. A native sheet covers the root
 * view, so each sheet adds a host and overlays render in the topmost one.
 */
export function OverlayProvider({ children }) {
	const [hostNames, setHostNames] = useState([]);
	const [toast, setToast] = useState(null);
	const [confirmations, setConfirmations] = useState([]);

	const actions = useMemo(
		() => ({
			/** Shows `{ message, tone: 'success' | 'error' | 'neutral', position, onUndo }`. */
			showToast: setToast,
			hideToast: () => setToast(null),

			/** Shows `{ title, description, confirmLabel, … }` and resolves to the user's answer. */
			requestConfirmation: (options) =>
				new Promise((resolve) => {
					const confirmation = {
						options,
						settle(isConfirmed) {
							setConfirmations((queue) => queue.filter((item) => item !== confirmation));
							resolve(isConfirmed);
						},
					};
					setConfirmations((queue) => [...queue, confirmation]);
				}),

			addHost(hostName) {
				// An earlier toast would cover the new sheet's Save button.
				setToast(null);
				setHostNames((names) => [...names, hostName]);
				return () => setHostNames((names) => names.filter((name) => name !== hostName));
			},
		}),
		[],
	);

	const state = useMemo(
		() => ({ topHostName: hostNames.at(-1) ?? 'root', toast, confirmation: confirmations[0] }),
		[hostNames, toast, confirmations],
	);

	return (
		<OverlayActionsContext value={actions}>
			<OverlayStateContext value={state}>{children}</OverlayStateContext>
		</OverlayActionsContext>
	);
}

export const useOverlays = () => useContext(OverlayActionsContext);
export const useOverlayState = () => useContext(OverlayStateContext);
