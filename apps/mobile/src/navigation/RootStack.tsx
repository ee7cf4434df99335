import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors.ts';
import { onQuotaExceeded } from '../../services/client.ts';
import { PushNotice } from '../components/PushNotice.tsx';
import { useDeletionDelivery } from '../hooks/useDeletions.ts';
import { useHistoryCache } from '../hooks/useHistory.ts';
import { useQueueDelivery } from '../hooks/usePhotoQueue.ts';
import { usePushDelivery } from '../hooks/usePush.ts';
import { useUserSync } from '../hooks/useUser.ts';
import { AdminScreen } from '../screens/admin/AdminScreen.tsx';
import { ChatScreen } from '../screens/chat/ChatScreen.tsx';
import { FieldDetailScreen } from '../screens/fields/FieldDetailScreen.tsx';
import { FieldFormScreen } from '../screens/fields/FieldFormScreen.tsx';
import { PaywallScreen } from '../screens/paywall/PaywallScreen.tsx';
import { ResultScreen } from '../screens/result/ResultScreen.tsx';
import { navigationRef, type StackRoutes } from './routes.ts';
import { Tabs } from './Tabs.tsx';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.ground },
};

export function RootStack() {
  const { t } = useTranslation();
  useUserSync();
  useQueueDelivery();
  usePushDelivery();
  useDeletionDelivery();
  useHistoryCache();
  useEffect(() => onQuotaExceeded(() => navigationRef.navigate('Paywall')), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <PushNotice />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Result"
          component={ResultScreen}
          getId={({ params }) => params.analysisId}
        />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="FieldForm" component={FieldFormScreen} />
        <Stack.Screen name="FieldDetail" component={FieldDetailScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Admin" component={AdminScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
