import { LIGHT_FILLS, tint, type Tone, usePalette, useTone } from '@/theme';

/** The fill and border of a card: tinted with `tone`, or neutral without one. */
export function useSurface(tone?: Tone) {
  const { card, border, isDark } = usePalette();
  const colour = useTone(tone);
  if (!tone) return { backgroundColor: card, borderColor: border, borderWidth: 1 };

  const backgroundColor = isDark ? tint(colour, 0.15) : (LIGHT_FILLS[colour] ?? card);
  return { backgroundColor, borderColor: tint(colour, 0.4), borderWidth: 1 };
}
