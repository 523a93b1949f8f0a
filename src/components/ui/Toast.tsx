import { useEffect, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useFrame } from '@/hooks/useFrame';
import { useStores } from '@/hooks/useStores';
import { useServices } from '@/services/Services';
import { COLUMN_WIDTH, CORNER, GAP, TAB_BAR_HEIGHT, TARGET, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10000;

const ICONS = {
  done: { name: 'checkmark-circle', tone: 'onset' },
  note: { name: 'information-circle', tone: 'soft' },
  problem: { name: 'alert-circle', tone: 'warning' },
} as const;

/** The current toast, clear of the tab bar, the main action, a sheet and the keyboard. */
export function Toast() {
  const { appLifecycle } = useServices();
  const { toasts, announcements, sheets } = useStores();
  const { raised, border, shade } = usePalette();
  const { gutter } = useFrame();
  const insets = useSafeAreaInsets();
  const pendingToast = useStore(toasts, (state) => state.toast);
  const isOverSheet = useStore(sheets, (state) => state.openCount > 0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const lifecycleState = useSyncExternalStore(appLifecycle.onChange, appLifecycle.current);
  // A toast raised in the background is shown on return.
  const toast = lifecycleState === 'background' ? null : pendingToast;

  useEffect(() => {
    if (!toast) return;
    const { text, detail, action } = toast;
    const sentences = [text, detail, action && `${action.label} is available`];
    announcements.announce(sentences.filter(Boolean).join('. '), { queue: true });
    const timer = setTimeout(toasts.dismiss, action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts, announcements]);

  if (!toast) return null;
  const { kind, text, detail, action } = toast;
  const position =
    isOverSheet || isKeyboardVisible
      ? { top: insets.top + GAP.small }
      : { bottom: insets.bottom + TAB_BAR_HEIGHT + gutter + GAP.medium };

  function handleAction() {
    toasts.dismiss();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.container, position]}>
      <View
        style={[
          styles.toast,
          !action && styles.passive,
          { backgroundColor: raised, borderColor: border, boxShadow: `0 6px 24px ${shade}` },
        ]}
      >
        <Pressable
          accessible={false}
          disabled={!action}
          onPress={toasts.dismiss}
          style={[styles.message, !action && styles.passive]}
        >
          <Icon {...ICONS[kind]} />
          <View style={styles.text}>
            <AppText variant="strong" maxFontSizeMultiplier={1.5}>
              {text}
            </AppText>
            {detail && (
              <AppText variant="small" tone="soft" maxFontSizeMultiplier={1.5}>
                {detail}
              </AppText>
            )}
          </View>
        </Pressable>
        {action && <TextButton label={action.label} dismisses onPress={handleAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GAP.page,
    right: GAP.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: GAP.medium,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: GAP.large,
    borderRadius: CORNER.large,
    borderWidth: 1,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    flexGrow: 1,
    flexBasis: '55%',
    minHeight: TARGET,
  },
  text: { flex: 1, paddingVertical: GAP.small },
});
