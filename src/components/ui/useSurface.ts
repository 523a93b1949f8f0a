import { tint, type Tone, usePalette, useTone } from '@/theme';

/** The fill and edge of a pane: tinted with a tone, or plain without one. */
export function useSurface(tone?: Tone) {
  const { pane, edge, isDark } = usePalette();
  const colour = useTone(tone);
  return {
    backgroundColor: tone ? tint(colour, isDark ? 0.15 : 0.12) : pane,
    borderColor: tone ? tint(colour, 0.4) : edge,
    borderWidth: 1,
  };
}
