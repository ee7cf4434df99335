import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from '../constants/colors.ts';
import { fontFiles } from '../constants/fontFiles.ts';
import { MAX_APP_WIDTH } from '../constants/layout.ts';
import { watchConnection } from '../services/connection.ts';
import { restoreSession, useSessionStore } from '../services/session.store.ts';
import { ConfirmHost } from './components/ConfirmDialog.tsx';
import { ToastHost } from './components/Toast.tsx';
import './i18n/index.ts';
import { SignedIn } from './navigation/SignedIn.tsx';
import { SignedOut } from './navigation/SignedOut.tsx';

void SplashScreen.preventAutoHideAsync();
watchConnection();

export function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const user = useSessionStore(({ session }) => session?.user);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession().finally(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.ground}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <View role="main" style={styles.column}>
          {user ? <SignedIn key={user.id} user={user} /> : <SignedOut />}
          <ToastHost />
          <ConfirmHost />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, alignSelf: 'center' },
});
