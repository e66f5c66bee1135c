import { useWindowDimensions, View } from 'react-native';

import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import Section from '@/components/ui/Section';
import { SYMPTOM_LABELS } from '@/constants/symptoms';
import { useProNavigation } from '@/hooks/useProNavigation';
import { useQuickLog } from '@/hooks/useQuickLog';
import { getSymptomKinds } from '@/lib/sideEffects';

import IntakeTile from './IntakeTile';
import { SideEffectTile, WeightTile } from './SheetTiles';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export default function QuickLogSection({ regimenType }) {
	const { logIntake, logSymptom } = useQuickLog();
	const openProRoute = useProNavigation();
	const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
	const rowClassName = hasTwoColumns ? 'flex-row gap-2.5' : 'gap-2.5';
	const tileClassName = hasTwoColumns ? 'flex-1' : '';

	return (
		<Section title="Quick log">
			<View className="gap-2.5">
				<View className={rowClassName}>
					{['protein', 'water'].map((kind) => (
						<IntakeTile
							key={kind}
							kind={kind}
							className={tileClassName}
							onLog={() => logIntake(kind)}
							onEnterAmount={() => openProRoute(`/log-amount/${kind}`)}
						/>
					))}
				</View>
				<View className={rowClassName}>
					<SideEffectTile className={tileClassName} onPress={() => openProRoute('/check-in')} />
					<WeightTile
						className={tileClassName}
						onPress={() => openProRoute('/log-amount/weight')}
					/>
				</View>
			</View>
			<ChipRow>
				{getSymptomKinds(regimenType).map((kind) => (
					<Chip
						key={kind}
						icon="plus"
						iconColor="sideEffect"
						label={SYMPTOM_LABELS[kind]}
						aria-label={`Log ${SYMPTOM_LABELS[kind].toLowerCase()}`}
						onPress={() => logSymptom(kind)}
					/>
				))}
			</ChipRow>
		</Section>
	);
}
