import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import type { Lettering, Tone } from '@/theme';

import { Words } from './Words';

interface Props {
  value: number | string;
  unit: string;
  as?: Lettering;
  tone?: Tone;
  testID?: string;
}

/** A large number with its unit beside it. */
export function Quantity({ value, unit, as = 'title', ...rest }: Props) {
  // Yoga's rounding can wrap a row that fits exactly, so only enlarged text may wrap.
  const canWrap = useFontScale() > 1;
  return (
    <View accessible style={[styles.quantity, canWrap && styles.wrap]}>
      <Words as={as} {...rest}>
        {value}
      </Words>
      <Words as="strong" tone="soft" style={styles.unit}>
        {unit}
      </Words>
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
