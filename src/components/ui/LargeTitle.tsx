import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '@/hooks/useFrame';
import { GAP, tint, usePalette } from '@/theme';

import { Words } from './Words';

export function LargeTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const { daf, paced } = usePalette();
  return (
    <View>
      <Words as="title" role="heading" scale={useFrame().isTablet ? 1.3 : 1}>
        {title}
      </Words>
      {subtitle && <Words tone="soft">{subtitle}</Words>}
      <LinearGradient
        colors={[daf, paced, tint(paced, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.rule}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { width: 44, height: 2, borderRadius: 1, marginTop: GAP.small },
});
