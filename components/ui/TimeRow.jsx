import { toDateObject, toTime } from '@/lib/dates';
import { formatTime } from '@/lib/format';

import ListRow from './ListRow';
import PickerChip from './PickerChip';

// A date without a clock change, so that every time of day exists.
const REFERENCE_DATE = '2000-01-05';

/** Edits a time of day. `value` is 'HH:mm'. */
export default function TimeRow({ title, value, onChange }) {
	return (
		<ListRow title={title}>
			<PickerChip
				label={title}
				mode="time"
				text={formatTime(value)}
				value={toDateObject(REFERENCE_DATE, value)}
				onChange={(dateObject) => onChange(toTime(dateObject))}
			/>
		</ListRow>
	);
}
