import { StyleSheet } from 'react-native';
import { space } from '../../../../constants/layout.ts';

export const styles = StyleSheet.create({
  benefits: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.sm },
  periods: { flexDirection: 'row', gap: space.sm },
  period: { flex: 1 },
});
