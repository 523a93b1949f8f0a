import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFrame } from '@/hooks/useFrame';
import { AccentContext, COLUMN_WIDTH, CORNER, GAP, usePalette } from '@/theme';

import { SheetContent, type SheetProps } from './SheetContent';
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

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  const insets = useSafeAreaInsets();
  const { width } = useFrame();
  const accent = use(AccentContext);
  const { modalRef, handleDismiss } = useSheetPresentation(props.onClose);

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
      <AccentContext value={accent}>
        <SheetContent {...props} />
      </AccentContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: CORNER.large, borderTopRightRadius: CORNER.large },
});
