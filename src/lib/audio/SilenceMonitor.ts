import type { InputBatch } from '@/types/audio';

/** Measures exact digital silence, which no working microphone produces. */
export class SilenceMonitor {
  hasReceivedSignal = false;
  silentSec = 0;

  push({ samples, sampleRate }: InputBatch) {
    if (samples.every((sample) => sample === 0)) {
      this.silentSec += samples.length / sampleRate;
    } else {
      this.silentSec = 0;
      this.hasReceivedSignal = true;
    }
  }
}
