import { STORAGE_UNITS } from '@/constants/entryKinds';
import { INTAKE_RANGES } from '@/constants/limits';

import { formatNumber } from './format';

const KILOGRAMS_PER_POUND = 0.45359237;

export const roundToTenth = (value) => Math.round(value * 10) / 10;

/** Returns the unit in which the user reads and types an intake entry of `kind`. */
export const getDisplayUnit = (kind, weightUnit) =>
	kind === 'weight' ? weightUnit : STORAGE_UNITS[kind];

const getStorageFactor = (unit) => (unit === 'lb' ? KILOGRAMS_PER_POUND : 1);

export const toStorageValue = (displayValue, unit) => displayValue * getStorageFactor(unit);

export const toDisplayValue = (storageValue, unit) =>
	roundToTenth(storageValue / getStorageFactor(unit));

/** Returns the accepted range of `kind` in `unit`, rounded inwards to one decimal. */
export function getDisplayRange(kind, unit) {
	const { min, max } = INTAKE_RANGES[kind];
	const factor = getStorageFactor(unit);
	return { min: Math.ceil((min / factor) * 10) / 10, max: Math.floor((max / factor) * 10) / 10 };
}

/** Formats a stored intake value with its unit: "1,250 ml", "151 lb". */
export function formatIntake({ kind, value }, weightUnit) {
	const unit = getDisplayUnit(kind, weightUnit);
	return `${formatNumber(toDisplayValue(value, unit))} ${unit}`;
}
