import { memo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import Icon from '@/components/ui/Icon';
import IconCircle from '@/components/ui/IconCircle';
import Text from '@/components/ui/Text';
import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';
import { openEntry } from '@/hooks/navigation';
import { getEntryTime } from '@/lib/entries';
import { describeEntry } from '@/lib/entryText';
import { formatTimestampTime } from '@/lib/format';

const ACTION_WIDTH = 78;
const EDIT_ACTION = {
	name: 'edit',
	label: 'Edit',
	icon: 'pencil-outline',
	className: 'bg-muted-foreground',
};
const DELETE_ACTION = {
	name: 'delete',
	label: 'Delete',
	icon: 'trash-can-outline',
	className: 'bg-destructive',
};

function SwipeAction({ action: { label, icon, className }, onPress }) {
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className={`flex-1 items-center justify-center active:opacity-70 ${className}`}
		>
			<Icon name={icon} color="primaryForeground" size={20} />
			<Text variant="label" maxFontSizeMultiplier={1.4} className="text-primary-foreground">
				{label}
			</Text>
		</Pressable>
	);
}

export default memo(function EntryRow({
	entry,
	isFirst,
	isLast,
	weightUnit,
	onDelete,
	onSwipeOpen,
}) {
	const swipeableRef = useRef(null);
	// The action buttons mount on the first drag, which keeps the other rows cheap.
	const [isSwiped, setIsSwiped] = useState(false);
	const { icon, color } = ENTRY_KIND_DETAILS[entry.kind];
	const { title, subtitle } = describeEntry(entry, weightUnit);
	const timeText = formatTimestampTime(getEntryTime(entry));
	const actions = entry.origin === 'health' ? [DELETE_ACTION] : [EDIT_ACTION, DELETE_ACTION];

	function performAction(name) {
		swipeableRef.current?.close();
		if (name === DELETE_ACTION.name) {
			onDelete(entry);
		} else {
			openEntry(entry);
		}
	}

	function revealActions() {
		setIsSwiped(true);
		onSwipeOpen(swipeableRef.current);
	}

	const renderActions = () => (
		<View className="flex-row" style={{ width: ACTION_WIDTH * actions.length }}>
			{isSwiped &&
				actions.map((action) => (
					<SwipeAction
						key={action.name}
						action={action}
						onPress={() => performAction(action.name)}
					/>
				))}
		</View>
	);

	return (
		<View
			className={`overflow-hidden bg-card ${isFirst ? 'rounded-t-3xl' : ''} ${isLast ? 'rounded-b-3xl' : ''}`}
		>
			{!isFirst && <View className="mx-4 h-px bg-border" />}
			<ReanimatedSwipeable
				ref={swipeableRef}
				overshootRight={false}
				renderRightActions={renderActions}
				onSwipeableOpenStartDrag={revealActions}
				onSwipeableClose={() => setIsSwiped(false)}
			>
				<Pressable
					role="button"
					aria-label={`${title}, ${subtitle}, ${timeText}`}
					accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
					onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
					onPress={() => !isSwiped && openEntry(entry)}
					className="min-h-[63px] flex-row items-center gap-3 bg-card px-4 py-2.5 active:bg-muted"
				>
					<IconCircle name={icon} color={color} />
					<View className="flex-1">
						<Text variant="strong">{title}</Text>
						<Text variant="secondary" numberOfLines={2}>
							{subtitle}
						</Text>
					</View>
					<Text variant="secondary" maxFontSizeMultiplier={1.4}>
						{timeText}
					</Text>
				</Pressable>
			</ReanimatedSwipeable>
		</View>
	);
});
