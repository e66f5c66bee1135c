import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import RowGroup from '@/components/ui/RowGroup';
import SheetFrame from '@/components/ui/SheetFrame';
import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';
import { goBack } from '@/hooks/navigation';
import { useEntryFeedback } from '@/hooks/useEntryFeedback';
import { useSettings } from '@/hooks/useRecords';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getEntryDate } from '@/lib/entries';
import { formatFullDate, formatTimestampTime } from '@/lib/format';
import { formatIntake } from '@/lib/units';

/** An entry that was read from the health store. It can be hidden but not edited. */
export default function ImportedEntryDetails({ entry }) {
	const { weightUnit } = useSettings();
	const { deleteWithUndo } = useEntryFeedback();
	const { label, icon, color } = ENTRY_KIND_DETAILS[entry.kind];

	const deleteEntry = useSingleFlight(async () => {
		if (await deleteWithUndo(entry)) {
			goBack();
		}
	});

	return (
		<SheetFrame
			title={label}
			footer={<Button variant="destructiveText" label="Delete entry" onPress={deleteEntry} />}
		>
			<RowGroup>
				<ListRow
					icon={icon}
					iconColor={color}
					title={formatIntake(entry, weightUnit)}
					subtitle={`${formatFullDate(getEntryDate(entry))} · ${formatTimestampTime(entry.at)}`}
				/>
			</RowGroup>
			<Notice
				icon="heart-outline"
				title="From your health store"
				description="Another app recorded this, so it can’t be edited here. Deleting it only hides it in Weektide."
			/>
		</SheetFrame>
	);
}
