import { Baloo2_500Medium } from '@expo-google-fonts/baloo-2/500Medium';
import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import { Jersey10_400Regular } from '@expo-google-fonts/jersey-10/400Regular';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFiles = {
  Jersey10: Jersey10_400Regular,
  Nunito: Nunito_500Medium,
  NunitoBold: Nunito_800ExtraBold,
  Baloo2: Baloo2_500Medium,
  Baloo2Bold: Baloo2_700Bold,
  ...Ionicons.font,
};
