import { StyleSheet } from 'react-native';

import { GAP, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props {
  label: string;
  onPress(): void;
  tone?: Tone;
  icon?: IconName;
}

export function TextButton({ label, onPress, tone = 'accent', icon }: Props) {
  return (
    <AppPressable onPress={onPress} aria-label={label} style={styles.button}>
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} tone={tone} size={16} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.tight },
  label: { flexShrink: 1 },
});
