import { Asset } from 'expo-asset';
import extraBold from '../../assets/fonts/Inter-ExtraBold.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';

// One family with real weights, so that the system's Chinese glyphs follow the same weight.
for (const [weight, file] of Object.entries({ 400: regular, 600: semiBold, 800: extraBold })) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { weight, display: 'swap' }));
}

export const typeface = { fontFamily: 'Inter, system-ui, sans-serif' };
