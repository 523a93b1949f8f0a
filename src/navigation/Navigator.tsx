import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '@/components/app/SheetHost';
import { VolumeDialog } from '@/components/audio/VolumeDialog';
import { SessionSheet } from '@/components/log/SessionSheet';
import { AboutScreen } from '@/screens/AboutScreen';
import { CalibrationScreen } from '@/screens/CalibrationScreen';
import { DafScreen } from '@/screens/DafScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { LogScreen } from '@/screens/LogScreen';
import { NotFoundScreen } from '@/screens/NotFoundScreen';
import { OnsetExerciseScreen } from '@/screens/OnsetExerciseScreen';
import { OnsetListScreen } from '@/screens/OnsetListScreen';
import { OwnTextListScreen } from '@/screens/OwnTextListScreen';
import { OwnTextScreen } from '@/screens/OwnTextScreen';
import { PacedScreen } from '@/screens/PacedScreen';
import { ReaderScreen } from '@/screens/ReaderScreen';
import { ReadListScreen } from '@/screens/ReadListScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SummaryScreen } from '@/screens/SummaryScreen';
import { TextEditorScreen } from '@/screens/TextEditorScreen';
import { UnlockScreen } from '@/screens/UnlockScreen';
import { usePalette } from '@/theme';
import type { RootRoutes, TabRoutes } from '@/types/navigation';

import { FloatingTabs } from './FloatingTabs';
import { LINKS } from './links';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<RootRoutes>();

const AT_HOME = { routes: [{ name: 'Tabs' }] };

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabs {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** `fromHome` passes over the link that opened the app, which may be what went wrong. */
export function Navigator({ fromHome }: { fromHome: boolean }) {
  const { isDark, canvas } = usePalette();
  const base = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={LINKS}
      initialState={fromHome ? AT_HOME : undefined}
      theme={{ ...base, colors: { ...base.colors, background: canvas } }}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        {/* Back swipes begin at the border only, so that they leave the sliders alone. */}
        <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Daf" component={DafScreen} />
          <Stack.Screen name="Calibration" component={CalibrationScreen} />
          <Stack.Screen name="Paced" component={PacedScreen} />
          <Stack.Screen name="OnsetList" component={OnsetListScreen} />
          <Stack.Screen name="OnsetExercise" component={OnsetExerciseScreen} />
          <Stack.Screen name="ReadList" component={ReadListScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen name="OwnTextList" component={OwnTextListScreen} />
          <Stack.Screen name="OwnText" component={OwnTextScreen} />
          <Stack.Screen name="TextEditor" component={TextEditorScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="NotFound" component={NotFoundScreen} />
          {/* A native iOS modal would cover the toast and sit outside SafeAreaProvider. */}
          <Stack.Screen
            name="Unlock"
            component={UnlockScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Navigator>
        <SessionSheet />
        <VolumeDialog />
      </SheetHost>
    </NavigationContainer>
  );
}
