import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFrame } from '@/hooks/useFrame';
import { GAP, TAB_BAR_HEIGHT } from '@/theme';

/** Keeps scrolling content clear of the screen's edges, the home bar and the floating tab bar. */
export function usePagePadding() {
  const { bottom } = useSafeAreaInsets();
  const { gutter } = useFrame();
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: gutter,
    paddingTop: inTab ? gutter : 0,
    paddingBottom: bottom + GAP.wide + (inTab ? TAB_BAR_HEIGHT : 0),
  };
}
