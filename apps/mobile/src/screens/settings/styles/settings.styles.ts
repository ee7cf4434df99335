import { StyleSheet } from 'react-native';
import { space } from '../../../../constants/layout.ts';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  sectionHead: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
