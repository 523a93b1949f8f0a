import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useRouteChange } from '@/hooks/useRouteChange';
import { CORNER, GAP, type Tone, usePalette } from '@/theme';

import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { Row } from './Row';

interface Props {
  title: string;
  confirmLabel: string;
  confirmTone: Tone;
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

/** A tap outside does nothing, so that a double tap on its opener cannot dismiss it. */
export function ConfirmDialog({
  title,
  confirmLabel,
  confirmTone,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { raised, scrim } = usePalette();
  useRouteChange(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* Fabric would flatten this view, and drop its escape handler. */}
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { backgroundColor: scrim }]}
      >
        <View style={[styles.dialog, { backgroundColor: raised }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
            <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
            <AppText tone="soft">{children}</AppText>
          </ScrollView>
          <Row style={styles.actions}>
            <PillButton variant="plain" label="Cancel" dismisses onPress={onClose} />
            <PillButton tone={confirmTone} label={confirmLabel} dismisses onPress={onConfirm} />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: GAP.page,
    gap: GAP.page,
    borderRadius: CORNER.large,
  },
  message: { gap: GAP.small },
  actions: { flexWrap: 'wrap' },
});
