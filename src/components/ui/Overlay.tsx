import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePalette } from '@/theme';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** The system's modal, which holds focus, gives it back, and closes on Back or Escape. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  const { scrim } = usePalette();
  const navigation = useNavigation();
  // A deep link changes the screen, but a native modal would stay on top of the new one.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
