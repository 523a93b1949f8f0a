import { useEffect } from 'react';

import { DEFAULT_OUTPUT_CONFIG } from '@/lib/audio/outputConfig';
import { type Latency, planDelay } from '@/lib/delay';
import { isHeadphones, wasMeasuredOn } from '@/lib/route';
import { useServices } from '@/services/Services';

import { useAudioRoute, useProfiles, useSetting } from '../useStores';
import { type LineListeners, useLine } from './useLine';

/** The delayed voice. `trial` stands in for the saved calibration while a new one is tuned. */
export function useEcho(listeners: LineListeners, trial?: Latency) {
  const { engine } = useServices();
  const line = useLine('duplex', listeners);
  const route = useAudioRoute();
  const profiles = useProfiles();
  const [chosenMs] = useSetting('dafDelayMs');
  const [gainDb] = useSetting('dafLevelDb');

  const profile = isHeadphones(route.output) ? profiles[route.output] : undefined;
  const plan = planDelay(chosenMs, trial ?? profile);
  const { bufferMs } = plan;
  const isOpen = line.status === 'open';

  useEffect(() => {
    if (isOpen) engine.setOutputConfig({ ...DEFAULT_OUTPUT_CONFIG, bufferMs, gainDb });
  }, [engine, isOpen, bufferMs, gainDb]);

  return { ...line, plan, calibrated: profile !== undefined && wasMeasuredOn(profile, route) };
}
