import { createContext, use } from 'react';

import { GAP } from '@/theme';

/** The size of the app's own view, which may be only a part of the screen. */
export const FrameContext = createContext({ width: 0, height: 0 });

export function useFrame() {
  const { width, height } = use(FrameContext);
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= 600;
  const isCompact = height < 700;
  return {
    width,
    isLandscape,
    isTablet,
    /** There is room for two columns. */
    isWide: width >= 700 || isLandscape,
    isCompact,
    actionHeight: isCompact ? 52 : 60,
    /** The margin at each side of a screen. */
    gutter: isTablet ? GAP.wide : GAP.page,
  };
}
