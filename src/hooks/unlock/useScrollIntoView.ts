import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Attach `scrollViewRef` to a ScrollView, and `contentRef` to a View around its children. */
export function useScrollIntoView() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();

  /** Moves `target` as near the top of the ScrollView as the content's height allows. */
  function scrollIntoView(target: View) {
    if (!contentRef.current) return;
    target.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated }),
    );
  }

  return { scrollViewRef, contentRef, scrollIntoView };
}
