import { BlurView } from 'expo-blur';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { radius } from '../../constants/layout.ts';
import { IconButton } from './IconButton.tsx';

/** A round, frosted button that stays readable over any photo. */
export function GlassButton({ style, ...props }: ComponentProps<typeof IconButton>) {
  return (
    <View style={[styles.rim, style]}>
      <BlurView intensity={30} tint="light">
        <IconButton style={styles.glass} {...props} />
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    overflow: 'hidden',
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  glass: { backgroundColor: colors.glass },
});
