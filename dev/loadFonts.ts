import featherUrl from '@react-native-vector-icons/feather/fonts/Feather.ttf?url';
import { fonts } from '@/theme/tokens';

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('Feather', featherUrl),
    ...Object.values(fonts).map(family =>
      loadFont(family, new URL(`../src/assets/fonts/${family}.ttf`, import.meta.url).href),
    ),
  ]);
}
