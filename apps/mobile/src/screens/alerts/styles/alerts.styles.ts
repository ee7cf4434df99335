import { StyleSheet } from 'react-native';
import { colors } from '../../../../constants/colors.ts';

export const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  unreadBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 5,
    backgroundColor: colors.primary,
  },
});
