import { tint, type Tone, usePalette, useTone } from '@/theme';

/** The fill and border of a card: tinted with a tone, or plain without one. */
export function useSurface(tone?: Tone) {
  const { card, border, isDark } = usePalette();
  const colour = useTone(tone);
  return {
    backgroundColor: tone ? tint(colour, isDark ? 0.15 : 0.12) : card,
    borderColor: tone ? tint(colour, 0.4) : border,
    borderWidth: 1,
  };
}
