import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { radius, space, TOUCH_TARGET } from '../../../../constants/layout.ts';
import { THUMBNAIL_SIZE } from '../../../components/AlertSummary.tsx';

export const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  filter: { flexGrow: 1 },
  activeFilter: { borderColor: colors.primary, backgroundColor: colors.tint },
  choices: { gap: space.sm },

  card: { padding: 0 },
  open: { flexDirection: 'row', gap: space.md, padding: space.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.button },
  words: { flex: 1, gap: space.xs },
  besideButton: { paddingRight: TOUCH_TARGET - space.md },
  deleteButton: { position: 'absolute', top: 0, right: 0 },

  swipe: { borderRadius: radius.card },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.danger,
  },
});
