import { useLocalSearchParams } from 'expo-router';

import EntryEditor from '@/components/entry-forms/EntryEditor';
import ProSheet from '@/components/pro/ProSheet';

export default function EditEntrySheet() {
	const { id, kind, month } = useLocalSearchParams();
	return (
		<ProSheet>
			<EntryEditor locator={{ id, kind, month }} />
		</ProSheet>
	);
}
