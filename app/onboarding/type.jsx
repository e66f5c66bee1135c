import { router } from 'expo-router';
import { useController } from 'react-hook-form';

import OnboardingStep from '@/components/onboarding/OnboardingStep';
import RegimenTypeCards from '@/components/onboarding/RegimenTypeCards';
import Button from '@/components/ui/Button';

export default function RegimenTypeScreen() {
	const { field } = useController({ name: 'type' });
	return (
		<OnboardingStep
			stepNumber={2}
			title="What do you take?"
			subtitle="You can change this later in Settings."
			footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/details')} />}
		>
			<RegimenTypeCards value={field.value} onChange={field.onChange} />
			<Button
				variant="text"
				icon="backup-restore"
				label="Restore from a backup"
				onPress={() => router.navigate('/onboarding/restore')}
			/>
		</OnboardingStep>
	);
}
