import Constants from 'expo-constants';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { LEGAL_DOCUMENTS } from '@/constants/legalDocuments';
import { openLegalDocument } from '@/hooks/navigation';

export default function AboutSection() {
	return (
		<Section
			title="About"
			footer="Weektide only records what you enter. Follow your prescriber and the medication guide."
		>
			<RowGroup>
				{LEGAL_DOCUMENTS.map(({ name, title }) => (
					<ListRow key={name} title={title} onPress={() => openLegalDocument(name)} />
				))}
				<ListRow title="Version">
					<Text className="text-muted-foreground">{Constants.expoConfig?.version}</Text>
				</ListRow>
			</RowGroup>
		</Section>
	);
}
