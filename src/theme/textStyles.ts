import { MonaSans_400Regular } from '@expo-google-fonts/mona-sans/400Regular';
import { MonaSans_600SemiBold } from '@expo-google-fonts/mona-sans/600SemiBold';
import { MonaSans_700Bold } from '@expo-google-fonts/mona-sans/700Bold';
import { MonaSans_800ExtraBold } from '@expo-google-fonts/mona-sans/800ExtraBold';

/** A family for each weight, since phones do not pick one by `fontWeight`. */
export const FONT_FILES = {
  MonaRegular: MonaSans_400Regular,
  MonaSemiBold: MonaSans_600SemiBold,
  MonaBold: MonaSans_700Bold,
  MonaExtraBold: MonaSans_800ExtraBold,
};

const face = (
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const TEXT_STYLES = {
  figure: face('MonaExtraBold', 44, 52, -1.5),
  title: face('MonaExtraBold', 32, 40, -0.8),
  heading: face('MonaExtraBold', 25, 31, -0.5),
  sentence: face('MonaBold', 29, 42, -0.3),
  reading: face('MonaRegular', 24, 36),
  subheading: face('MonaBold', 19, 25, -0.3),
  action: face('MonaSemiBold', 17, 22),
  strong: face('MonaSemiBold', 15.5, 21),
  body: face('MonaRegular', 15.5, 22),
  small: face('MonaRegular', 13.5, 19),
  smallStrong: face('MonaSemiBold', 13, 18),
  caps: { ...face('MonaBold', 12, 16, 1.2), textTransform: 'uppercase' as const },
};

export type TextVariant = keyof typeof TEXT_STYLES;
