import type { Subscribe } from '@/types/subscription';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface MicrophoneAccess {
  /** Never shows the system's dialog. */
  read(): Promise<MicrophonePermission>;
  request(): Promise<MicrophonePermission>;
  openSettings(): Promise<void>;
}

/** `inactive` is iOS under a system sheet. Android reports the same as `background`. */
export type Presence = 'active' | 'inactive' | 'background';

export interface AppPresence {
  current(): Presence;
  onChange: Subscribe<Presence>;
}

export interface Vibration {
  /** `beat` is firm and `touch` is light. A device that cannot vibrate carries on. */
  pulse(kind: 'beat' | 'touch'): void;
}

export interface Announcer {
  isScreenReaderOn(): boolean;
  /** With `queue`, `message` waits for the current announcement instead of interrupting it. */
  announce(message: string, options: { queue: boolean }): void;
}
