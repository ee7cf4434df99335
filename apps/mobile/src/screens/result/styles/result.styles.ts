import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { radius, space } from '../../../../constants/layout.ts';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  group: { gap: space.sm },
  section: { gap: space.lg },

  hero: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  heroWords: { flex: 1, gap: space.xs },
  photo: { width: 116, height: 124 },
  enlarge: { position: 'absolute', right: -space.sm, bottom: -space.xs },
  fullPhoto: { flex: 1, backgroundColor: colors.text },
  closePhoto: { position: 'absolute', right: space.md },

  actToday: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  verdict: {
    borderRadius: radius.card,
    borderWidth: 2,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  firstAction: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },

  questions: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  points: { flexDirection: 'row', gap: space.md },
  lines: { flex: 1, gap: space.xs },
  candidate: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
