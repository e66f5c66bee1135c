import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/** A ring around `children`, filled clockwise by `progress` (0 to 1). `color` is a colour value. */
export default function ProgressRing({ size, progress, color, strokeWidth = 10, children }) {
	const center = size / 2;
	const radius = center - strokeWidth / 2;
	const circumference = 2 * Math.PI * radius;
	const circleProps = {
		cx: center,
		cy: center,
		r: radius,
		fill: 'none',
		stroke: color,
		strokeWidth,
	};
	return (
		<View style={{ width: size, height: size }}>
			<Svg aria-hidden width={size} height={size}>
				<Circle {...circleProps} strokeOpacity={0.24} />
				{progress > 0 && (
					<Circle
						{...circleProps}
						strokeDasharray={[circumference * progress, circumference]}
						strokeLinecap="round"
						transform={`rotate(-90 ${center} ${center})`}
					/>
				)}
			</Svg>
			<View className="absolute inset-0 items-center justify-center">{children}</View>
		</View>
	);
}
