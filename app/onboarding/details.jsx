import { router } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';

import OnboardingStep from '@/components/onboarding/OnboardingStep';
import RegimenFields from '@/components/regimen/RegimenFields';
import Button from '@/components/ui/Button';

const HEADINGS = {
	weekly_shot: {
		title: 'When is shot day?',
		subtitle: 'Enter the schedule your prescriber gave you.',
	},
	daily_pill: { title: 'Which pill is it?', subtitle: 'Enter the name on your prescription.' },
};

export default function RegimenDetailsScreen() {
	const { control, handleSubmit } = useFormContext();
	const type = useWatch({ name: 'type' });
	const submitDetails = handleSubmit(() => router.navigate('/onboarding/notifications'));
	return (
		<OnboardingStep
			stepNumber={3}
			{...HEADINGS[type]}
			footer={<Button label="Continue" onPress={submitDetails} />}
		>
			<RegimenFields control={control} />
		</OnboardingStep>
	);
}
