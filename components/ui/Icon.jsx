import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '@/context/ThemeProvider';

/** A decorative icon. `color` is a theme token. */
export default function Icon({ name, color = 'foreground', size = 22 }) {
	const { colors } = useTheme();
	return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
