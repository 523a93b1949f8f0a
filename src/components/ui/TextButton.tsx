import { StyleSheet } from 'react-native';

import { GAP, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { AppPressable, type PressProps } from './AppPressable';
import { AppText } from './AppText';

interface Props extends PressProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function TextButton({ label, tone = 'accent', icon, ...pressProps }: Props) {
  return (
    <AppPressable actionId={label} {...pressProps} aria-label={label} style={styles.button}>
      <AppText variant="strong" tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} tone={tone} size={16} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.tight,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
