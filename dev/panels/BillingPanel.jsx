import { useSyncExternalStore } from 'react';

import { ACCOUNT_STATES, CONNECTION_STATES, PURCHASE_OUTCOMES } from '../billing.fake';
import ChoiceSection from './ChoiceSection';

function describePurchase(purchase) {
	if (!purchase) {
		return 'No purchase; eligible for the trial.';
	}
	const expiryText = purchase.expiresAt
		? `, expires ${new Date(purchase.expiresAt).toLocaleString()}`
		: '';
	return `${purchase.productId}${purchase.inTrial ? ' trial' : ''}${expiryText}`;
}

export default function BillingPanel({ billing }) {
	const { state } = billing;
	const { purchase, connection, purchaseOutcome } = useSyncExternalStore(
		state.subscribe,
		state.get,
	);
	return (
		<>
			<ChoiceSection
				title="Set the store account"
				footer={describePurchase(purchase)}
				options={ACCOUNT_STATES}
				onChange={billing.setAccountState}
			/>
			<ChoiceSection
				title="Store connection"
				options={CONNECTION_STATES}
				value={connection}
				onChange={(value) => state.update({ connection: value })}
			/>
			<ChoiceSection
				title="Outcome of a purchase"
				options={PURCHASE_OUTCOMES}
				value={purchaseOutcome}
				onChange={(value) => state.update({ purchaseOutcome: value })}
			/>
		</>
	);
}
