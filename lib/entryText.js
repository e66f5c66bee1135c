import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';
import { SITE_LABELS } from '@/constants/sites';
import { SEVERITY_LABELS, SYMPTOM_LABELS } from '@/constants/symptoms';

import { sumValues } from './entries';
import { formatMonth } from './format';
import { formatIntake } from './units';

const SEPARATOR = ' · ';

const joinParts = (parts) => parts.filter(Boolean).join(SEPARATOR);

/** Formats `symptoms` as "Nausea, fatigue". */
function formatSymptoms(symptoms) {
	const text = symptoms.map(({ kind }) => SYMPTOM_LABELS[kind].toLowerCase()).join(', ');
	return `${text[0].toUpperCase()}${text.slice(1)}`;
}

function describeContent(entry, weightUnit) {
	const { label } = ENTRY_KIND_DETAILS[entry.kind];
	switch (entry.kind) {
		case 'shot':
			return {
				title: SITE_LABELS[entry.site],
				details: [label, entry.notes && `“${entry.notes}”`],
			};
		case 'pill':
			return {
				title: label,
				details: [entry.timerState === 'cancelled' ? 'Timer cancelled' : '30-minute timer'],
			};
		case 'side_effect':
			return {
				title: formatSymptoms(entry.symptoms),
				details: entry.symptoms.map(({ severity }) => SEVERITY_LABELS[severity]),
			};
		default:
			return { title: formatIntake(entry, weightUnit), details: [label] };
	}
}

/** Returns the `title` and `subtitle` of an entry's row. */
export function describeEntry(entry, weightUnit) {
	const { title, details } = describeContent(entry, weightUnit);
	const sourceText = entry.source === 'watch' && 'from watch';
	const originText = entry.origin === 'health' && 'from Health';
	return { title, subtitle: joinParts([...details, sourceText, originText]) };
}

/** Formats the confirmation of a new entry: "Water logged · 250 ml". */
export function formatLoggedMessage(entry, weightUnit) {
	const { title } = describeContent(entry, weightUnit);
	return joinParts([`${ENTRY_KIND_DETAILS[entry.kind].label} logged`, title]);
}

/** Formats the totals of one day's `entries`: "10 g protein · 250 ml water". */
export function formatDayTotals(entries) {
	return joinParts(
		['protein', 'water'].map((kind) => {
			const value = sumValues(entries, kind);
			return value > 0 && `${formatIntake({ kind, value })} ${kind}`;
		}),
	);
}

/** Formats `partitions` as "water for January 2027, shots for March 2027". */
export function formatPartitions(partitions) {
	return partitions
		.map(
			({ kind, month }) =>
				`${ENTRY_KIND_DETAILS[kind].pluralLabel.toLowerCase()} for ${formatMonth(month)}`,
		)
		.join(', ');
}
