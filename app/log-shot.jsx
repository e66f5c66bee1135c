import ShotForm from '@/components/entry-forms/ShotForm';
import ProSheet from '@/components/pro/ProSheet';

export default function LogShotSheet() {
	return (
		<ProSheet>
			<ShotForm />
		</ProSheet>
	);
}
