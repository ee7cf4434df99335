import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors.ts';
import { space } from '../../constants/layout.ts';

interface Props {
  /** A `Header` or a `StepHeader`. It stays in place. */
  header?: ReactNode;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list; give that `screenStyles.content`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  children: ReactNode;
}

export function Screen({ header, footer, scroll = true, scrollRef, refresh, children }: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.ground,
        { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenStyles.content}
            refreshControl={refresh && <RefreshControl {...refresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && <View style={screenStyles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.gutter,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
});
