import ProScreen from '@/components/pro/ProScreen';
import TrendsContent from '@/components/trends/TrendsContent';
import { goBack } from '@/hooks/navigation';

export default function TrendsScreen() {
	return (
		<ProScreen title="Trends" onBack={goBack}>
			<TrendsContent />
		</ProScreen>
	);
}
