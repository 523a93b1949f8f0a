import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFrame } from '@/hooks/useFrame';
import { CORNER, GAP, tint, type Tone, useTone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { AppPressable, type PressProps } from './AppPressable';
import { useSurface } from './useSurface';
import { AppText } from './AppText';

interface Props extends PressProps {
  label: string;
  icon?: IconName;
  /** `main` is the screen's one tinted action. */
  variant?: 'main' | 'plain';
  tone?: Tone;
  busy?: boolean;
}

export function PillButton(props: Props) {
  const { label, icon, variant = 'main', tone = 'accent', busy, ...pressProps } = props;
  const isTinted = variant === 'main' && !props.disabled;
  const textTone = isTinted ? tone : 'text';
  const colour = useTone(textTone);
  const { actionHeight } = useFrame();

  return (
    <AppPressable
      actionId={label}
      {...pressProps}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.pill,
        styles[variant],
        useSurface(isTinted ? tone : undefined),
        { minHeight: actionHeight },
        isTinted && { boxShadow: `0 0 24px ${tint(colour, 0.16)}` },
      ]}
    >
      {busy && <ActivityIndicator color={colour} style={styles.disc} aria-hidden />}
      {icon && !busy && (
        <View style={[styles.disc, { backgroundColor: colour }]}>
          <Icon name={icon} tone="onAccent" size={17} />
        </View>
      )}
      <AppText
        variant="action"
        tone={textTone}
        centred
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: GAP.tight,
    borderRadius: CORNER.pill,
  },
  // Beside the main action a plain one keeps to its label; alone it fills the row.
  main: { flexGrow: 100, flexShrink: 1, paddingHorizontal: GAP.medium },
  plain: { flexGrow: 1, paddingHorizontal: GAP.page },
  disc: {
    width: 34,
    height: 34,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
});
