import type { StreamOptions } from '@/services/DelayEngine';

import { createEchoNodes, createLimiter, FADE_OUT_SEC } from './echoNodes';
import type { Stream, StreamEvents } from './engine';

/** The browser's input queue grows by a block soon after opening, so a probe waits for that. */
const SETTLE_MS = 400;

type TapMessage = { playedAt: number } | { samples: Float32Array; firstFrame: number };

export function openMicrophone() {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

export const release = (microphone: MediaStream) =>
  microphone.getTracks().forEach((track) => track.stop());

/** Renders in the microphone's own blocks. Smaller ones make each opening's round trip differ. */
function createContextFor(microphone: MediaStream) {
  const settings: { latency?: number; sampleRate?: number } = {
    ...microphone.getTracks()[0]?.getSettings(),
  };
  const { latency = 0.01, sampleRate = 48000 } = settings;
  const options = { latencyHint: 0, renderSizeHint: Math.round(latency * sampleRate) };
  return new AudioContext(options);
}

/** The real microphone through Web Audio, on one graph for calibration, DAF and listening. */
export async function openBrowserStream(
  _options: StreamOptions,
  { onInput, onFault }: StreamEvents,
): Promise<Stream> {
  const microphone = await openMicrophone();
  const context = createContextFor(microphone);
  const { sampleRate } = context;
  await context.audioWorklet.addModule('/tap-worklet.js');

  const source = context.createMediaStreamSource(microphone);
  const limiter = createLimiter(context);
  const echo = createEchoNodes(context, source, limiter);
  const tap = new AudioWorkletNode(context, 'tap', {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  source.connect(tap).connect(limiter).connect(context.destination);
  microphone.getTracks().forEach((track) => (track.onended = () => onFault('failed')));

  const settled = new Promise((done) => setTimeout(done, SETTLE_MS));
  let onPlayed: ((frame: number | null) => void) | undefined;
  await new Promise<void>((flowing) => {
    tap.port.onmessage = ({ data }: MessageEvent<TapMessage>) => {
      flowing();
      if ('playedAt' in data) onPlayed?.(data.playedAt);
      else onInput({ ...data, sampleRate, glitches: 0 });
    };
  });

  return {
    sampleRate,
    setOutputConfig: echo.set,
    play: (samples) =>
      new Promise((resolve) => {
        onPlayed = resolve;
        void settled.then(() => tap.port.postMessage(samples));
      }),
    async close() {
      onPlayed?.(null);
      echo.fadeOut();
      await new Promise((faded) => setTimeout(faded, FADE_OUT_SEC * 1500));
      release(microphone);
      await context.close();
    },
  };
}
