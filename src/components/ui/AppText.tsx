import { StyleSheet, Text, type TextProps } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { TEXT_STYLES, type TextVariant, type Tone, useTone } from '@/theme';

/** Large system text doubles reading sizes; display sizes stop here, or whole words would not fit. */
const LARGEST_SCALED_SIZE = 48;

interface Props extends Omit<TextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** Figures of one width, for numbers that change in place. */
  tabular?: boolean;
  scale?: number;
}

export function AppText(props: Props) {
  const { variant = 'body', tone = 'text', centred, tabular, scale = 1, style, ...rest } = props;
  const color = useTone(tone);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const maxMultiplier =
    props.maxFontSizeMultiplier ?? Math.max(1, LARGEST_SCALED_SIZE / (fontSize * scale));
  // Android applies maxFontSizeMultiplier to fontSize but not lineHeight, so both are capped here.
  const isCapped = useFontScale() >= maxMultiplier;
  const sizeFactor = isCapped ? scale * maxMultiplier : scale;
  return (
    <Text
      {...rest}
      allowFontScaling={!isCapped}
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
