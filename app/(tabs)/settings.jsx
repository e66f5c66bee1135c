import NotificationsOffNotice from '@/components/app/NotificationsOffNotice';
import SyncFailureNotices from '@/components/app/SyncFailureNotices';
import AboutSection from '@/components/settings/AboutSection';
import DataSection from '@/components/settings/DataSection';
import PreferencesCard from '@/components/settings/PreferencesCard';
import ProSection from '@/components/settings/ProSection';
import RegimenCard from '@/components/settings/RegimenCard';
import RemindersSection from '@/components/settings/RemindersSection';
import ThemeSection from '@/components/settings/ThemeSection';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

export default function SettingsScreen() {
	return (
		<Screen>
			<ScreenHeader title="Settings" />
			<NotificationsOffNotice />
			<SyncFailureNotices />
			<RegimenCard />
			<RemindersSection />
			<ThemeSection />
			<PreferencesCard />
			<ProSection />
			<DataSection />
			<AboutSection />
		</Screen>
	);
}
