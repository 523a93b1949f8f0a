import { StyleSheet, View, type ViewProps } from 'react-native';

import { GAP } from '@/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

export function Row({ gap = GAP.medium, spread, style, ...rest }: Props) {
  return <View {...rest} style={[styles.row, spread && styles.spread, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
