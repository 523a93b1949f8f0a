import { createContext, use } from 'react';

import { GAP } from '@/theme';

const READABLE_WIDTH = 680;

/** The size of the app's own view, which may be only a part of the screen. */
export const FrameContext = createContext({ width: 0, height: 0 });

export function useFrame() {
  const { width, height } = use(FrameContext);
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= 600;
  const isCompact = height < 700;
  const gutter = isTablet ? GAP.wide : GAP.page;
  return {
    width,
    isLandscape,
    isTablet,
    /** There is room for two columns. */
    isWide: width >= 700 || isLandscape,
    isCompact,
    isNarrow: width < 360,
    /** Scales the words that the user is saying. */
    textScale: isCompact ? 0.8 : isTablet ? 1.4 : 1,
    actionHeight: isCompact ? 52 : 60,
    /** The margin at each side of a screen. */
    gutter,
    /** The margin that centres a single column of readable width. */
    columnGutter: Math.max(gutter, (width - READABLE_WIDTH) / 2),
  };
}
