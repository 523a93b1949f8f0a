import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { compile } from '../compile';
import { ExpoEmitter } from './loadAdapter';

const POLL_INTERVAL_SEC = 1 / 30;

export const compileHost = () => compile('host', ['test/core/bridge/host.cpp'], ['-O1']);

function startHost(program) {
  const child = spawn(program, { stdio: ['pipe', 'pipe', 'inherit'] });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  return {
    async sendCommand(...tokens) {
      child.stdin.write(`${tokens.join(' ')}\n`);
      return JSON.parse((await lines.next()).value);
    },
    stop: () => child.stdin.end(),
  };
}

/** A fake native module that runs the real core in `host.cpp`. Audio moves in `advanceTime`. */
export class HostModule extends ExpoEmitter {
  /** The path from earbud to microphone, applied at the next `open`. */
  acousticPath = {};

  constructor(program, sampleRate, latencyMs) {
    super();
    Object.assign(this, { program, sampleRate, latencyMs });
  }

  async open(streamId) {
    this.host?.stop();
    this.host = startHost(this.program);
    this.streamId = streamId;
    const { gain = 0, bandLimited = false, roomEcho = 0, noiseRms = 0 } = this.acousticPath;
    const path = [gain, Number(bandLimited), roomEcho, noiseRms];
    const seed = Math.round(this.latencyMs * 100) + streamId;
    await this.host.sendCommand(this.sampleRate, this.latencyMs, ...path, seed);
    await this.advanceTime(POLL_INTERVAL_SEC);
  }

  async close() {
    this.host?.stop();
    this.host = undefined;
  }

  setOutputConfig(bytes) {
    const values = new Float64Array(bytes.slice().buffer);
    return this.host.sendCommand('setOutputConfig', values.length, values.join(' '));
  }

  play(bytes) {
    const samples = new Float32Array(bytes.slice().buffer);
    return this.host.sendCommand('playSound', samples.length, samples.join(' '));
  }

  /** Runs the core for `durationSec`, at most 1, then emits one position and one input batch. */
  async advanceTime(durationSec) {
    const { streamId, sampleRate } = this;
    const frameCount = Math.round(durationSec * sampleRate);
    const { hex, frame, ...metadata } = await this.host.sendCommand('advanceFrames', frameCount);
    const bytes = new Uint8Array(Buffer.from(hex, 'hex'));
    this.emit('onStreamPosition', { streamId, frame, sampleRate, outputLatencyMs: 0 });
    this.emit('onInputBatch', { streamId, bytes, sampleRate, ...metadata });
  }

  measureEchoDelayMs() {
    return this.host.sendCommand('measureEchoDelay');
  }
}
