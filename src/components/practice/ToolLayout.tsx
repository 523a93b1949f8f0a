import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { GAP } from '@/theme';

interface Props {
  /** State and warnings, above the stage. */
  status?: ReactNode;
  /** Takes the room that is left. */
  stage: ReactNode;
  controls: ReactNode;
  /** Always in view, at the bottom. */
  actions: ReactNode;
  /** For a stage that needs the whole width of an upright tablet. */
  broadStage?: boolean;
}

export function ToolLayout({ status, stage, controls, actions, broadStage }: Props) {
  const { isWide, isLandscape, isTablet, isCompact, gutter } = useFrame();
  const gap = isCompact ? GAP.tight : GAP.medium;
  const footer = <Row style={{ paddingVertical: isCompact ? GAP.small : GAP.page }}>{actions}</Row>;

  if (broadStage ? isLandscape : isWide) {
    return (
      <View style={styles.sideBySide}>
        <ScrollView
          style={styles.stage}
          contentContainerStyle={[styles.grow, { padding: gutter, paddingTop: 0, gap }]}
        >
          {stage}
        </ScrollView>
        <View style={[styles.panel, { marginRight: gutter }]}>
          <ScrollView
            tabIndex={0}
            style={styles.hug}
            contentContainerStyle={{ gap: isTablet ? GAP.page : gap, paddingBottom: gap }}
          >
            {status}
            {controls}
          </ScrollView>
          {footer}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.grow, { paddingHorizontal: gutter, gap }]}
      >
        {status}
        {stage}
        {controls}
      </ScrollView>
      <View style={{ paddingHorizontal: gutter }}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  hug: { flexGrow: 0 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1 },
  panel: { width: '42%', minWidth: 280, maxWidth: 400, justifyContent: 'center' },
});
