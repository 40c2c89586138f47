import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { OverlayHost } from '../components/common/Overlay';
import { Toast } from '../components/common/Toast';
import { colors } from '../constants/theme';
import { useLoadLinkWatcher } from '../features/foundation/hooks/useLoadLinkWatcher';
import { BoqItemScreen } from '../screens/BoqItemScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { ProjectScreen } from '../screens/ProjectScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { TemplateScreen } from '../screens/TemplateScreen';
import { MainTabs } from './MainTabs';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.canvas, border: colors.border },
};
// The default swipe-back zone on iOS is 50 points wide, and takes drags that start on the left end of a plot or plan.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 }, gestureResponseDistance: 24 };

export function RootNavigator() {
  useLoadLinkWatcher();
  return (
    <NavigationContainer theme={THEME}>
      <OverlayHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="Project" component={ProjectScreen} getId={({ params }) => params.projectId} />
          <Stack.Screen name="BoqItem" component={BoqItemScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Template" component={TemplateScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Upgrade" component={PlanScreen} />
        </Stack.Navigator>
      </OverlayHost>
      <Toast />
    </NavigationContainer>
  );
}
