import { Redirect, useLocalSearchParams } from 'expo-router';

import IntakeForm from '@/components/entry-forms/IntakeForm';
import ProSheet from '@/components/pro/ProSheet';
import { INTAKE_KINDS } from '@/constants/entryKinds';
import { useLatestWeight } from '@/hooks/useEntryQueries';

export default function LogAmountSheet() {
	const { kind } = useLocalSearchParams();
	const { data: latestWeight, isPending } = useLatestWeight();
	if (!INTAKE_KINDS.includes(kind)) {
		return <Redirect href="/+not-found" />;
	}
	return (
		<ProSheet>{!isPending && <IntakeForm kind={kind} latestWeight={latestWeight} />}</ProSheet>
	);
}
