import { View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { withOpacity } from '@/lib/color';

import Icon from './Icon';

export default function IconCircle({ name, color = 'primary' }) {
	const { colors } = useTheme();
	return (
		<View
			className="h-10 w-10 items-center justify-center rounded-full"
			style={{ backgroundColor: withOpacity(colors[color], 0.13) }}
		>
			<Icon name={name} color={color} />
		</View>
	);
}
