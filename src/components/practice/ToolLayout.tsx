import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { useFrame } from '@/hooks/useFrame';
import { COLUMN_WIDTH, GAP, usePalette } from '@/theme';

/** In landscape, the maximum height over which a tool's parts are spread. */
const MAX_PANEL_HEIGHT = 680;

interface Props {
  /** State and warnings. */
  status?: ReactNode;
  /** Fills the remaining space. */
  stage: ReactNode;
  /** Follows `stage`, and is pinned instead if large text could push it out of view. */
  stageAction?: ReactNode;
  controls?: ReactNode;
  /** Always in view, above `actions`. */
  pinned?: ReactNode;
  /** Always in view, at the bottom. */
  actions: ReactNode;
  /** In landscape, gives `stage` the whole height. */
  largeStage?: boolean;
}

/** Stacks a tool's parts in portrait, and puts the stage beside the rest in landscape. */
export function ToolLayout(props: Props) {
  const { status, stage, stageAction, controls, pinned, actions, largeStage } = props;
  const pinsStageAction = useFontScale() > 1;
  const { isLandscape, isTablet, isCompact, gutter } = useFrame();
  const { border } = usePalette();
  const gap = isCompact ? GAP.tight : isTablet ? GAP.page : GAP.medium;
  const scrollProps = {
    alwaysBounceVertical: false,
    contentContainerStyle: { flexGrow: 1, paddingHorizontal: gutter, gap },
  };
  const footer = (
    <View
      style={{
        gap,
        paddingHorizontal: gutter,
        paddingTop: gap,
        paddingBottom: isCompact ? GAP.small : gutter,
      }}
    >
      {pinsStageAction && stageAction}
      {pinned && <View style={styles.column}>{pinned}</View>}
      <Row style={styles.column}>{actions}</Row>
    </View>
  );

  if (isLandscape) {
    return (
      <View style={styles.sideBySide}>
        <View style={[styles.stage, !largeStage && styles.boundedHeight]}>
          <ScrollView {...scrollProps}>
            {stage}
            {!pinsStageAction && stageAction}
          </ScrollView>
        </View>
        <View style={[styles.panel, styles.boundedHeight, { borderColor: border }]}>
          <ScrollView {...scrollProps}>
            {status}
            <View style={[styles.middle, { gap }]}>{controls}</View>
          </ScrollView>
          {footer}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollView {...scrollProps}>
        {status}
        {stage}
        {!pinsStageAction && stageAction}
        {controls && <View style={[styles.column, { gap }]}>{controls}</View>}
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  sideBySide: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  boundedHeight: { maxHeight: MAX_PANEL_HEIGHT },
  stage: { flex: 1, height: '100%', paddingBottom: GAP.small },
  panel: { width: '46%', minWidth: 320, maxWidth: 440, height: '100%', borderLeftWidth: 1 },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
