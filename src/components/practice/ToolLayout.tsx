import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { COLUMN_WIDTH, GAP, usePalette } from '@/theme';

/** On a tablet the parts of a tool stay this close together, however tall the screen. */
const GATHERED_HEIGHT = 620;

interface Props {
  /** State and warnings. */
  status?: ReactNode;
  /** Takes the room that is left. */
  stage: ReactNode;
  controls: ReactNode;
  /** Always in view, at the bottom. */
  actions: ReactNode;
  /** For a stage that can use a tablet's whole height, and its whole width when upright. */
  largeStage?: boolean;
}

export function ToolLayout({ status, stage, controls, actions, largeStage }: Props) {
  const { isWide, isLandscape, isTablet, isCompact, gutter } = useFrame();
  const { border } = usePalette();
  const gap = isCompact ? GAP.tight : isTablet ? GAP.page : GAP.medium;
  const scrolling = {
    tabIndex: 0,
    alwaysBounceVertical: false,
    contentContainerStyle: { flexGrow: 1, paddingHorizontal: gutter, gap },
  } as const;
  const footer = (
    <View style={{ paddingHorizontal: gutter, paddingVertical: isCompact ? GAP.small : GAP.page }}>
      <Row style={styles.column}>{actions}</Row>
    </View>
  );

  if (largeStage ? isLandscape : isWide) {
    return (
      <View style={styles.sideBySide}>
        <View style={[styles.stage, !largeStage && styles.gathered]}>
          <ScrollView {...scrolling}>{stage}</ScrollView>
        </View>
        <View style={[styles.panel, styles.gathered, { borderColor: border }]}>
          <ScrollView {...scrolling}>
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
      <ScrollView {...scrolling}>
        {status}
        {stage}
        <View style={[styles.column, { gap }]}>{controls}</View>
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  sideBySide: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  gathered: { maxHeight: GATHERED_HEIGHT },
  stage: { flex: 1, height: '100%' },
  panel: { width: '46%', minWidth: 320, maxWidth: 440, height: '100%', borderLeftWidth: 1 },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
