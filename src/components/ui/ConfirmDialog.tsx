import { ScrollView, StyleSheet } from 'react-native';

import { CORNER, GAP, usePalette } from '@/theme';

import { Overlay, type OverlayProps } from './Overlay';
import { PillButton } from './PillButton';
import { Row } from './Row';
import { AppText } from './AppText';

interface Props extends OverlayProps {
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ title, confirmLabel, onConfirm, onClose, children }: Props) {
  const { raised } = usePalette();
  return (
    <Overlay title={title} onClose={onClose}>
      <ScrollView
        style={[styles.dialog, { backgroundColor: raised }]}
        contentContainerStyle={styles.content}
      >
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText tone="soft">{children}</AppText>
        <Row style={styles.actions}>
          <PillButton variant="plain" label="Cancel" onPress={onClose} />
          <PillButton tone="danger" label={confirmLabel} onPress={onConfirm} />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: CORNER.large,
  },
  content: { padding: GAP.page, gap: GAP.small },
  actions: { marginTop: GAP.medium, flexWrap: 'wrap' },
});
