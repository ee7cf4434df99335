import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { radius, space } from '../../../../constants/layout.ts';

export const RANGE_HEIGHT = 36;

export const styles = StyleSheet.create({
  card: { padding: space.xs },
  days: { flexGrow: 1, gap: 2 },
  day: {
    flexGrow: 1,
    minWidth: 40,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  range: { width: 8, height: RANGE_HEIGHT, backgroundColor: colors.edge },
  bar: { minHeight: 2, backgroundColor: colors.primary },
  legend: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  mark: { flexDirection: 'row', gap: space.sm },
  markWords: { flex: 1 },
});
