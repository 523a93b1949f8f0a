import { planDelay } from '@/lib/delay';
import { findProfile } from '@/lib/route';
import type { VisitSettings } from '@/stores/practice/visitSettings';

import { useAudioRoute, useCalibration, useVisitSetting } from '../useStores';

export function useDelayPlan(settings: VisitSettings) {
  const chosenMs = useVisitSetting(settings, 'dafDelayMs').value;
  const pitchSemitones = useVisitSetting(settings, 'dafPitchSemitones').value;
  const profile = findProfile(useCalibration(), useAudioRoute().output);
  return planDelay(chosenMs, profile, pitchSemitones);
}
