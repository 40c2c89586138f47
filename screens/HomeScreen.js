import { ScrollView } from 'react-native';
import { Screen, screenContentStyle } from '../components/common/Screen';
import { HomeHeader } from '../features/home/components/HomeHeader';
import { RecentProjects } from '../features/home/components/RecentProjects';
import { ToolGrid } from '../features/home/components/ToolGrid';
import { QuotaPanel } from '../features/plan/components/QuotaPanel';
import { SyncButton } from '../features/sync/components/SyncStatus';

export function HomeScreen({ navigation }) {
  const showProjects = (tool) => navigation.navigate('Projects', { tool });
  return (
    <Screen hasDarkHeader>
      <HomeHeader accessory={<SyncButton isOnNavy />}>
        <QuotaPanel onPress={() => navigation.navigate('Plan')} />
      </HomeHeader>
      <ScrollView contentContainerStyle={[screenContentStyle, { gap: 0 }]}>
        <ToolGrid onSelectTool={showProjects} />
        <RecentProjects
          onOpen={(projectId) => navigation.navigate('Project', { projectId })}
          onShowAll={() => showProjects(undefined)}
        />
      </ScrollView>
    </Screen>
  );
}
