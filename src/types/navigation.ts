import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Home: undefined; Log: undefined; Settings: undefined };

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Daf: undefined;
  Calibration: undefined;
  Paced: undefined;
  OnsetList: undefined;
  OnsetExercise: { id: string };
  ReadList: undefined;
  Reader: { id: string };
  /** The locked item that was tapped, which opens after the purchase. */
  Unlock: { exercise?: string; text?: string } | undefined;
  About: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
