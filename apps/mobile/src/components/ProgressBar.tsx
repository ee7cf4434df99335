import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';

const BLOCKS = 10;

/** A row of blocks, in the manner of the pixel drawings. `share` runs from 0 to 1. */
export function ProgressBar({ share, label }: { share: number; label: string }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.bar}
    >
      {Array.from({ length: BLOCKS }, (_, index) => (
        <View
          key={index}
          style={[styles.block, index < Math.floor(share * BLOCKS) && styles.full]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignSelf: 'stretch', gap: 2 },
  block: { flex: 1, height: 10, backgroundColor: colors.edge },
  full: { backgroundColor: colors.primary },
});
