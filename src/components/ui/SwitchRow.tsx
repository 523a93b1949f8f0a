import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { CORNER, GAP, SPRING, usePalette, useTone } from '@/theme';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** Shown under the label. */
  value?: string;
  icon?: IconName;
  on: boolean;
  onChange(on: boolean): void;
  locked?: boolean;
  maxFontSizeMultiplier?: number;
}

export function SwitchRow({ label, value, icon, on, onChange, locked, ...textProps }: Props) {
  const palette = usePalette();
  const accent = useTone();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(on ? 20 : 0, SPRING) }],
  }));

  return (
    <AppPressable
      role="switch"
      aria-checked={on}
      aria-label={locked ? `${label}, locked` : label}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      {icon && <Icon name={icon} tone="soft" />}
      <View style={styles.label}>
        <AppText variant="strong" {...textProps}>
          {label}
        </AppText>
        {value && (
          <AppText variant="small" tone="soft" {...textProps}>
            {value}
          </AppText>
        )}
      </View>
      {locked ? (
        <Badge icon="lock-closed" text="Unlock" />
      ) : (
        <View style={[styles.track, { backgroundColor: on ? accent : palette.track }]}>
          <Animated.View
            style={[styles.knob, { backgroundColor: on ? palette.onAccent : palette.faint }, slide]}
          />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
  },
  label: { flex: 1 },
  track: { width: 52, padding: GAP.tight, borderRadius: CORNER.pill },
  knob: { width: 24, height: 24, borderRadius: CORNER.pill },
});
