import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_SOURCES = {
	Figtree_400Regular: require('../../assets/fonts/Figtree_400Regular.ttf'),
	Figtree_600SemiBold: require('../../assets/fonts/Figtree_600SemiBold.ttf'),
	Fraunces_600SemiBold: require('../../assets/fonts/Fraunces_600SemiBold.ttf'),
	...MaterialCommunityIcons.font,
};
