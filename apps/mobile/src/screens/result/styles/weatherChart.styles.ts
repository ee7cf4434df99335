import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { EDGE_WIDTH, space } from '../../../../constants/layout.ts';

export const PLOT_HEIGHT = 88;

const FIGURE_HEIGHT = 20;
const MARK_HEIGHT = 22;

export const styles = StyleSheet.create({
  chart: { gap: space.xs },
  plot: {
    flexDirection: 'row',
    height: PLOT_HEIGHT + 2 * FIGURE_HEIGHT + MARK_HEIGHT,
    borderBottomWidth: EDGE_WIDTH,
    borderBottomColor: colors.edge,
  },
  freezing: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: FIGURE_HEIGHT,
    bottom: 0,
    backgroundColor: colors.infoTint,
  },
  swatch: { width: 16, height: 16, backgroundColor: colors.infoTint },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: space.xs },
  range: { position: 'absolute', width: 40, alignItems: 'center' },
  bar: { width: 8, minHeight: 4 },
  figure: { height: FIGURE_HEIGHT, lineHeight: FIGURE_HEIGHT, fontSize: 13 },
  axis: { justifyContent: 'space-between' },
});
