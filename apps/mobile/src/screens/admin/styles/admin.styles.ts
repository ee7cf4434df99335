import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../../../constants/layout.ts';

export const styles = StyleSheet.create({
  fill: { flex: 1, gap: 2 },
  views: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  view: { flexGrow: 1, paddingHorizontal: space.md },
  shares: { gap: space.sm },

  card: { padding: space.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  thumbnail: { width: 80, height: 80, borderRadius: radius.button },
  photo: { aspectRatio: 1, borderRadius: radius.card },
  verdict: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: EDGE_WIDTH,
    borderTopColor: colors.edge,
  },
});
