import { PortalHost } from '@rn-primitives/portal';
import { useEffect, useId } from 'react';
import { View } from 'react-native';

import { useOverlays, useOverlayState } from '@/context/OverlayProvider';

import ConfirmationDialog from './ConfirmationDialog';
import ToastHost from './ToastHost';

/** Renders the toast and dialogs while `name` is the topmost host. */
export function OverlayHost({ name }) {
	const { topHostName, toast, confirmation } = useOverlayState();
	if (name !== topHostName) {
		return null;
	}
	return (
		<>
			<ToastHost toast={toast} />
			{confirmation && (
				<ConfirmationDialog
					{...confirmation.options}
					onConfirm={() => confirmation.settle(true)}
					onCancel={() => confirmation.settle(false)}
				/>
			)}
			<PortalHost name={name} />
		</>
	);
}

/** Makes overlays render above `children`, the content of a native sheet. */
export function SheetOverlayHost({ children }) {
	const hostName = useId();
	const { addHost } = useOverlays();
	useEffect(() => addHost(hostName), [addHost, hostName]);
	return (
		<View className="flex-1">
			{children}
			<OverlayHost name={hostName} />
		</View>
	);
}
