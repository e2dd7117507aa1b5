import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';

export const fontFiles = {
  Manrope_400Regular,
  Manrope_700Bold,
  NotoSansGujarati_400Regular,
  NotoSansGujarati_700Bold,
};
