import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import type { TextVariant, Tone } from '@/theme';

import { AppText } from './AppText';

interface Props {
  value: number | string;
  unit: string;
  variant?: TextVariant;
  tone?: Tone;
  testID?: string;
}

/** A large number with its unit beside it. */
export function Quantity({ value, unit, variant = 'title', ...rest }: Props) {
  // Yoga's rounding can wrap a row that fits exactly, so only enlarged text may wrap.
  const canWrap = useFontScale() > 1;
  return (
    <View accessible style={[styles.quantity, canWrap && styles.wrap]}>
      <AppText variant={variant} {...rest}>
        {value}
      </AppText>
      <AppText variant="strong" tone="soft" maxFontSizeMultiplier={1.4} style={styles.unit}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
  wrap: { flexWrap: 'wrap' },
  unit: { flexShrink: 1 },
});
