import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../../../constants/layout.ts';

export const styles = StyleSheet.create({
  stack: { gap: space.sm },
  words: { flex: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.sm },
  urgency: { marginTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  divided: { paddingTop: space.sm, borderTopWidth: EDGE_WIDTH, borderTopColor: colors.edge },

  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '30%' },

  map: { height: 340, borderRadius: radius.card },
});
