import { View } from 'react-native';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import SelectionMark from '@/components/ui/SelectionMark';
import { DEFAULT_SEVERITY, SEVERITY_LABELS, SYMPTOM_LABELS } from '@/constants/symptoms';

const SEVERITY_OPTIONS = Object.entries(SEVERITY_LABELS).map(([severity, label]) => ({
	value: Number(severity),
	label,
}));

/** A multi-select list of `kinds`. `symptoms` is the selection, as `[{ kind, severity }]`. */
export default function SymptomList({ kinds, symptoms, onChange }) {
	const severities = Object.fromEntries(symptoms.map(({ kind, severity }) => [kind, severity]));

	/** A null `severity` deselects `changedKind`. */
	function setSeverity(changedKind, severity) {
		const nextSeverities = { ...severities, [changedKind]: severity };
		const selectedKinds = kinds.filter((kind) => nextSeverities[kind]);
		onChange(selectedKinds.map((kind) => ({ kind, severity: nextSeverities[kind] })));
	}

	return (
		<RowGroup>
			{kinds.map((kind) => {
				const isSelected = kind in severities;
				return (
					<View key={kind}>
						<ListRow
							role="checkbox"
							aria-checked={isSelected}
							title={SYMPTOM_LABELS[kind]}
							titleClassName={isSelected ? 'font-strong' : ''}
							onPress={() => setSeverity(kind, isSelected ? null : DEFAULT_SEVERITY)}
						>
							<SelectionMark isSelected={isSelected} />
						</ListRow>
						{isSelected && (
							<SegmentedControl
								label={`${SYMPTOM_LABELS[kind]} severity`}
								options={SEVERITY_OPTIONS}
								value={severities[kind]}
								className="-mt-1.5 mb-3.5"
								onChange={(severity) => setSeverity(kind, severity)}
							/>
						)}
					</View>
				);
			})}
		</RowGroup>
	);
}
