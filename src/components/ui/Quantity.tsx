import { StyleSheet, View } from 'react-native';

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
  return (
    <View accessible style={styles.quantity}>
      <Words as={as} {...rest}>
        {value}
      </Words>
      <Words as="strong" tone="soft">
        {unit}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
});
