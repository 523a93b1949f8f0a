import { StyleSheet } from 'react-native';

import { CORNER, GAP } from '@/theme';

import { AppPressable } from './AppPressable';
import { useSurface } from './useSurface';
import { AppText } from './AppText';

interface Props {
  text: string;
  /** The spoken name, where the text alone is too short. */
  label?: string;
  selected: boolean;
  onPress(): void;
  disabled?: boolean;
  /** Width: that of its text, an equal part of the row, or its text plus a part of the free space. */
  fit?: 'content' | 'even' | 'fill';
}

export function Chip({ text, label, selected, fit = 'content', ...rest }: Props) {
  const surface = useSurface(selected ? 'accent' : undefined);
  return (
    <AppPressable
      {...rest}
      aria-label={label ?? text}
      aria-pressed={selected}
      accessibilityState={{ selected: selected }}
      style={[styles.chip, styles[fit], surface]}
    >
      <AppText
        variant="strong"
        tone={selected ? 'accent' : 'soft'}
        centred
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
  even: { flex: 1 },
  content: { paddingHorizontal: GAP.medium },
  fill: { flexGrow: 1, paddingHorizontal: GAP.tight },
});
