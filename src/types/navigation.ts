import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Home: undefined; Log: undefined; Settings: undefined };

/** Selects settings that apply for one visit to a tool. */
export interface VisitParams {
  /** The session whose settings are repeated. */
  sessionId?: string;
  isFirstUse?: boolean;
  setId?: string;
}

type ToolRoutes = {
  Daf: VisitParams | undefined;
  Paced: VisitParams | undefined;
  OnsetExercise: VisitParams & { id: string };
  Reader: VisitParams & { id: string };
};

/** The arguments of `navigate` or `replace` for a tool's screen. */
export type ToolDestination = {
  [Name in keyof ToolRoutes]: [screen: Name, params: ToolRoutes[Name]];
}[keyof ToolRoutes];

export type RootRoutes = ToolRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Calibration: undefined;
  OnsetList: undefined;
  ReadList: undefined;
  OwnTextList: undefined;
  OwnText: { id: string };
  /** `id` is that of a text or a draft. Without it the editor starts or resumes a new text. */
  TextEditor: { id?: string; isBlank?: boolean; outlineId?: string } | undefined;
  Summary: undefined;
  /** `next` is the locked item that was tapped, which opens after the purchase. */
  Unlock: { next?: ToolDestination } | undefined;
  About: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
