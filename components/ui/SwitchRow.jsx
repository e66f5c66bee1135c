import { Switch } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import ListRow from './ListRow';

export default function SwitchRow({ title, subtitle, value, onValueChange }) {
	const { colors } = useTheme();
	return (
		<ListRow title={title} subtitle={subtitle}>
			<Switch
				aria-label={title}
				value={value}
				onValueChange={onValueChange}
				trackColor={{ false: colors.bodyMapRegion, true: colors.primary }}
				thumbColor={colors.gradientForeground}
				activeThumbColor={colors.gradientForeground}
				ios_backgroundColor={colors.bodyMapRegion}
			/>
		</ListRow>
	);
}
