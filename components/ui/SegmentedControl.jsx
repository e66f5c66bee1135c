import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Text from './Text';

/** `options` is `[{ value, label }]`. */
export default function SegmentedControl({ label, options, value, className, onChange }) {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className={twMerge('flex-row rounded-[14px] bg-muted', className)}
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						className="min-h-11 flex-1 p-[3px] active:opacity-60"
					>
						<View
							className={twMerge(
								'grow items-center justify-center rounded-[11px] px-1',
								isSelected ? 'bg-card' : 'bg-transparent',
							)}
						>
							<Text
								variant="strong"
								maxFontSizeMultiplier={1.4}
								className={twMerge('text-center text-sm', !isSelected && 'text-muted-foreground')}
							>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
