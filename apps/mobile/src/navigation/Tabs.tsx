import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens } from 'react-native-screens';
import { useSessionStore } from '../../services/session.store.ts';
import { useUnreadCount } from '../hooks/useAlerts.ts';
import { AlertsScreen } from '../screens/alerts/AlertsScreen.tsx';
import { DiagnoseScreen } from '../screens/diagnose/DiagnoseScreen.tsx';
import { FieldsScreen } from '../screens/fields/FieldsScreen.tsx';
import { HistoryScreen } from '../screens/history/HistoryScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import type { TabRoutes } from './routes.ts';
import { TabBar } from './TabBar.tsx';

// In a browser this is off, and the keyboard would reach the controls of hidden tabs.
enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const justSignedIn = useSessionStore((state) => state.justSignedIn);
  const unread = useUnreadCount();
  return (
    <Tab.Navigator
      initialRouteName={justSignedIn ? 'Fields' : 'Diagnose'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Diagnose" component={DiagnoseScreen} />
      <Tab.Screen name="Fields" component={FieldsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} options={{ tabBarBadge: unread }} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
