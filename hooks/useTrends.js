import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { ENTRY_KINDS } from '@/constants/entryKinds';
import { useNow } from '@/context/ClockProvider';
import { getEntryQueryKey } from '@/context/queryClient';
import { useRepositories } from '@/context/RuntimeProvider';
import { toDate } from '@/lib/dates';
import { readTrends } from '@/storage/readTrends';

import { useRegimen, useSettings } from './useRecords';

export function useTrends(range) {
	const repositories = useRepositories();
	const options = {
		range,
		todayDate: toDate(useNow()),
		regimenType: useRegimen().type,
		weightUnit: useSettings().weightUnit,
	};
	return useQuery({
		queryKey: getEntryQueryKey({ name: 'trends', kinds: ENTRY_KINDS, parameters: [options] }),
		queryFn: () => readTrends(repositories, options),
		placeholderData: keepPreviousData,
	});
}
