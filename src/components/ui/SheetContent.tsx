import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '@/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Row } from './Row';

/** Longer than the opening animation, since a screen reader cannot focus an off-screen view. */
const FOCUS_DELAY_MS = 400;

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Rendered in `SheetHost`, outside the screen's contexts except for its accent. */
  children: ReactNode;
}

export function SheetContent({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (!titleRef.current || TextInput.State.currentlyFocusedInput()) return;
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // The sheet shrinks above the keyboard, but does not scroll to the focused field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - GAP.wide }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View
        ref={contentRef}
        role="dialog"
        aria-label={title}
        // Fabric would flatten this view, and drop its escape handler.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: insets.bottom + GAP.page }]}
      >
        <Row spread>
          <View ref={titleRef} accessible role="heading" style={styles.title}>
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          </View>
          <RoundButton label="Close" icon="close" dismisses onPress={onClose} />
        </Row>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: GAP.page, gap: GAP.medium },
  title: { flex: 1 },
});
