import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFrame } from '@/hooks/useFrame';
import { AccentContext, COLUMN_WIDTH, CORNER, GAP, usePalette } from '@/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { useSheetPresentation } from './useSheetPresentation';

const MAX_WIDTH = COLUMN_WIDTH + 2 * GAP.page;

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: usePalette().raised }]} />;
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss sheet"
      style={[style, { backgroundColor: usePalette().scrim }]}
    />
  );
}

interface Props {
  title: string;
  onClose(): void;
  /** Rendered in `SheetHost`, outside the screen's contexts except for its accent. */
  children: ReactNode;
}

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const { width } = useFrame();
  const accent = use(AccentContext);
  const { modalRef, handleDismiss } = useSheetPresentation(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      topInset={insets.top + GAP.wide}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetBackdrop}
      handleComponent={null}
      // The defaults present the whole sheet to a screen reader as one slider.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          // Fabric would flatten this view, and drop its escape handler.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + GAP.page }]}
        >
          <AccentContext value={accent}>
            <Row spread>
              <AppText
                variant="heading"
                role="heading"
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title}
              </AppText>
              <RoundButton label="Close" icon="close" dismisses onPress={onClose} />
            </Row>
            {children}
          </AccentContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: CORNER.large, borderTopRightRadius: CORNER.large },
  content: { padding: GAP.page, gap: GAP.medium },
  title: { flex: 1 },
});
