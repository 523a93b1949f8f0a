import { EventEmitter as NodeEventEmitter } from 'node:events';

import { act, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { createElement } from 'react';
import { BackHandler, Dimensions, Linking } from 'react-native';

import { App } from '@/App';

import { advanceTime } from './app';
import { createFakeNativeModules, createFakePermissions } from './fakeNativeModules';

/** Longer than start-up, a stream's first position and the buttons' double-tap guard. */
const SETTLE_MS = 600;

/** The state behind the fake native modules. It persists across launches. */
export function createDevice(overrides) {
  const events = new NodeEventEmitter();
  const device = {
    platform: 'android',
    appState: 'active',
    /** `undetermined`, `granted`, `dismissed` or `blocked`. */
    permission: 'granted',
    route: { output: 'wired', input: 'built-in', outputName: 'Headphones' },
    hasVibrator: true,
    /** Null follows the host's time zone. */
    utcOffsetMinutes: null,
    isOnline: true,
    purchases: [],
    markerFiles: new Map(),
    streamId: null,
    vibrations: [],
    widgetSnapshot: null,
    /** Set while a permission dialog, payment sheet or sign-in is open. */
    closeSystemDialog: null,
    openSettings: jest.fn().mockResolvedValue(),
    ...overrides,

    events,
    emit: (name, value) => events.emit(name, value),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    setAppState(appState) {
      device.appState = appState;
      device.emit('change', appState);
    },
    async showSystemDialog() {
      device.setAppState(device.platform === 'android' ? 'background' : 'inactive');
      const response = await new Promise((resolve) => (device.closeSystemDialog = resolve));
      device.closeSystemDialog = null;
      device.setAppState('active');
      return response;
    },
  };
  return device;
}

function createFakePackages(device, registerRootComponent) {
  const nativeModules = createFakeNativeModules(device);
  const recordHaptic = async (style) => void device.vibrations.push({ style });
  return {
    // The entry point must share these with the test renderer.
    '@/App': { App },
    react: { createElement },

    expo: {
      EventEmitter,
      registerRootComponent,
      requireNativeModule: (name) => nativeModules[name],
    },
    'expo-audio': createFakePermissions(device),
    'expo-haptics': {
      AndroidHaptics: { Virtual_Key: 'virtual-key' },
      ImpactFeedbackStyle: { Heavy: 'heavy', Light: 'light' },
      impactAsync: recordHaptic,
      performAndroidHapticsAsync: recordHaptic,
    },
    'expo-linking': { openSettings: device.openSettings },
    'expo-localization': { getCalendars: () => [{ uses24hourClock: true }] },
    'react-native': {
      BackHandler,
      Dimensions,
      Platform: { OS: device.platform },
      AccessibilityInfo: {
        addEventListener: device.addListener,
        isScreenReaderEnabled: async () => false,
      },
      AppState: {
        addEventListener: device.addListener,
        get currentState() {
          return device.appState;
        },
      },
    },
  };
}

/** Evaluates index.ts and its adapters again, as a new process would, and returns the root. */
function loadEntryPoint(device) {
  const registerRootComponent = jest.fn();
  const fakePackages = Object.entries(createFakePackages(device, registerRootComponent));

  for (const [name, fakePackage] of fakePackages) jest.doMock(name, () => fakePackage);
  jest.isolateModules(() => require('../../index'));
  for (const [name] of fakePackages) jest.dontMock(name);

  return registerRootComponent.mock.lastCall[0];
}

/** Opens the release entry point at `path`, on the real adapters over fake native modules. */
export async function launchOnDevice(device, path = '') {
  const Root = loadEntryPoint(device);
  Linking.getInitialURL.mockResolvedValue(`andante://${path}`);
  Linking.addEventListener.mockReturnValue({ remove() {} });
  render(<Root />);
  await advanceTime();
  await advanceTime(100);
  await advanceTime(SETTLE_MS);
}

export async function relaunchOnDevice(device, path) {
  screen.unmount();
  await advanceTime();
  device.events.removeAllListeners();
  await launchOnDevice(device, path);
}

export async function emitNativeEvent(device, name, value) {
  await act(async () => device.emit(name, value));
  await advanceTime(SETTLE_MS);
}

export async function answerSystemDialog(device, response) {
  await act(async () => device.closeSystemDialog(response));
  await advanceTime(SETTLE_MS);
}
