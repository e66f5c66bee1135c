import { View } from 'react-native';

import Card from './Card';
import Text from './Text';

/** `progress` is 0 to 1. */
export default function ProgressBar({ label, progress }) {
	const percent = Math.round(progress * 100);
	return (
		<Card
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="gap-2"
		>
			<View className="flex-row justify-between gap-3">
				<Text variant="strong" className="shrink">
					{label}
				</Text>
				<Text variant="secondary">{percent}%</Text>
			</View>
			<View className="h-1.5 overflow-hidden rounded-full bg-muted">
				<View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
			</View>
		</Card>
	);
}
