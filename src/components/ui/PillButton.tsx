import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFrame } from '@/hooks/useFrame';
import { CORNER, GAP, tint, type Tone, useTone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useSurface } from './useSurface';
import { Words } from './Words';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** `main` is the screen's one tinted action. */
  kind?: 'main' | 'plain';
  tone?: Tone;
  disabled?: boolean;
  busy?: boolean;
}

export function PillButton(props: Props) {
  const { label, onPress, icon, kind = 'main', tone = 'accent', disabled, busy } = props;
  const lit = kind === 'main' && !disabled;
  const ink = lit ? tone : 'ink';
  const colour = useTone(ink);
  const { actionHeight } = useFrame();

  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.pill,
        styles[kind],
        useSurface(lit ? tone : undefined),
        { minHeight: actionHeight },
        lit && { boxShadow: `0 0 24px ${tint(colour, 0.16)}` },
      ]}
    >
      {busy && <ActivityIndicator color={colour} style={styles.disc} aria-hidden />}
      {icon && !busy && (
        <View style={[styles.disc, { backgroundColor: colour }]}>
          <Icon name={icon} tone="onAccent" size={17} />
        </View>
      )}
      <Words as="action" tone={ink} centred maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Words>
    </Tappable>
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
