import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Text from '@/components/ui/Text';
import { useHealthLink } from '@/hooks/useHealthLink';
import { useSettings } from '@/hooks/useRecords';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

const WEIGHT_UNIT_OPTIONS = ['kg', 'lb'].map((unit) => ({ value: unit, label: unit }));

function HealthLinkRow() {
	const { storeName, isAvailable, isLinked, toggleLink } = useHealthLink();
	if (!isAvailable && !isLinked) {
		return <ListRow title="Health link" subtitle={`${storeName} isn’t available on this phone`} />;
	}
	return (
		<ListRow
			title="Health link"
			subtitle={isLinked ? `Connected to ${storeName}` : 'Weight, protein and water'}
			onPress={toggleLink}
		>
			<Text variant="strong" className="text-primary">
				{isLinked ? 'Disconnect' : 'Connect'}
			</Text>
		</ListRow>
	);
}

export default function PreferencesCard() {
	const { weightUnit } = useSettings();
	const updateSettings = useUpdateSettings();
	return (
		<RowGroup>
			<ListRow title="Weight unit">
				<SegmentedControl
					label="Weight unit"
					options={WEIGHT_UNIT_OPTIONS}
					value={weightUnit}
					className="my-2 w-[120px]"
					onChange={(unit) => updateSettings({ weightUnit: unit })}
				/>
			</ListRow>
			<HealthLinkRow />
		</RowGroup>
	);
}
