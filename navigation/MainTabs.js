import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { colors, spacing } from '../constants/theme';
import { AssistantScreen } from '../screens/AssistantScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;
// Five labels must fit a width of 360 points.
const LABEL_STYLE = { fontSize: 11, letterSpacing: -0.1 };

const TABS = [
  { name: 'Home', icon: 'home-outline', component: HomeScreen },
  { name: 'Projects', icon: 'folder-outline', component: ProjectsScreen },
  { name: 'Assistant', icon: 'sparkles-outline', component: AssistantScreen },
  { name: 'Plan', icon: 'card-outline', component: PlanScreen },
  { name: 'Settings', icon: 'settings-outline', component: SettingsScreen },
];

export function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs / 2, borderTopColor: colors.border },
  };

  function getTabOptions({ name, icon }) {
    const label = t(`navigation.${name}`);
    return {
      tabBarAccessibilityLabel: label,
      tabBarButtonTestID: `navigation-${name}`,
      tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
      tabBarLabel: ({ color }) => (
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          style={LABEL_STYLE}
        >
          {label}
        </Text>
      ),
    };
  }

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} component={tab.component} options={getTabOptions(tab)} />
      ))}
    </Tabs.Navigator>
  );
}
