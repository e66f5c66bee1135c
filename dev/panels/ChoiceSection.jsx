import { View } from 'react-native';

import Chip from '@/components/ui/Chip';
import Section from '@/components/ui/Section';

/** One chip for each of `options`. Without a `value`, the chips are plain buttons. */
export default function ChoiceSection({ title, footer, options, value, onChange }) {
	return (
		<Section title={title} footer={footer}>
			<View className="flex-row flex-wrap gap-x-2">
				{options.map((option) => (
					<Chip
						key={option}
						label={option}
						isSelected={value === undefined ? undefined : option === value}
						onPress={() => onChange(option)}
					/>
				))}
			</View>
		</Section>
	);
}
