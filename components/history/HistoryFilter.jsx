import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import { ENTRY_KIND_DETAILS, ENTRY_KINDS } from '@/constants/entryKinds';
import { useEntryMonths } from '@/hooks/useEntryQueries';
import { useRegimen } from '@/hooks/useRecords';

/** `value` is an entry kind, or null for all. */
export default function HistoryFilter({ value, onChange }) {
	// The other regimen type's kind is offered only if the user has logged it.
	const otherKind = useRegimen().type === 'weekly_shot' ? 'pill' : 'shot';
	const hasOtherKind = useEntryMonths([otherKind]).data?.length > 0;
	const kinds = ENTRY_KINDS.filter((kind) => kind !== otherKind || hasOtherKind);
	return (
		<ChipRow role="radiogroup" aria-label="Filter by type">
			{[null, ...kinds].map((kind) => (
				<Chip
					key={kind}
					label={kind ? ENTRY_KIND_DETAILS[kind].pluralLabel : 'All'}
					isSelected={kind === value}
					onPress={() => onChange(kind)}
				/>
			))}
		</ChipRow>
	);
}
