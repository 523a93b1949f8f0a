import { StyleSheet } from 'react-native';

import { GAP, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  label: string;
  onPress(): void;
  tone?: Tone;
  icon?: IconName;
}

export function TextButton({ label, onPress, tone = 'accent', icon }: Props) {
  return (
    <Tappable onPress={onPress} aria-label={label} style={styles.button}>
      <Words as="strong" tone={tone} style={styles.label}>
        {label}
      </Words>
      {icon && <Icon name={icon} tone={tone} size={16} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.tight },
  label: { flexShrink: 1 },
});
