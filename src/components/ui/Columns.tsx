import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '@/hooks/useFrame';

/** Two abreast where there is room, and one under another where there is not. */
export function Columns({ children }: { children: ReactNode }) {
  const { isWide } = useFrame();
  return (
    <View style={isWide && styles.columns}>
      {Children.map(children, (child) => (
        <View style={isWide && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  column: { width: '47.5%' },
});
