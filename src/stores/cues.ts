import type { Settings } from '@/lib/records';
import type { Services } from '@/services/Services';

import type { RecordStore } from './recordStore';

const PULSE_MS = 250;
// Android does not say when an announcement ends, so its length is an estimate.
const SPEECH_LEAD_MS = 600;
const SPEECH_MS_A_LETTER = 70;

/** The app's own vibrations and speech, and how long the microphone would hear them for. */
export function createCues({ vibration, announcer }: Services, settings: RecordStore<Settings>) {
  let quietAt = 0;
  const soundFor = (ms: number) => {
    quietAt = Math.max(quietAt, performance.now() + ms);
  };
  const getRemainingCueMs = () => Math.max(0, quietAt - performance.now());

  return {
    pulse(kind: 'beat' | 'touch') {
      // Also with vibration off: the finger's tap on the glass is as loud.
      soundFor(PULSE_MS);
      if (settings.getState().value.vibrationOn) vibration.pulse(kind);
    },
    announce(message: string, { queue } = { queue: false }) {
      if (!announcer.isScreenReaderOn()) return;
      const queueDelayMs = queue ? getRemainingCueMs() : 0;
      soundFor(queueDelayMs + SPEECH_LEAD_MS + message.length * SPEECH_MS_A_LETTER);
      announcer.announce(message, { queue });
    },
    getRemainingCueMs,
  };
}
