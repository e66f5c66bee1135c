import RestoreContent, { RestoreActions } from '@/components/backup/RestoreContent';
import OnboardingStep from '@/components/onboarding/OnboardingStep';
import { useRestoreBackup } from '@/hooks/useRestoreBackup';

export default function OnboardingRestoreScreen() {
	const restore = useRestoreBackup({ shouldRestoreRecords: true });
	return (
		<OnboardingStep
			stepNumber={3}
			title="Restore a backup"
			subtitle="Bring your schedule, settings and entries to this phone."
			footer={<RestoreActions restore={restore} />}
		>
			<RestoreContent restore={restore} />
		</OnboardingStep>
	);
}
