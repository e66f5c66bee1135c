import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/context/ThemeProvider';

import Icon from './Icon';
import Text from './Text';

const getButtonClasses = cva(
	'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
	{
		variants: {
			variant: {
				primary: 'bg-primary',
				secondary: 'bg-primary-muted',
				card: 'bg-card',
				destructive: 'bg-destructive',
				text: '',
				destructiveText: '',
				onGradient: 'bg-gradient-foreground',
				onGradientMuted: 'bg-white/15',
			},
			size: { regular: 'min-h-[54px] px-6', small: 'min-h-11 px-4' },
			isDisabled: { true: 'opacity-40' },
		},
	},
);

const CONTENT_COLORS = {
	primary: 'primaryForeground',
	secondary: 'primary',
	card: 'primary',
	destructive: 'primaryForeground',
	text: 'primary',
	destructiveText: 'destructive',
	onGradient: 'gradientEnd',
	onGradientMuted: 'gradientForeground',
};

export default function Button({
	label,
	icon,
	variant = 'primary',
	size = 'regular',
	isDisabled = false,
	isBusy = false,
	className,
	onPress,
}) {
	const { colors } = useTheme();
	const contentColor = CONTENT_COLORS[variant];
	const isSmall = size === 'small';
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled || isBusy}
			onPress={() => onPress()}
			className={twMerge(getButtonClasses({ variant, size, isDisabled }), className)}
		>
			{isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
			{icon && !isBusy && <Icon name={icon} color={contentColor} size={isSmall ? 18 : 22} />}
			<Text
				variant="strong"
				className={twMerge('shrink text-center', isSmall ? 'text-sm' : 'text-lg')}
				style={{ color: colors[contentColor] }}
			>
				{label}
			</Text>
		</Pressable>
	);
}
