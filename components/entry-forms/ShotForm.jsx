import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import DamagedPartitionsNotice from '@/components/app/DamagedPartitionsNotice';
import BodyMap from '@/components/body-map/BodyMap';
import Badge from '@/components/ui/Badge';
import Card from '@/components/ui/Card';
import QueryContent from '@/components/ui/QueryContent';
import SheetFrame from '@/components/ui/SheetFrame';
import Text from '@/components/ui/Text';
import { SITE_LABELS } from '@/constants/sites';
import { useShotLog } from '@/hooks/useEntryQueries';
import { useSettings } from '@/hooks/useRecords';
import { useSaveEntry } from '@/hooks/useSaveEntry';
import { useSheetForm } from '@/hooks/useSheetForm';
import { toTimestamp } from '@/lib/dates';
import { suggestSite } from '@/lib/siteRotation';
import { shotFormSchema } from '@/schemas/forms';

import FormActions from './FormActions';
import NotesField from './NotesField';
import WhenField from './WhenField';

function SiteField({ control, shots, suggestedSite }) {
	const { field } = useController({ control, name: 'site' });
	return (
		<Card className="px-0 pb-3.5">
			<BodyMap
				shots={shots}
				suggestedSite={suggestedSite}
				selectedSite={field.value}
				onPressSite={field.onChange}
			/>
			<View className="flex-row flex-wrap items-center justify-center gap-2 px-4">
				<Text variant="strong" className="text-lg">
					{SITE_LABELS[field.value]}
				</Text>
				{field.value === suggestedSite && <Badge label="Suggested" />}
			</View>
		</Card>
	);
}

function LoadedShotForm({ title, entry, shotLog }) {
	const { checkInsEnabled } = useSettings();
	const { saveShot, closeWithToast } = useSaveEntry(entry);
	const otherShots = shotLog.shots.filter((shot) => shot.id !== entry?.id);
	const suggestedSite = entry?.suggestedSite ?? suggestSite(otherShots);

	const sheetForm = useSheetForm({
		schema: shotFormSchema,
		defaultValues: {
			site: entry?.site ?? suggestedSite,
			time: entry?.takenAt ?? toTimestamp(new Date()),
			notes: entry?.notes ?? '',
		},
		textFieldName: 'notes',
		saveValues: saveShot,
		onSaved(shot) {
			if (!entry && checkInsEnabled) {
				router.replace({ pathname: '/check-in', params: { loggedSite: shot.site } });
			} else {
				closeWithToast(shot);
			}
		},
	});
	const { control } = sheetForm.form;

	return (
		<SheetFrame title={title} footer={<FormActions sheetForm={sheetForm} entry={entry} />}>
			<DamagedPartitionsNotice partitions={shotLog.corruptPartitions} />
			<SiteField
				control={control}
				shots={otherShots}
				suggestedSite={shotLog.isLastShotKnown ? suggestedSite : null}
			/>
			<WhenField control={control} />
			<NotesField control={control} />
		</SheetFrame>
	);
}

/** Logs a shot, or edits the shot `entry`. */
export default function ShotForm({ entry }) {
	const shotLogQuery = useShotLog();
	const title = entry ? 'Edit shot' : 'Log shot';
	if (!shotLogQuery.data) {
		return (
			<SheetFrame title={title}>
				<QueryContent query={shotLogQuery} errorTitle="Couldn’t load your shots" />
			</SheetFrame>
		);
	}
	return <LoadedShotForm title={title} entry={entry} shotLog={shotLogQuery.data} />;
}
