import { StyleSheet } from 'react-native';

import { CORNER, TARGET, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { AppPressable } from './AppPressable';
import { useSurface } from './useSurface';

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
}

export function RoundButton({ label, icon, tone, size = TARGET, ...rest }: Props) {
  const surface = useSurface();
  return (
    <AppPressable
      {...rest}
      aria-label={label}
      style={[styles.round, surface, { width: size, height: size }]}
    >
      <Icon name={icon} tone={tone} size={22} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
});
