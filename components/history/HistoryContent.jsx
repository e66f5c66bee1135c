import { useState } from 'react';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import DeferredMount from '@/components/ui/DeferredMount';
import IconButton from '@/components/ui/IconButton';
import ProgressBar from '@/components/ui/ProgressBar';
import { ScreenContainer } from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { useEntryMonths } from '@/hooks/useEntryQueries';
import { useCsvExport } from '@/hooks/useExports';
import { useProNavigation } from '@/hooks/useProNavigation';
import { useIsCompactWidth } from '@/hooks/useWindowSizeClass';

import HistoryFilter from './HistoryFilter';
import HistoryList from './HistoryList';

export default function HistoryContent() {
	const [filterKind, setFilterKind] = useState(null);
	const { startExport, progress } = useCsvExport();
	const openProRoute = useProNavigation();
	const isCompact = useIsCompactWidth();
	const hasEntries = useEntryMonths(ENTRY_KINDS).data?.length > 0;

	return (
		<ScreenContainer>
			<View className="gap-1.5 px-5 pb-1 pt-3">
				<ScreenHeader title="History">
					{hasEntries && (
						<>
							<IconButton
								icon="chart-line"
								label="Trends"
								color="primary"
								className="bg-card"
								onPress={() => openProRoute('/trends')}
							/>
							{isCompact ? (
								<IconButton
									icon="export-variant"
									label="Export CSV"
									color="primary"
									className="bg-card"
									onPress={startExport}
								/>
							) : (
								<Button
									variant="card"
									size="small"
									icon="export-variant"
									label="Export CSV"
									isBusy={progress !== null}
									onPress={startExport}
								/>
							)}
						</>
					)}
				</ScreenHeader>
				{hasEntries && <HistoryFilter value={filterKind} onChange={setFilterKind} />}
				{progress !== null && <ProgressBar label="Preparing your CSV" progress={progress} />}
			</View>
			<DeferredMount>
				<HistoryList
					key={filterKind}
					filterKind={filterKind}
					onClearFilter={() => setFilterKind(null)}
				/>
			</DeferredMount>
		</ScreenContainer>
	);
}
