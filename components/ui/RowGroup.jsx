import { Children, Fragment } from 'react';
import { View } from 'react-native';

import Card from './Card';

/** A card whose children are rows with a divider between them. */
export default function RowGroup({ children }) {
	return (
		<Card className="py-0">
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <View className="h-px bg-border" />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}
