import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { BILLING_OUTCOME_MESSAGES } from '@/constants/plans';
import { useOverlays } from '@/context/OverlayProvider';
import { openPaywall } from '@/hooks/navigation';
import { useBillingRequests } from '@/hooks/useBilling';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useHasPro } from '@/hooks/useProAccess';
import { useEntitlement } from '@/hooks/useRecords';
import { describePlan } from '@/lib/planText';

const SUBSCRIPTIONS_URL = Platform.select({
	android: 'https://play.google.com/store/account/subscriptions',
	default: 'https://apps.apple.com/account/subscriptions',
});

export default function ProSection() {
	const entitlement = useEntitlement();
	const hasPro = useHasPro();
	const { restore } = useBillingRequests();
	const { showToast } = useOverlays();
	const runWithErrorToast = useErrorToast();
	const plan = hasPro && describePlan(entitlement);

	async function restorePurchases() {
		const outcome = await restore.mutateAsync();
		if (outcome === 'purchased') {
			showToast({ message: 'Pro is restored', tone: 'success' });
		} else if (BILLING_OUTCOME_MESSAGES[outcome]) {
			showToast({ message: BILLING_OUTCOME_MESSAGES[outcome], tone: 'error' });
		}
	}

	return (
		<Section title="Weektide Pro">
			<RowGroup>
				{plan ? (
					<ListRow icon="check-decagram-outline" title={plan.title} subtitle={plan.detail} />
				) : (
					<ListRow
						icon="lock-outline"
						title="Free plan"
						subtitle="Logging needs Pro"
						onPress={openPaywall}
					>
						<Text variant="strong" className="text-primary">
							See plans
						</Text>
					</ListRow>
				)}
				{plan && entitlement.expiresAt && (
					<ListRow
						title="Manage subscription"
						onPress={() =>
							runWithErrorToast('Couldn’t open the store.', () => openURL(SUBSCRIPTIONS_URL))
						}
					>
						<Icon name="open-in-new" color="mutedForeground" size={20} />
					</ListRow>
				)}
				<ListRow
					title="Restore purchases"
					subtitle={restore.isPending ? 'Checking with the store…' : null}
					disabled={restore.isPending}
					onPress={restorePurchases}
				/>
			</RowGroup>
		</Section>
	);
}
