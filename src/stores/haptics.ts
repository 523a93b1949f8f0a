import type { Settings } from '@/lib/schemas';
import type { Vibration } from '@/services/device';

import type { AudioStore } from './audio/audioStore';
import type { RecordStore } from './recordStore';

export function createHaptics(
  vibration: Vibration,
  settings: RecordStore<Settings>,
  audio: AudioStore,
) {
  return {
    playBeat() {
      if (settings.getState().value.vibrationOn) vibration.pulse('beat');
    },
    /** Skipped while the onset detector listens, since the microphone picks up the motor. */
    playTouch() {
      if (audio.getActivePurpose() !== 'listen') vibration.pulse('touch');
    },
  };
}
