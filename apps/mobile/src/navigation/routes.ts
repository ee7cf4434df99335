import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Diagnose: { fieldId?: string } | undefined;
  Fields: undefined;
  Alerts: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Result: { analysisId: string };
  Chat: { conversationId: string; analysisId: string };
  FieldForm: { fieldId?: string } | undefined;
  FieldDetail: { fieldId: string };
  Paywall: undefined;
  Admin: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

/** For what happens outside any screen, such as a 402 or a tapped push. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
