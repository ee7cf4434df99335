import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors } from '../../constants/colors.ts';
import { radius, space, TOUCH_TARGET } from '../../constants/layout.ts';
import { useSessionStore } from '../../services/session.store.ts';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const TOAST_MS = 6000;

/** Clears the tab bar, or the main button of a screen without one. */
const LIFT = 80;

const useToast = create<Toast | null>(() => null);
const hideToast = () => useToast.setState(null, true);

useSessionStore.subscribe(({ session }) => session ?? hideToast());

export function showToast(text: string, action?: Toast['action']): void {
  useToast.setState({ text, action }, true);
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost() {
  const toast = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, action } = toast;
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + LIFT }]}>
      <Text color="onPrimary" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="strong" color="amber">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: space.md, pointerEvents: 'none' },
  action: { justifyContent: 'center' },
});
