import { useMutation } from '@tanstack/react-query';

import Button from '@/components/ui/Button';
import InlineError from '@/components/ui/InlineError';
import Text from '@/components/ui/Text';

import { loadSampleData, SAMPLE_SIZES } from '../sampleData';

export default function SampleDataPanel({ runtime: { repositories, services }, onLoaded }) {
	const { mutate, isPending, variables, error } = useMutation({
		async mutationFn(sampleSize) {
			await services.billing.setAccountState('pro');
			await loadSampleData(repositories, sampleSize);
		},
		onSuccess: onLoaded,
	});
	return (
		<>
			<Text variant="secondary">
				Adds generated entries to the log and turns Pro on. Before onboarding it also sets up a
				weekly shot.
			</Text>
			{Object.values(SAMPLE_SIZES).map((sampleSize) => (
				<Button
					key={sampleSize.label}
					label={`Load ${sampleSize.label}`}
					isBusy={isPending && variables === sampleSize}
					isDisabled={isPending}
					onPress={() => mutate(sampleSize)}
				/>
			))}
			<InlineError message={error?.message} />
		</>
	);
}
