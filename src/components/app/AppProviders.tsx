import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect, useState } from 'react';
import { Dimensions, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FontScaleContext } from '@/hooks/useFontScale';
import { FrameContext } from '@/hooks/useFrame';
import { PaletteContext, PALETTES } from '@/theme';

/** Tells the screens what they are shown in: the system's theme, the size and the safe area. */
export function AppProviders({ children }: { children: ReactNode }) {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { fontScale } = useWindowDimensions();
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
        <PaletteContext value={palette}>
          <FrameContext value={{ width, height }}>
            <FontScaleContext value={fontScale}>{children}</FontScaleContext>
          </FrameContext>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
