import type { Phone } from '../phone';
import type { Hardware } from './engine';
import { seededRandom } from './seededRandom';
import { voiceAt } from './voices';

const SAMPLE_RATE = 16000;
const BATCH_MS = 33;
const ROOM_NOISE = 0.0006;

const framesIn = (ms: number) => Math.round((ms * SAMPLE_RATE) / 1000);

/** A silent scripted phone: a quiet room, a synthetic voice and an earbud at the microphone. */
export function simulatedHardware(phone: Phone): Hardware {
  const random = seededRandom(1);
  const room = Float32Array.from({ length: 2 * SAMPLE_RATE }, () => ROOM_NOISE * (random() - 0.5));

  return {
    askPermission: async () => true,

    async openStream(_options, { onInput }) {
      const openedAt = performance.now();
      let frame = 0;
      let echoing = false;
      let probe: { samples: Float32Array; heardAt: number } | null = null;

      const timer = setInterval(() => {
        const end = framesIn(performance.now() - openedAt);
        // Like a real tap, it drops what a long stall left behind.
        const firstFrame = Math.max(frame, end - SAMPLE_RATE);
        const from = firstFrame % SAMPLE_RATE;
        let samples = room.slice(from, from + end - firstFrame);
        frame = end;

        const voice = echoing
          ? ({ name: 'talking', since: openedAt } as const)
          : phone.getState().voice;
        if (voice) {
          const spoken = firstFrame - framesIn(voice.since - openedAt);
          samples = samples.map(
            (noise, at) => noise + voiceAt(voice.name, (spoken + at) / SAMPLE_RATE),
          );
        }
        if (probe && phone.getState().earbudAtMicrophone) {
          const { samples: played, heardAt } = probe;
          samples = samples.map(
            (heard, at) => heard + (played[firstFrame + at - heardAt] ?? 0) / 4,
          );
        }
        if (phone.getState().microphoneTaken) samples.fill(0);
        onInput({ samples, firstFrame, sampleRate: SAMPLE_RATE, glitches: 0 });
      }, BATCH_MS);

      return {
        sampleRate: SAMPLE_RATE,
        setOutputConfig() {
          echoing = true;
        },
        async play(samples) {
          probe = { samples, heardAt: frame + framesIn(phone.getState().latencyMs) };
          return frame;
        },
        close: async () => clearInterval(timer),
      };
    },
  };
}
