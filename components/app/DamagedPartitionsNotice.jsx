import Notice from '@/components/ui/Notice';
import { formatPartitions } from '@/lib/entryText';

export default function DamagedPartitionsNotice({ partitions }) {
	if (partitions.length === 0) {
		return null;
	}
	return (
		<Notice
			tone="warning"
			icon="alert-outline"
			title="Part of your log couldn’t be loaded"
			description={`Damaged: ${formatPartitions(partitions)}. The rest is unaffected.`}
		/>
	);
}
