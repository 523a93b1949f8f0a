import { packOutputConfig } from '@/lib/audio/outputConfig';
import type { EngineMode, StreamOptions } from '@/services/DelayEngine';
import type { InputBatch } from '@/types/audio';

import type { Stream, StreamEvents } from './engine';

/** The browser's input queue grows by a block soon after opening, so a probe waits for that. */
const SETTLE_MS = 400;
/** The core's fade-out, and the silence with which it drains the device's buffers. */
const FADE_OUT_MS = 80;

/** Messages to dev/public/core-worklet.js. */
type WorkletCommand =
  | { type: 'config'; values: Float64Array }
  | { type: 'play'; samples: Float32Array }
  | { type: 'fadeOut' };

interface WorkletStatus {
  type: 'status';
  frame: number;
  input: Omit<InputBatch, 'sampleRate'>;
  hasFeedbackFault: boolean;
}

type WorkletMessage = WorkletStatus | { type: 'soundStart'; frame: number | null };

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export function openMicrophone() {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

export const release = (microphone: MediaStream) =>
  microphone.getTracks().forEach((track) => track.stop());

/** Renders in the microphone's own blocks. Smaller ones make each stream's round trip differ. */
function createAudioContext(microphone: MediaStream | null) {
  const settings: { latency?: number; sampleRate?: number } = {
    ...microphone?.getTracks()[0]?.getSettings(),
  };
  const { latency = 0.01, sampleRate = 48000 } = settings;
  const options = { latencyHint: 0, renderSizeHint: Math.round(latency * sampleRate) };
  return new AudioContext(options);
}

async function createCoreNode(context: AudioContext, mode: EngineMode) {
  const [wasmModule] = await Promise.all([
    WebAssembly.compileStreaming(fetch('/core.wasm')),
    context.audioWorklet.addModule('/core-worklet.js'),
  ]);
  return new AudioWorkletNode(context, 'core', {
    channelCount: 1,
    channelCountMode: 'explicit',
    processorOptions: { wasmModule, mode },
  });
}

/** Runs the phone's audio core, as WebAssembly, between the browser's microphone and output. */
export async function openBrowserStream(
  { mode }: StreamOptions,
  { onInput, onPosition, onFault }: StreamEvents,
): Promise<Stream> {
  const microphone = mode === 'output' ? null : await openMicrophone();
  const context = createAudioContext(microphone);
  const { sampleRate } = context;

  async function releaseDevices() {
    if (microphone) release(microphone);
    await context.close();
  }

  function handleStatus({ frame, input, hasFeedbackFault }: WorkletStatus) {
    const outputLatencyMs = 1000 * (context.baseLatency + (context.outputLatency ?? 0));
    onPosition({ frame, sampleRate, outputLatencyMs });
    if (input.samples.length > 0) onInput({ ...input, sampleRate });
    if (hasFeedbackFault) onFault('feedback');
  }

  const node = await createCoreNode(context, mode).catch(async (error: unknown) => {
    await releaseDevices();
    throw error;
  });
  const sendCommand = (command: WorkletCommand) => node.port.postMessage(command);
  node.onprocessorerror = () => onFault('failed');
  microphone?.getTracks().forEach((track) => (track.onended = () => onFault('failed')));
  if (microphone) context.createMediaStreamSource(microphone).connect(node);
  node.connect(context.destination);

  const inputSettled = sleep(SETTLE_MS);
  let resolvePlay: ((frame: number | null) => void) | undefined;
  await new Promise<void>((resolveFirstMessage) => {
    node.port.onmessage = ({ data }: MessageEvent<WorkletMessage>) => {
      if (data.type === 'status') handleStatus(data);
      else resolvePlay?.(data.frame);
      resolveFirstMessage();
    };
  });

  return {
    sampleRate,
    setOutputConfig: (config) => sendCommand({ type: 'config', values: packOutputConfig(config) }),
    play: (samples) =>
      new Promise((resolve) => {
        resolvePlay = resolve;
        void inputSettled.then(() => sendCommand({ type: 'play', samples }));
      }),
    async close() {
      resolvePlay?.(null);
      sendCommand({ type: 'fadeOut' });
      await sleep(FADE_OUT_MS);
      await releaseDevices();
    },
  };
}
