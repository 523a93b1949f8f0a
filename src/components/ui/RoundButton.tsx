import { StyleSheet } from 'react-native';

import { CORNER, TARGET, type Tone } from '@/theme';

import { AppPressable, type PressProps } from './AppPressable';
import { Icon, type IconName } from './Icon';
import { useSurface } from './useSurface';

interface Props extends PressProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** Tints the button, to show that what it controls is on. */
  isActive?: boolean;
  size?: number;
}

export function RoundButton({ label, icon, tone, isActive, size = TARGET, ...rest }: Props) {
  const surface = useSurface(isActive ? 'accent' : undefined);
  return (
    <AppPressable
      actionId={label}
      {...rest}
      aria-label={label}
      style={[styles.round, surface, { width: size, height: size }]}
    >
      <Icon name={icon} tone={isActive ? 'accent' : tone} size={22} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
});
