import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { TAB_BAR_HEIGHT } from '@/constants/layout';

export default function TabBar({ state, descriptors, navigation, insets }) {
	function selectTab(route) {
		const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
		if (!event.defaultPrevented) {
			navigation.navigate(route.name);
		}
	}

	return (
		<View
			role="tablist"
			className="flex-row border-t border-border bg-card"
			style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
		>
			{state.routes.map((route, index) => {
				const { title, iconName } = descriptors[route.key].options;
				const isSelected = index === state.index;
				return (
					<Pressable
						key={route.key}
						role="tab"
						aria-selected={isSelected}
						onPress={() => selectTab(route)}
						className="flex-1 items-center justify-center active:opacity-60"
					>
						<Icon name={iconName} size={26} color={isSelected ? 'primary' : 'mutedForeground'} />
						<Text
							variant="label"
							maxFontSizeMultiplier={1.2}
							className={twMerge('text-[11px] leading-4', isSelected && 'text-primary')}
						>
							{title}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
