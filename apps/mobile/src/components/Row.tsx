import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../constants/layout.ts';

/** Chips, badges or paired buttons side by side, wrapping when they do not fit. */
export function Row({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
