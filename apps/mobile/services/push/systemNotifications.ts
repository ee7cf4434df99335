import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

/** Null in Expo Go on Android, where the import throws. Alerts then stay in the app. */
export const loadNotifications = async () =>
  Platform.OS === 'android' && isRunningInExpoGo() ? null : import('expo-notifications');
