import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getRingSegmentPaths } from '@/lib/ring';

const FILL_STEP_MILLISECONDS = 35;

/** Returns a count that moves to `targetCount` one step at a time. */
function useSteppedCount(targetCount, isAnimated) {
	const [count, setCount] = useState(0);
	useEffect(() => {
		if (!isAnimated || count === targetCount) {
			return undefined;
		}
		const nextCount = count + Math.sign(targetCount - count);
		const timeoutId = setTimeout(() => setCount(nextCount), FILL_STEP_MILLISECONDS);
		return () => clearTimeout(timeoutId);
	}, [count, targetCount, isAnimated]);
	return isAnimated ? count : targetCount;
}

/** The seven-segment ring around `children`. `color` is a colour value. */
export default function SegmentRing({
	size,
	filledCount,
	color,
	strokeWidth = size / 11.5,
	shouldAnimate = false,
	children,
}) {
	const isMotionReduced = useReducedMotion();
	const visibleCount = useSteppedCount(filledCount, shouldAnimate && !isMotionReduced);
	return (
		<View style={{ width: size, height: size }}>
			<Svg aria-hidden width={size} height={size}>
				{getRingSegmentPaths(size, strokeWidth).map((path, index) => (
					<Path
						key={path}
						d={path}
						fill="none"
						stroke={color}
						strokeOpacity={index < visibleCount ? 1 : 0.24}
						strokeWidth={strokeWidth}
						strokeLinecap="round"
					/>
				))}
			</Svg>
			<View className="absolute inset-0 items-center justify-center">{children}</View>
		</View>
	);
}
