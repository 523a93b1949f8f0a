import { StyleSheet, Text, type TextProps } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { TEXT_STYLES, type TextVariant, type Tone, useTone } from '@/theme';

/** The system font scale enlarges no text beyond this size, or whole words would not fit. */
const MAX_SCALED_FONT_SIZE = 48;

interface Props extends Omit<TextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** Digits of equal width, for numbers that change while displayed. */
  tabular?: boolean;
  scale?: number;
}

export function AppText(props: Props) {
  const { variant = 'body', tone = 'text', centred, tabular, scale = 1, style, ...rest } = props;
  const color = useTone(tone);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const maxMultiplier =
    props.maxFontSizeMultiplier ?? Math.max(1, MAX_SCALED_FONT_SIZE / (fontSize * scale));
  // Android caps fontSize at maxFontSizeMultiplier but not lineHeight, so both are scaled here.
  const sizeFactor = scale * Math.min(useFontScale(), maxMultiplier);
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[
        styles[variant],
        { color },
        sizeFactor !== 1 && {
          fontSize: fontSize * sizeFactor,
          lineHeight: lineHeight * sizeFactor,
        },
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'], letterSpacing: 0.6 },
});
