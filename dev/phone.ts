import { createStore } from 'zustand';

import { createEmitter } from '@/lib/emitter';
import type { MicrophonePermission, LifecycleState } from '@/services/device';
import type { OutputKind } from '@/types/audio';
import type { Subscribe } from '@/types/subscription';
import type { WidgetSnapshot } from '@/types/widget';

import type { VoiceName } from './audio/voices';

export const ROUTES = ['wired', 'usb', 'bluetooth', 'speaker'] as const;
export const STORE_SCRIPTS = ['purchased', 'pending', 'cancelled', 'unavailable', 'slow'] as const;

export interface PhoneState {
  route: OutputKind;
  outputName: string;
  permission: MicrophonePermission;
  appLifecycle: LifecycleState;
  screenReader: boolean;
  platform: 'ios' | 'android';
  hasVibrator: boolean;
  fontScale: number;
  /** Null follows the host's time zone. */
  utcOffsetMinutes: number | null;
  uses24HourClock: boolean;

  latencyMs: number;
  earbudAtMicrophone: boolean;
  /** Which streams deliver exact silence. */
  silentInput: 'none' | 'all' | 'headset' | 'mmap';
  /** What the simulated person is saying, and since when. */
  voice: { name: VoiceName; since: number } | null;

  storeScript: (typeof STORE_SCRIPTS)[number];
  storeDelayMs: number;
  /** Held by the store account, so it outlives an install. */
  ownsUnlock: boolean;
  installId: string;
  purchaseToken: string | null;

  /** What the app has done. */
  engineOpen: boolean;
  vibrations: number[];
  announcements: string[];
  widget: WidgetSnapshot | null;
}

/** The scripted phone behind every stand-in, which the panel and the tests set and read. */
export function createPhone(initial: Partial<PhoneState> = {}) {
  const store = createStore<PhoneState>(() => ({
    route: 'wired',
    outputName: 'Preview',
    permission: 'granted',
    appLifecycle: 'active',
    screenReader: false,
    platform: 'ios',
    hasVibrator: true,
    fontScale: 1,
    utcOffsetMinutes: null,
    uses24HourClock: true,
    latencyMs: 18,
    earbudAtMicrophone: true,
    silentInput: 'none',
    voice: null,
    storeScript: 'purchased',
    storeDelayMs: 300,
    ownsUnlock: false,
    installId: 'first-install',
    purchaseToken: null,
    engineOpen: false,
    vibrations: [],
    announcements: [],
    widget: null,
    ...initial,
  }));

  const onChangeOf =
    <Key extends keyof PhoneState>(key: Key): Subscribe<PhoneState[Key]> =>
    (listener) =>
      store.subscribe((now, before) => now[key] !== before[key] && listener(now[key]));

  const say = (name: VoiceName) => store.setState({ voice: { name, since: performance.now() } });

  return { ...store, onChangeOf, say, backPresses: createEmitter<void>() };
}

export type Phone = ReturnType<typeof createPhone>;
