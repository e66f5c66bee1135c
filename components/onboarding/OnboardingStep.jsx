import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FormLayout from '@/components/ui/FormLayout';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';

const STEP_NUMBERS = [1, 2, 3, 4];

export default function OnboardingStep({ stepNumber, title, subtitle, footer, children }) {
	const insets = useSafeAreaInsets();
	const header = (
		<View className="flex-row items-center pb-2 pl-2.5 pr-5" style={{ paddingTop: insets.top + 8 }}>
			<IconButton icon="chevron-left" label="Back" size={28} onPress={goBack} />
			<View
				accessible
				role="img"
				aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
				className="flex-1 flex-row gap-1.5"
			>
				{STEP_NUMBERS.map((number) => (
					<View
						key={number}
						className={`h-[5px] flex-1 rounded-full ${number <= stepNumber ? 'bg-primary' : 'bg-border'}`}
					/>
				))}
			</View>
		</View>
	);
	return (
		<FormLayout header={header} footer={footer}>
			<View className="gap-2 pb-3">
				<Text variant="title" role="heading">
					{title}
				</Text>
				<Text className="text-muted-foreground">{subtitle}</Text>
			</View>
			{children}
		</FormLayout>
	);
}
