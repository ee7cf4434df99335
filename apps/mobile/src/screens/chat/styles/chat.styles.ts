import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { EDGE_WIDTH, radius, space, TOUCH_TARGET } from '../../../../constants/layout.ts';

const AVATAR = 40;

export const styles = StyleSheet.create({
  fill: { flex: 1 },

  finding: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 2,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  findingName: { flexShrink: 1 },

  guide: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.tint },
  turn: { gap: space.md },
  reply: { flexDirection: 'row', gap: space.sm },
  avatar: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  replyText: { flex: 1, paddingTop: space.sm },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.primary,
  },

  facts: { paddingTop: space.md, borderTopWidth: EDGE_WIDTH, borderTopColor: colors.edge },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },

  chipTrack: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
  chip: { paddingHorizontal: space.md, borderColor: colors.tint, backgroundColor: colors.tint },

  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  growingBox: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 128 },
  measure: {
    maxHeight: 128,
    overflow: 'hidden',
    opacity: 0,
    paddingHorizontal: space.lg + EDGE_WIDTH,
    paddingVertical: space.md,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingTop: 11,
    paddingBottom: space.sm,
    borderRadius: radius.sheet,
    textAlignVertical: 'top',
  },
  send: { backgroundColor: colors.primary },
});
