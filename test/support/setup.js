import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

beforeEach(() => void jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());

// The test renderer has no native view for a sheet to scroll.
const { warn } = console;
console.warn = (text, ...rest) => /scrollable node handle/.test(text) || warn(text, ...rest);

jest.mock('@react-native-async-storage/async-storage', () => require('./mockStorage').mockStorage);
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const { withWorkletCheck } = require('./withWorkletCheck');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedProps: withWorkletCheck(reanimated.useAnimatedProps),
    useAnimatedStyle: withWorkletCheck(reanimated.useAnimatedStyle),
    useDerivedValue: withWorkletCheck(reanimated.useDerivedValue),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => {
  const held = new Set();
  return {
    isAwake: () => held.size > 0,
    activateKeepAwakeAsync: async (tag) => held.add(tag),
    deactivateKeepAwake: async (tag) => held.delete(tag),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Jest lays nothing out, so the list is told its sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(56),
  };
});
// From source, as on a phone, so that these libraries' handlers are compiled as worklets.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('react-native-gesture-handler', () =>
  jest.requireActual('react-native-gesture-handler/src'),
);
