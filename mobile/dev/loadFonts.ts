import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '@/theme/metrics';

const FONT_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Loads the fonts that a native build embeds, by style rules, which a captured view inherits. */
export function loadFonts(): void {
  const style = document.head.appendChild(document.createElement('style'));
  for (const [weight, font] of Object.entries(FONT_BY_WEIGHT)) {
    const source = `url("${Asset.fromModule(font).uri}")`;
    style.append(
      `@font-face { font-family: ${FONT_FAMILY}; font-weight: ${weight}; src: ${source} }`,
    );
    void document.fonts.load(`${weight} 1em ${FONT_FAMILY}`);
  }
  void Ionicons.loadFont();
}
