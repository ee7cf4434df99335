import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';
import { radius, space } from '../../../../constants/layout.ts';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },

  tiles: { flexDirection: 'row', gap: 6 },

  fieldPicker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  choices: { gap: space.sm },
  quota: { justifyContent: 'center', rowGap: 0 },

  cameraBox: {
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },

  smallPhoto: { width: 150, height: 130 },
  largePhoto: { width: 220, height: 220 },
  progressLine: { justifyContent: 'space-between' },
});
