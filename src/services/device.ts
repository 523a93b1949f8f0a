import type { Subscribe } from '@/types/subscription';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface MicrophoneAccess {
  /** True on Android, where a dismissed dialog is reported as a denial and can be shown again. */
  canRequestAfterDenial: boolean;
  /** Never shows the system's dialog. */
  read(): Promise<MicrophonePermission>;
  request(): Promise<MicrophonePermission>;
  openSettings(): Promise<void>;
}

/** `inactive` is iOS under a system sheet. Android reports the same as `background`. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  current(): LifecycleState;
  onChange: Subscribe<LifecycleState>;
}

export interface Vibration {
  /** False on a device with no vibration motor, such as an iPad. */
  isSupported: boolean;
  /** `beat` is firm and `touch` is light. Failures are ignored. */
  pulse(kind: 'beat' | 'touch'): void;
}

export interface Announcer {
  /** False on Android, where TalkBack queues announcements whatever `queue` says. */
  canInterrupt: boolean;
  isScreenReaderOn(): boolean;
  onScreenReaderChange: Subscribe<boolean>;
  /** With `queue`, `message` waits for the current announcement instead of interrupting it. */
  announce(message: string, options: { queue: boolean }): void;
}

/** Asks the system on every call, since Hermes caches the time zone until the process ends. */
export interface SystemClock {
  /** Minutes east of UTC at the instant `epochMs`, in the device's present time zone. */
  getUtcOffsetMinutes(epochMs: number): number;
  uses24HourClock(): boolean;
}

/** Android's Back button or gesture. */
export interface BackButton {
  /** While subscribed, Back calls the newest listener and does not navigate. */
  intercept: Subscribe<void>;
}

/** The system's text size, where 1 is the default. */
export interface FontScale {
  current(): number;
  onChange: Subscribe<number>;
}
