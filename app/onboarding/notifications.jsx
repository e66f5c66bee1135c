import { router } from 'expo-router';
import { useFormContext, useWatch } from 'react-hook-form';

import NotificationPreview from '@/components/onboarding/NotificationPreview';
import OnboardingStep from '@/components/onboarding/OnboardingStep';
import Button from '@/components/ui/Button';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSaveRegimen } from '@/hooks/useSaveRegimen';

const HEADINGS = {
	weekly_shot: {
		title: 'Want a reminder?',
		subtitle: 'One the evening before shot day, and one that morning.',
	},
	daily_pill: { title: 'Want an alert?', subtitle: 'One notification when your wait timer ends.' },
};

export default function NotificationRequestScreen() {
	const { handleSubmit } = useFormContext();
	const [type, shotWeekday] = useWatch({ name: ['type', 'shotWeekday'] });
	const { requestPermission } = useNotificationPermission();
	const saveRegimen = useSaveRegimen();
	const runWithErrorToast = useErrorToast();

	// The root layout replaces onboarding with Today once the regimen is stored.
	const finishOnboarding = handleSubmit(
		(values) =>
			runWithErrorToast('Couldn’t save your schedule. Please try again.', () =>
				saveRegimen(values),
			),
		() => router.dismissTo('/onboarding/details'),
	);

	async function allowNotifications() {
		await requestPermission();
		await finishOnboarding();
	}

	return (
		<OnboardingStep
			stepNumber={4}
			{...HEADINGS[type]}
			footer={
				<>
					<Button label="Turn on notifications" onPress={allowNotifications} />
					<Button label="Skip" variant="text" onPress={finishOnboarding} />
				</>
			}
		>
			<NotificationPreview type={type} shotWeekday={shotWeekday ?? 1} />
		</OnboardingStep>
	);
}
