import { useLocalSearchParams } from 'expo-router';

import SideEffectForm from '@/components/entry-forms/SideEffectForm';
import ProSheet from '@/components/pro/ProSheet';
import { SITES } from '@/constants/sites';

export default function CheckInSheet() {
	const { loggedSite } = useLocalSearchParams();
	return (
		<ProSheet>
			<SideEffectForm loggedSite={SITES.includes(loggedSite) ? loggedSite : null} />
		</ProSheet>
	);
}
