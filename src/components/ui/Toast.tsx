import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useFrame } from '@/hooks/useFrame';
import { useStores } from '@/hooks/useStores';
import { useServices } from '@/services/Services';
import { CORNER, GAP, TAB_BAR_HEIGHT, TARGET, usePalette } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { TextButton } from './TextButton';
import { AppText } from './AppText';

const READING_MS = 4000;
const DECIDING_MS = 10000;

const MARKS = {
  done: { name: 'checkmark-circle', tone: 'onset' },
  note: { name: 'information-circle', tone: 'soft' },
  problem: { name: 'alert-circle', tone: 'warning' },
} as const;

export function Toast() {
  const { appLifecycle } = useServices();
  const { toasts, cues } = useStores();
  const { raised, border, shade } = usePalette();
  const { isCompact } = useFrame();
  const insets = useSafeAreaInsets();
  const waiting = useStore(toasts, (state) => state.toast);
  // What happened in the background is shown on return.
  const away = useSyncExternalStore(
    appLifecycle.onChange,
    () => appLifecycle.current() === 'background',
  );
  const toast = away ? null : waiting;

  useEffect(() => {
    if (!toast) return;
    const message = toast.action ? `${toast.text}. ${toast.action.label} is available` : toast.text;
    cues.announce(message, { queue: true });
    const timer = setTimeout(toasts.dismiss, toast.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts, cues]);

  if (!toast) return null;
  const { kind, text, detail, action } = toast;
  // Plain news covers only the title. One with a button sits within a thumb's reach.
  const position = action
    ? { bottom: insets.bottom + TAB_BAR_HEIGHT + GAP.wide }
    : { top: insets.top + (isCompact ? GAP.tight : GAP.medium) };

  return (
    <View role="status" style={[styles.lane, position, action ? styles.tappable : styles.inert]}>
      <Row
        gap={GAP.small}
        style={[
          styles.toast,
          { backgroundColor: raised, borderColor: border, boxShadow: `0 6px 24px ${shade}` },
        ]}
      >
        <Icon {...MARKS[kind]} />
        <View style={styles.text}>
          <AppText variant="strong">{text}</AppText>
          {detail && (
            <AppText variant="small" tone="soft">
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              toasts.dismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: GAP.page, right: GAP.page, alignItems: 'center' },
  tappable: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  toast: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: GAP.large,
    borderRadius: CORNER.large,
    borderWidth: 1,
  },
  text: { flexShrink: 1, paddingVertical: GAP.tight, paddingRight: GAP.tight },
});
