import { StyleSheet, View } from 'react-native';

import { CORNER, GAP, TARGET, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useSurface } from './useSurface';
import { AppText } from './AppText';

interface Props {
  text: string;
  icon: IconName;
  tone?: Tone;
  large?: boolean;
  testID?: string;
}

/** A state at a glance. It cannot be tapped. */
export function Badge({ text, icon, tone, large, testID }: Props) {
  return (
    <View style={[styles.badge, large && styles.large, useSurface(tone)]}>
      <Icon name={icon} tone={tone ?? 'soft'} size={large ? 20 : 15} />
      <AppText
        variant={large ? 'action' : 'smallStrong'}
        tone={tone ?? 'soft'}
        testID={testID}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: GAP.medium,
    borderRadius: CORNER.large,
  },
  large: { minHeight: TARGET, paddingHorizontal: GAP.large, gap: GAP.small },
  text: { flexShrink: 1 },
});
