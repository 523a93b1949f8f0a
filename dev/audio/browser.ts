import { createEchoNodes, createLimiter, FADE_OUT_SEC } from './echoNodes';
import type { Stream, StreamEvents } from './engine';

type TapMessage = { playedAt: number } | { samples: Float32Array; firstFrame: number };

export function openMicrophone() {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

export const release = (microphone: MediaStream) =>
  microphone.getTracks().forEach((track) => track.stop());

/** The real microphone through Web Audio, on one graph for calibration, DAF and listening. */
export async function openBrowserStream({ onInput, onFault }: StreamEvents): Promise<Stream> {
  const microphone = await openMicrophone();
  const context = new AudioContext({ latencyHint: 0 });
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
    setEcho: echo.set,
    play: (samples) =>
      new Promise((resolve) => {
        onPlayed = resolve;
        tap.port.postMessage(samples);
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
