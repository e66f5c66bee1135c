import HistoryContent from '@/components/history/HistoryContent';
import ProScreen from '@/components/pro/ProScreen';

export default function HistoryScreen() {
	return (
		<ProScreen title="History">
			<HistoryContent />
		</ProScreen>
	);
}
