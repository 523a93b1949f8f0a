import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FontScaleContext } from '@/hooks/useFontScale';
import { FrameContext } from '@/hooks/useFrame';
import { useServices } from '@/services/Services';
import { PaletteContext, PALETTES } from '@/theme';

/** Provides the system's theme and font scale, the root view's size, the safe area and the keyboard. */
export function AppProviders({ children }: { children: ReactNode }) {
  const services = useServices();
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const fontScale = useSyncExternalStore(services.fontScale.onChange, services.fontScale.current);
  const [width, setWidth] = useState(() => Dimensions.get('window').width);
  const [height, setHeight] = useState(() => Dimensions.get('window').height);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palette.canvas);
  }, [palette]);

  return (
    <GestureHandlerRootView
      role="main"
      style={styles.root}
      onLayout={({ nativeEvent: { layout } }) => {
        setWidth(layout.width);
        setHeight(layout.height);
      }}
    >
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <PaletteContext value={palette}>
            <FrameContext value={{ width, height }}>
              <FontScaleContext value={fontScale}>{children}</FontScaleContext>
            </FrameContext>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
