import type { StreamOptions } from '@/services/DelayEngine';

import type { Phone, PhoneState } from '../phone';
import type { Hardware } from './engine';
import { seededRandom } from './seededRandom';
import { voiceAt } from './voices';

const SAMPLE_RATE = 16000;
const BATCH_INTERVAL_MS = 33;
const NOISE_AMPLITUDE = 0.0006;
const EARBUD_COUPLING = 0.25;

const toFrames = (ms: number) => Math.round((ms * SAMPLE_RATE) / 1000);

function isInputSilent({ silentInput }: PhoneState, options: StreamOptions): boolean {
  if (silentInput === 'headset') return !options.useBuiltInMicrophone;
  if (silentInput === 'mmap') return options.allowMmap;
  return silentInput === 'all';
}

/** A scripted phone with no real sound: a quiet room, a synthetic voice and an earbud loopback. */
export function createSimulatedHardware(phone: Phone): Hardware {
  const random = seededRandom(1);
  const noise = Float32Array.from(
    { length: 2 * SAMPLE_RATE },
    () => NOISE_AMPLITUDE * (random() - 0.5),
  );

  return {
    askPermission: async () => true,

    async openStream(options, { onInput, onPosition }) {
      const openedAtMs = performance.now();
      let frame = 0;
      let hasEcho = false;
      let playback: { samples: Float32Array; inputFrame: number } | null = null;

      function renderInput(firstFrame: number): Float32Array {
        const state = phone.getState();
        const noiseOffset = firstFrame % SAMPLE_RATE;
        let samples = noise.slice(noiseOffset, noiseOffset + frame - firstFrame);
        if (isInputSilent(state, options)) return samples.fill(0);

        const voice = hasEcho ? ({ name: 'talking', since: openedAtMs } as const) : state.voice;
        if (voice) {
          const voiceFrame = firstFrame - toFrames(voice.since - openedAtMs);
          samples = samples.map(
            (sample, index) => sample + voiceAt(voice.name, (voiceFrame + index) / SAMPLE_RATE),
          );
        }
        if (playback && state.earbudAtMicrophone) {
          const { samples: played, inputFrame } = playback;
          samples = samples.map(
            (sample, index) =>
              sample + EARBUD_COUPLING * (played[firstFrame + index - inputFrame] ?? 0),
          );
        }
        return samples;
      }

      function reportPosition() {
        onPosition({
          frame,
          sampleRate: SAMPLE_RATE,
          outputLatencyMs: phone.getState().latencyMs / 2,
        });
      }

      reportPosition();
      const timer = setInterval(() => {
        const previousFrame = frame;
        frame = toFrames(performance.now() - openedAtMs);
        reportPosition();
        if (options.mode === 'output') return;
        // Like the core's input tap, it keeps at most one second after a stall.
        const firstFrame = Math.max(previousFrame, frame - SAMPLE_RATE);
        onInput({
          samples: renderInput(firstFrame),
          firstFrame,
          sampleRate: SAMPLE_RATE,
          glitches: 0,
        });
      }, BATCH_INTERVAL_MS);

      return {
        sampleRate: SAMPLE_RATE,
        setOutputConfig() {
          hasEcho = true;
        },
        async play(samples) {
          playback = { samples, inputFrame: frame + toFrames(phone.getState().latencyMs) };
          return frame;
        },
        close: async () => clearInterval(timer),
      };
    },
  };
}
