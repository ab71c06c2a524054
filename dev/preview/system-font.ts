import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';

/** In a web bundle, a font asset is its URL. */
const URLS_BY_WEIGHT = { 400: Roboto_400Regular, 600: Roboto_600SemiBold, 700: Roboto_700Bold };

/** Adds Android's system font, so that text wraps as on a phone whatever fonts the machine has. */
export function addSystemFont(): void {
  for (const [weight, url] of Object.entries(URLS_BY_WEIGHT))
    document.fonts.add(new FontFace('Roboto', `url("${url}")`, { weight, display: 'swap' }));
}
