const DARK = {
  isDark: true,
  canvas: '#0d0d11',
  /** Opaque, for whatever floats over content. */
  raised: '#1b1a22',
  card: 'rgba(255, 255, 255, 0.055)',
  border: 'rgba(255, 255, 255, 0.11)',
  track: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shade: 'rgba(0, 0, 0, 0.5)',
  knob: '#ffffff',
  text: '#f6f5fa',
  soft: '#aeacba',
  faint: '#8f8d9c',
  onAccent: '#0d0d11',
  daf: '#b9a2ff',
  paced: '#74adff',
  onset: '#52d6ab',
  read: '#ff94b8',
  warning: '#f6c25e',
  danger: '#ff8a8a',
};

const LIGHT: typeof DARK = {
  isDark: false,
  canvas: '#f7f6fb',
  raised: '#ffffff',
  card: 'rgba(255, 255, 255, 0.78)',
  border: 'rgba(23, 21, 31, 0.1)',
  track: 'rgba(23, 21, 31, 0.13)',
  scrim: 'rgba(23, 21, 31, 0.4)',
  shade: 'rgba(23, 21, 31, 0.16)',
  knob: '#ffffff',
  text: '#17151f',
  soft: '#514e60',
  faint: '#656274',
  onAccent: '#ffffff',
  daf: '#6239d6',
  paced: '#1659be',
  onset: '#076c51',
  read: '#ac275d',
  warning: '#805300',
  danger: '#b3202c',
};

export const PALETTES = { dark: DARK, light: LIGHT };

export type Hue = 'daf' | 'paced' | 'onset' | 'read' | 'warning' | 'danger';

/** `accent` is the hue of the screen that shows it. */
export type Tone = Hue | 'accent' | 'text' | 'soft' | 'faint' | 'onAccent';

/** A six-digit hex colour at an opacity from 0 to 1. */
export function tint(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The light theme's opaque fills, since a translucent tint over the bloom turns grey. */
export const LIGHT_FILLS: Record<string, string> = {
  [LIGHT.daf]: '#e9e2ff',
  [LIGHT.paced]: '#dfebff',
  [LIGHT.onset]: '#dcf6ec',
  [LIGHT.read]: '#ffe3ed',
  [LIGHT.warning]: '#fff3d6',
  [LIGHT.danger]: '#ffe5e5',
};
