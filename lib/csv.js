import Papa from 'papaparse';

import { INTAKE_KINDS } from '@/constants/entryKinds';

import { getEntryTime, isTombstone, sortOldestFirst } from './entries';
import { getDisplayUnit, toDisplayValue } from './units';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const COLUMNS = ['type', 'datetime_iso', 'site', 'value', 'unit', 'symptoms', 'notes'];

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatAmountCells({ kind, value }, weightUnit) {
	if (!INTAKE_KINDS.includes(kind)) {
		return ['', ''];
	}
	const unit = getDisplayUnit(kind, weightUnit);
	const displayValue = toDisplayValue(value, unit);
	return [kind === 'weight' ? displayValue.toFixed(1) : displayValue, unit];
}

function toCells(entry, weightUnit) {
	return [
		entry.kind,
		getEntryTime(entry),
		entry.site,
		...formatAmountCells(entry, weightUnit),
		entry.symptoms?.map(({ kind, severity }) => `${kind}:${severity}`).join(';'),
		entry.notes,
	];
}

/**
 * Formats the non-deleted `entries`, oldest first. `hasHeader: false` formats a later chunk of a
 * file.
 */
export function formatCsv(entries, weightUnit, { hasHeader = true } = {}) {
	const entryRows = sortOldestFirst(entries.filter((entry) => !isTombstone(entry))).map((entry) =>
		toCells(entry, weightUnit),
	);
	const rows = hasHeader ? [COLUMNS, ...entryRows] : entryRows;
	if (rows.length === 0) {
		return '';
	}
	const text = Papa.unparse(rows, { newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN });
	return `${hasHeader ? BYTE_ORDER_MARK : ''}${text}${LINE_ENDING}`;
}
