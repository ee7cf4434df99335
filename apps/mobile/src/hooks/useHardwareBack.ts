import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Lets Android's back button go back one step of a flow that lives in a single screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
