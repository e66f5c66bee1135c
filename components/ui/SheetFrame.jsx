import { View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { useSheetTopInset } from '@/hooks/useSheetTopInset';

import DeferredMount from './DeferredMount';
import FormLayout from './FormLayout';
import IconButton from './IconButton';
import { SheetOverlayHost } from './OverlayHost';
import Text from './Text';

/** The frame of every sheet route: title, close button, keyboard handling and overlays. */
export default function SheetFrame({ title, footer, children }) {
	const topInset = useSheetTopInset();
	const header = (
		<View className="flex-row items-center gap-3 px-5 pb-3" style={{ paddingTop: topInset + 16 }}>
			<Text variant="heading" role="heading" className="flex-1">
				{title}
			</Text>
			<IconButton icon="close" label="Close" className="bg-muted" onPress={goBack} />
		</View>
	);
	return (
		<SheetOverlayHost>
			<FormLayout header={header} footer={footer}>
				<DeferredMount>{children}</DeferredMount>
			</FormLayout>
		</SheetOverlayHost>
	);
}
