import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen, screenContentStyle, ScreenHeader } from '../components/common/Screen';
import { AboutCard } from '../features/settings/components/AboutCard';
import { AccountActionsCard } from '../features/settings/components/AccountActionsCard';
import { PreferencesCard } from '../features/settings/components/PreferencesCard';
import { ProfileCard } from '../features/settings/components/ProfileCard';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollView contentContainerStyle={screenContentStyle}>
        <ProfileCard />
        <PreferencesCard />
        <AboutCard />
        <AccountActionsCard />
      </ScrollView>
    </Screen>
  );
}
