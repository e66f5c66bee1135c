import { useState } from 'react';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormLayout from '@/components/ui/FormLayout';
import IconCircle from '@/components/ui/IconCircle';
import InlineError from '@/components/ui/InlineError';
import LoadingState from '@/components/ui/LoadingState';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { BILLING_OUTCOME_MESSAGES } from '@/constants/plans';
import { openLegalDocument } from '@/hooks/navigation';
import { useBillingRequests, useProducts } from '@/hooks/useBilling';
import { useIsCompactHeight } from '@/hooks/useWindowSizeClass';
import { describeOffer } from '@/lib/planText';

import PaywallHeader from './PaywallHeader';
import PlanList from './PlanList';
import ProFeatureList from './ProFeatureList';

function StoreUnreachable() {
	return (
		<Card className="items-center gap-2 py-7">
			<IconCircle name="cloud-off-outline" />
			<Text variant="strong">Couldn’t reach the store</Text>
			<Text variant="secondary" className="text-center">
				Prices come from your app store. Check your connection and try again.
			</Text>
		</Card>
	);
}

function OutcomeMessage({ outcome }) {
	const message = BILLING_OUTCOME_MESSAGES[outcome];
	if (!message) {
		return null;
	}
	const isFailure = outcome === 'refused' || outcome === 'restoreFailed';
	return (
		<View className="pb-2">
			{isFailure ? (
				<InlineError message={message} />
			) : (
				<Notice icon="information-outline" title={message} />
			)}
		</View>
	);
}

export default function PlanChooser() {
	const { data: products, isError, isFetching, refetch } = useProducts();
	const { purchase, restore } = useBillingRequests();
	const [selectedId, setSelectedId] = useState('yearly');
	const isCompact = useIsCompactHeight();
	const product = products?.find(({ id }) => id === selectedId) ?? products?.[0];
	const offer = product && describeOffer(product);
	const isBusy = purchase.isPending || restore.isPending;
	const latestRequest = purchase.submittedAt >= restore.submittedAt ? purchase : restore;
	const linkProps = { variant: 'text', size: 'small', className: 'px-2.5' };

	const footer = (
		<>
			<OutcomeMessage outcome={latestRequest.data} />
			{isError && <Button label="Retry" isBusy={isFetching} onPress={refetch} />}
			{offer && (
				<>
					<Button
						label={offer.actionLabel}
						isBusy={purchase.isPending}
						isDisabled={restore.isPending}
						onPress={() => purchase.mutate(product.id)}
					/>
					<Text
						variant="secondary"
						maxFontSizeMultiplier={1.3}
						className="pt-1 text-center text-xs"
					>
						{offer.terms}
					</Text>
				</>
			)}
			<View className="-mb-2 flex-row flex-wrap justify-center">
				<Button
					{...linkProps}
					label="Restore purchases"
					isBusy={restore.isPending}
					isDisabled={purchase.isPending}
					onPress={restore.mutate}
				/>
				<Button {...linkProps} label="Terms" onPress={() => openLegalDocument('terms')} />
				<Button {...linkProps} label="Privacy" onPress={() => openLegalDocument('privacy')} />
			</View>
		</>
	);

	return (
		<FormLayout footer={footer}>
			<PaywallHeader isCompact={isCompact} />
			{isError && <StoreUnreachable />}
			{!isError && !products && <LoadingState label="Loading prices" />}
			{product && (
				<PlanList
					products={products}
					selectedId={product.id}
					isDisabled={isBusy}
					onSelect={setSelectedId}
				/>
			)}
			{isCompact && <ProFeatureList color="foreground" />}
		</FormLayout>
	);
}
