import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '@/hooks/useFrame';
import { GAP, tint, usePalette } from '@/theme';

import { AppText } from './AppText';

export function LargeTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const { daf, paced } = usePalette();
  return (
    <View>
      <AppText variant="title" role="heading" scale={useFrame().isTablet ? 1.3 : 1}>
        {title}
      </AppText>
      {subtitle && <AppText tone="soft">{subtitle}</AppText>}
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
