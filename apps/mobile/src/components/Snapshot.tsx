import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';

/** A photo as a print, taped on at a slight tilt. */
export function Snapshot({ children }: { children: ReactNode }) {
  return (
    <View style={styles.print}>
      {children}
      <View style={styles.tape} />
    </View>
  );
}

const styles = StyleSheet.create({
  print: {
    alignSelf: 'center',
    marginTop: 6,
    padding: 6,
    paddingBottom: 16,
    borderRadius: 3,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    transform: [{ rotate: '-2deg' }],
  },
  tape: {
    position: 'absolute',
    top: -2,
    left: -12,
    width: 58,
    height: 18,
    backgroundColor: colors.tape,
    transform: [{ rotate: '-32deg' }],
  },
});
