import { Redirect, useLocalSearchParams } from 'expo-router';

import DisclaimerPoints from '@/components/legal/DisclaimerPoints';
import LegalSections from '@/components/legal/LegalSections';
import SheetFrame from '@/components/ui/SheetFrame';
import { LEGAL_DOCUMENTS } from '@/constants/legalDocuments';

export default function LegalSheet() {
	const { name } = useLocalSearchParams();
	const legalDocument = LEGAL_DOCUMENTS.find((candidate) => candidate.name === name);
	if (!legalDocument) {
		return <Redirect href="/+not-found" />;
	}
	return (
		<SheetFrame title={legalDocument.title}>
			{name === 'disclaimer' && <DisclaimerPoints />}
			<LegalSections sections={legalDocument.sections} />
		</SheetFrame>
	);
}
