import { DAYS_PER_WEEK } from '@/constants/weekdays';

/** Returns the SVG paths of a ring's seven round-capped segments, clockwise from the top. */
export function getRingSegmentPaths(size, strokeWidth) {
	const center = size / 2;
	const radius = center - strokeWidth / 2;
	const segmentAngle = (2 * Math.PI) / DAYS_PER_WEEK;
	// Each end is inset by its cap and by half of the visible gap.
	const insetAngle = (strokeWidth * 0.7) / radius;
	const formatPoint = (angle) =>
		`${(center + radius * Math.sin(angle)).toFixed(2)} ${(center - radius * Math.cos(angle)).toFixed(2)}`;

	return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
		const start = formatPoint(index * segmentAngle + insetAngle);
		const end = formatPoint((index + 1) * segmentAngle - insetAngle);
		return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
	});
}
