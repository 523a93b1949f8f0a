import { createContext, use } from 'react';

import type { BillingService } from './BillingService';
import type { DelayEngine } from './DelayEngine';
import type {
  Announcer,
  AppLifecycle,
  BackButton,
  FontScale,
  MicrophoneAccess,
  SystemClock,
  Vibration,
} from './device';
import type { InstallMarker } from './InstallMarker';
import type { StreakWidget } from './StreakWidget';

/** Everything that needs a phone. The entry point hands it to `<App>`. */
export interface Services {
  engine: DelayEngine;
  microphone: MicrophoneAccess;
  appLifecycle: AppLifecycle;
  vibration: Vibration;
  announcer: Announcer;
  clock: SystemClock;
  backButton: BackButton;
  fontScale: FontScale;
  billing: BillingService;
  widget: StreakWidget;
  installMarker: InstallMarker;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs <App services={...}> above it.');
  return services;
}
