import { StyleSheet } from 'react-native';

import { CORNER, GAP } from '@/theme';

import { AppPressable, type PressProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useSurface } from './useSurface';

interface Props extends PressProps {
  text: string;
  /** The spoken name, if `text` alone is too short. */
  label?: string;
  icon?: IconName;
  /** `menu` opens a list of choices. */
  variant?: 'action' | 'menu';
}

/** A secondary action that sits with the content. */
export function SmallButton({ text, label = text, icon, variant = 'action', ...rest }: Props) {
  const tone = variant === 'action' ? 'accent' : undefined;
  return (
    <AppPressable {...rest} aria-label={label} style={[styles.button, useSurface(tone)]}>
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <AppText variant="strong" tone={tone ?? 'soft'} maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
      {variant === 'menu' && <Icon name="chevron-down" tone="soft" size={16} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAP.large,
    borderRadius: CORNER.pill,
  },
});
