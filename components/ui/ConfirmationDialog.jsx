import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { useOverlayState } from '@/context/OverlayProvider';
import { useTheme } from '@/context/ThemeProvider';

import Button from './Button';
import Text from './Text';

/** A modal question, open while it is mounted. `children` appear above its buttons. */
export default function ConfirmationDialog({
	title,
	description,
	confirmLabel,
	cancelLabel = 'Cancel',
	isDestructive = false,
	isConfirmDisabled = false,
	isBusy = false,
	onConfirm,
	onCancel,
	children,
}) {
	const { topHostName } = useOverlayState();
	const { variableStyle } = useTheme();
	useEffect(() => Keyboard.dismiss(), []);

	return (
		<AlertDialog.Root open onOpenChange={() => onCancel()} style={{ position: 'absolute' }}>
			<AlertDialog.Portal hostName={topHostName}>
				<AlertDialog.Overlay asChild>
					{/* A browser renders the portal outside the ThemeProvider's view. */}
					<View
						accessibilityViewIsModal
						style={variableStyle}
						className="absolute inset-0 bg-black/60 web:fixed"
					>
						<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
							<ScrollView
								keyboardShouldPersistTaps="handled"
								contentContainerClassName="grow items-center justify-center px-6 py-12"
							>
								<AlertDialog.Content asChild>
									<View className="w-full max-w-[380px] gap-2 rounded-4xl bg-card p-5 pb-2 outline-none">
										<AlertDialog.Title asChild>
											<Text variant="heading" className="pt-1">
												{title}
											</Text>
										</AlertDialog.Title>
										<AlertDialog.Description asChild>
											<Text className="text-muted-foreground">{description}</Text>
										</AlertDialog.Description>
										{children}
										<View className="gap-1 pt-2">
											<Button
												label={confirmLabel}
												variant={isDestructive ? 'destructive' : 'primary'}
												isDisabled={isConfirmDisabled}
												isBusy={isBusy}
												onPress={onConfirm}
											/>
											<Button label={cancelLabel} variant="text" onPress={onCancel} />
										</View>
									</View>
								</AlertDialog.Content>
							</ScrollView>
						</KeyboardAvoidingView>
					</View>
				</AlertDialog.Overlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
