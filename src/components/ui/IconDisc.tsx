import { StyleSheet, View } from 'react-native';

import { CORNER, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useSurface } from './useSurface';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'accent', size = 42 }: Props) {
  return (
    <View style={[styles.disc, useSurface(tone), { width: size, height: size }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
});
