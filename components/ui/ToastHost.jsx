import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { useOverlays } from '@/context/OverlayProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import Icon from './Icon';
import Text from './Text';

const VISIBILITY_MILLISECONDS = 6000;
const TONE_ICONS = { success: 'check-circle', error: 'alert-circle' };

function ToastContent({ toast: { message, tone, position, onUndo } }) {
	const { hideToast } = useOverlays();

	function undoAction() {
		hideToast();
		onUndo();
	}

	return (
		<View className="pointer-events-box-none w-full px-5">
			<View
				role="status"
				// At the top it is tall enough to cover the screen's title completely.
				className={`flex-row items-center gap-2.5 rounded-[18px] bg-foreground px-4 ${position === 'top' ? 'min-h-[68px]' : 'min-h-[52px]'}`}
			>
				{TONE_ICONS[tone] && <Icon name={TONE_ICONS[tone]} color="background" size={20} />}
				<Text className="flex-1 py-3 text-background">{message}</Text>
				{onUndo && (
					<Pressable
						role="button"
						onPress={undoAction}
						className="-mr-4 min-h-[52px] justify-center px-4 active:opacity-60"
					>
						<Text variant="strong" className="text-background">
							Undo
						</Text>
					</Pressable>
				)}
			</View>
		</View>
	);
}

const TOAST_CONFIG = {
	message: ({ isVisible, props }) => (isVisible ? <ToastContent toast={props.toast} /> : null),
};

export default function ToastHost({ toast }) {
	const { hideToast } = useOverlays();
	const insets = useSafeAreaInsets();
	const isMotionReduced = useReducedMotion();
	useAnnouncement(toast?.message, toast);

	useEffect(() => {
		if (toast) {
			Toast.show({ position: toast.position, props: { toast } });
		} else {
			Toast.hide();
		}
	}, [toast]);

	return (
		<Toast
			config={TOAST_CONFIG}
			type="message"
			position="bottom"
			topOffset={insets.top + 4}
			bottomOffset={insets.bottom + TAB_BAR_HEIGHT + 12}
			visibilityTime={VISIBILITY_MILLISECONDS}
			animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 180 }}
			onHide={hideToast}
		/>
	);
}
