import EmptyState from '@/components/ui/EmptyState';
import QueryContent from '@/components/ui/QueryContent';
import SheetFrame from '@/components/ui/SheetFrame';
import { useEntryForEditing } from '@/hooks/useEntryQueries';

import ImportedEntryDetails from './ImportedEntryDetails';
import IntakeForm from './IntakeForm';
import PillForm from './PillForm';
import ShotForm from './ShotForm';
import SideEffectForm from './SideEffectForm';

const FORMS_BY_KIND = { shot: ShotForm, pill: PillForm, side_effect: SideEffectForm };

export default function EntryEditor({ locator }) {
	const entryQuery = useEntryForEditing(locator);
	const entry = entryQuery.data;

	if (!entry) {
		return (
			<SheetFrame title="Edit entry">
				<QueryContent query={entryQuery} errorTitle="Couldn’t load this entry">
					{() => <EmptyState icon="history" message="This entry is no longer in your log." />}
				</QueryContent>
			</SheetFrame>
		);
	}
	if (entry.origin === 'health') {
		return <ImportedEntryDetails entry={entry} />;
	}
	const Form = FORMS_BY_KIND[entry.kind] ?? IntakeForm;
	return <Form kind={entry.kind} entry={entry} />;
}
