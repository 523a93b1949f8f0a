import { StyleSheet } from 'react-native';

import { CORNER, GAP } from '@/theme';

import { Tappable } from './Tappable';
import { useSurface } from './useSurface';
import { Words } from './Words';

interface Props {
  text: string;
  /** The spoken name, where the text alone is too short. */
  label?: string;
  chosen: boolean;
  onPress(): void;
  disabled?: boolean;
  /** Keeps to its text, shares its row equally, or takes a share of what the texts leave. */
  fit?: 'hug' | 'even' | 'fill';
}

export function Choice({ text, label, chosen, fit = 'hug', ...rest }: Props) {
  const surface = useSurface(chosen ? 'accent' : undefined);
  return (
    <Tappable
      {...rest}
      aria-label={label ?? text}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      style={[styles.choice, styles[fit], surface]}
    >
      <Words as="strong" tone={chosen ? 'accent' : 'soft'} maxFontSizeMultiplier={1.5}>
        {text}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
  even: { flex: 1 },
  hug: { paddingHorizontal: GAP.medium },
  fill: { flexGrow: 1, paddingHorizontal: GAP.tight },
});
