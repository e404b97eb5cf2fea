import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';

const FONT_FILES = {
  Inter_200ExtraLight,
  Inter_300Light,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

/** Each weight is its own family, because Android ignores `fontWeight` on a font loaded at run time. */
export const FONT_FAMILIES = {
  extraLight: 'Inter_200ExtraLight',
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} satisfies Record<string, keyof typeof FONT_FILES>;

export type FontWeight = keyof typeof FONT_FAMILIES;

export function loadFonts(): Promise<void> {
  return loadAsync({ ...FONT_FILES, ...MaterialCommunityIcons.font });
}
