import { useCallback, useDeferredValue, useRef } from 'react';
import { FlatList, View } from 'react-native';

import DamagedPartitionsNotice from '@/components/app/DamagedPartitionsNotice';
import EmptyState from '@/components/ui/EmptyState';
import LoadingState from '@/components/ui/LoadingState';
import { LoadFailureState } from '@/components/ui/QueryContent';
import { ENTRY_KIND_DETAILS, ENTRY_KINDS } from '@/constants/entryKinds';
import { openToday } from '@/hooks/navigation';
import { useEntryFeedback } from '@/hooks/useEntryFeedback';
import { useHistory } from '@/hooks/useHistory';
import { useSettings } from '@/hooks/useRecords';

import DayHeader from './DayHeader';
import EntryRow from './EntryRow';

function ListFooter({ history, filterKind, onClearFilter }) {
	if (history.retryLoad) {
		return <LoadFailureState title="Couldn’t load your history" onRetry={history.retryLoad} />;
	}
	if (history.isLoading) {
		return <LoadingState label="Loading entries" />;
	}
	if (history.rows.length > 0 || history.damagedPartitions.length > 0) {
		return null;
	}
	if (filterKind) {
		const { icon, label } = ENTRY_KIND_DETAILS[filterKind];
		return (
			<EmptyState
				icon={icon}
				message={`No ${label.toLowerCase()} entries yet.`}
				actionLabel="Show all entries"
				onAction={onClearFilter}
			/>
		);
	}
	return (
		<EmptyState
			icon="history"
			message="No entries yet. Log your first one from Today."
			actionLabel="Go to Today"
			onAction={openToday}
		/>
	);
}

export default function HistoryList({ filterKind, onClearFilter }) {
	const history = useHistory(filterKind ? [filterKind] : ENTRY_KINDS);
	// Rows render in an interruptible pass, so that a tap or a scroll does not wait for them.
	const rows = useDeferredValue(history.rows);
	const { weightUnit } = useSettings();
	const { deleteWithUndo } = useEntryFeedback();
	const openRowRef = useRef(null);

	const closeOtherRow = useCallback((swipeable) => {
		if (openRowRef.current !== swipeable) {
			openRowRef.current?.close();
		}
		openRowRef.current = swipeable;
	}, []);

	const renderRow = useCallback(
		({ item: row }) =>
			row.type === 'day' ? (
				<DayHeader date={row.date} totalsText={row.totalsText} />
			) : (
				<EntryRow
					entry={row.entry}
					isFirst={row.isFirst}
					isLast={row.isLast}
					weightUnit={weightUnit}
					onDelete={deleteWithUndo}
					onSwipeOpen={closeOtherRow}
				/>
			),
		[closeOtherRow, deleteWithUndo, weightUnit],
	);

	return (
		<FlatList
			testID="history-list"
			data={rows}
			renderItem={renderRow}
			initialNumToRender={12}
			windowSize={7}
			onEndReached={() => rows === history.rows && history.loadMore()}
			contentContainerClassName="grow px-5 pb-5"
			ListHeaderComponent={<DamagedPartitionsNotice partitions={history.damagedPartitions} />}
			ListFooterComponentStyle={{ flexGrow: 1 }}
			ListFooterComponent={
				<View className="grow">
					<ListFooter history={history} filterKind={filterKind} onClearFilter={onClearFilter} />
				</View>
			}
		/>
	);
}
