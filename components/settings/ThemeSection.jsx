import { Pressable, View } from 'react-native';

import Card from '@/components/ui/Card';
import GradientSurface from '@/components/ui/GradientSurface';
import Icon from '@/components/ui/Icon';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { FREE_THEME_NAME, THEME_LABELS, THEME_NAMES } from '@/constants/themes';
import { ThemeProvider, useTheme } from '@/context/ThemeProvider';
import { useHasPro, useProGate } from '@/hooks/useProAccess';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

function ThemePreview({ themeName, icon }) {
	return (
		<ThemeProvider
			themeName={themeName}
			className="gap-1.5 rounded-[15px] border border-border bg-background p-2"
		>
			<GradientSurface hasWaves={false} className="h-9 items-center justify-center rounded-lg">
				{icon && <Icon name={icon} color="gradientForeground" size={18} />}
			</GradientSurface>
			<View className="flex-row gap-1">
				<View className="h-5 flex-1 rounded-md bg-card" />
				<View className="h-5 flex-1 rounded-md bg-card" />
			</View>
		</ThemeProvider>
	);
}

export default function ThemeSection() {
	const activeThemeName = useTheme().name;
	const hasPro = useHasPro();
	const requirePro = useProGate();
	const updateSettings = useUpdateSettings();

	function selectTheme(theme) {
		if (theme === FREE_THEME_NAME || requirePro()) {
			updateSettings({ theme });
		}
	}

	return (
		<Section title="Theme">
			<Card role="radiogroup" aria-label="Theme" className="flex-row p-2">
				{THEME_NAMES.map((themeName) => {
					const isSelected = themeName === activeThemeName;
					const isLocked = !hasPro && themeName !== FREE_THEME_NAME;
					return (
						<Pressable
							key={themeName}
							role="radio"
							aria-checked={isSelected}
							aria-label={`${THEME_LABELS[themeName]}${isLocked ? ', needs Pro' : ''}`}
							onPress={() => selectTheme(themeName)}
							className="flex-1 gap-1 pb-1 active:opacity-60"
						>
							<View
								className={`rounded-[19px] border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-card'}`}
							>
								<ThemePreview themeName={themeName} icon={isLocked ? 'lock' : null} />
							</View>
							<Text
								variant="label"
								maxFontSizeMultiplier={1.4}
								className="text-center text-foreground"
							>
								{THEME_LABELS[themeName]}
							</Text>
						</Pressable>
					);
				})}
			</Card>
		</Section>
	);
}
