import { StyleSheet } from 'react-native';
import { typeface } from '../../../../constants/fonts.ts';
import { space } from '../../../../constants/layout.ts';

const { fontFamily, fontSize } = typeface('display', 'en');

export const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  code: { fontFamily, fontSize, letterSpacing: space.sm, textAlign: 'center' },
});
