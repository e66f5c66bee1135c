import { ScrollView, View } from 'react-native';

/** A horizontally scrolling row that extends under the screen's padding. */
export default function ChipRow({ children, ...props }) {
	return (
		<View className="-mx-5" {...props}>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerClassName="gap-2 px-5"
			>
				{children}
			</ScrollView>
		</View>
	);
}
