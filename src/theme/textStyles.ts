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

const createTextStyle = (
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const TEXT_STYLES = {
  figure: createTextStyle('MonaExtraBold', 44, 52, -1.5),
  title: createTextStyle('MonaExtraBold', 32, 40, -0.8),
  heading: createTextStyle('MonaExtraBold', 25, 31, -0.5),
  sentence: createTextStyle('MonaBold', 28, 40, -0.3),
  question: createTextStyle('MonaBold', 25, 32, -0.4),
  reading: createTextStyle('MonaRegular', 24, 36),
  subheading: createTextStyle('MonaBold', 19, 25, -0.3),
  action: createTextStyle('MonaSemiBold', 17, 22),
  strong: createTextStyle('MonaSemiBold', 15.5, 21),
  body: createTextStyle('MonaRegular', 15.5, 22),
  small: createTextStyle('MonaRegular', 13.5, 19),
  smallStrong: createTextStyle('MonaSemiBold', 13, 18),
  caps: { ...createTextStyle('MonaBold', 12, 16, 1.2), textTransform: 'uppercase' as const },
};

export type TextVariant = keyof typeof TEXT_STYLES;
