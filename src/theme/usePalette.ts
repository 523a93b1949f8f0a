import { createContext, use } from 'react';

import { type Hue, PALETTES, type Tone } from './palette';

export const PaletteContext = createContext(PALETTES.light);
export const AccentContext = createContext<Hue>('daf');

export function usePalette() {
  return use(PaletteContext);
}

export function useTone(tone: Tone = 'accent'): string {
  const accent = use(AccentContext);
  return usePalette()[tone === 'accent' ? accent : tone];
}
