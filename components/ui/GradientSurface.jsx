import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/context/ThemeProvider';
import { useSvgId } from '@/hooks/useSvgId';

const WAVE_PATHS = [
	'M0 22C55 -6 105 -4 170 20C235 44 290 44 350 14V96H0Z',
	'M0 56C60 60 95 78 160 68C225 58 280 42 350 62V96H0Z',
];

/** The theme's gradient, with two translucent waves along its bottom edge. */
export default function GradientSurface({ hasWaves = true, className, children, ...props }) {
	const { colors } = useTheme();
	const gradientId = useSvgId();
	return (
		<View className={twMerge('overflow-hidden rounded-4xl bg-gradient-end', className)} {...props}>
			<View aria-hidden className="pointer-events-none absolute inset-0">
				<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
					<Defs>
						<LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
							<Stop offset="0" stopColor={colors.gradientStart} />
							<Stop offset="1" stopColor={colors.gradientEnd} />
						</LinearGradient>
					</Defs>
					<Rect width="100" height="100" fill={`url(#${gradientId})`} />
				</Svg>
			</View>
			{hasWaves && (
				<View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0 h-24">
					<Svg width="100%" height="100%" viewBox="0 0 350 96" preserveAspectRatio="none">
						{WAVE_PATHS.map((path) => (
							<Path key={path} d={path} fill={colors.gradientForeground} fillOpacity={0.055} />
						))}
					</Svg>
				</View>
			)}
			{children}
		</View>
	);
}
