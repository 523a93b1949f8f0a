import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, CORNER, GAP, usePalette } from '@/theme';

import { Overlay, type OverlayProps } from './Overlay';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { AppText } from './AppText';

function Paper({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.paper, { backgroundColor: usePalette().raised }]} />;
}

export function Sheet({ title, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      {/* Takes the first focus, which would scroll the page if it went to the rising sheet. */}
      <View style={styles.column} tabIndex={-1}>
        <BottomSheet
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          onClose={onClose}
          topInset={insets.top + GAP.wide}
          backgroundComponent={Paper}
          handleComponent={null}
          // Its defaults present the whole sheet to a screen reader as one slider.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + GAP.wide }]}>
              <Row spread>
                <AppText variant="heading" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <RoundButton label="Close" icon="close" onPress={onClose} />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH + 2 * GAP.page,
    outlineWidth: 0,
    outlineStyle: 'solid',
    pointerEvents: 'box-none',
  },
  paper: { borderTopLeftRadius: CORNER.large, borderTopRightRadius: CORNER.large },
  content: { padding: GAP.page, gap: GAP.medium },
  title: { flex: 1 },
});
