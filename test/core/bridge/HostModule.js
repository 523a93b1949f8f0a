import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { compile } from '../compile';
import { ExpoEmitter } from './loadAdapter';

const BATCHES_PER_SECOND = 30;

export const compileHost = () => compile('host', ['test/core/bridge/host.cpp'], ['-O1']);

function startHost(program) {
  const child = spawn(program, { stdio: ['pipe', 'pipe', 'inherit'] });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  return {
    async ask(...words) {
      child.stdin.write(`${words.join(' ')}\n`);
      return JSON.parse((await lines.next()).value);
    },
    end: () => child.stdin.end(),
  };
}

/** Takes the place of the Kotlin or Swift shell, and runs the real core as fast as it will go. */
export class HostModule extends ExpoEmitter {
  /** What the microphone hears of the earbud, from the next opening on. */
  air = {};

  constructor(program, sampleRate, latencyMs) {
    super();
    Object.assign(this, { program, sampleRate, latencyMs });
  }

  async open(streamId) {
    this.host?.end();
    const host = (this.host = startHost(this.program));
    const { sampleRate, latencyMs } = this;
    const { gain = 0, bandLimited = false, roomEcho = 0, noiseRms = 0 } = this.air;
    const seed = Math.round(latencyMs * 100) + streamId;
    await host.ask(sampleRate, latencyMs, gain, Number(bandLimited), roomEcho, noiseRms, seed);
    void this.sendBatches(host, streamId);
  }

  async sendBatches(host, streamId) {
    const { sampleRate } = this;
    while (host === this.host) {
      const { hex, ...stamps } = await host.ask('run', sampleRate / BATCHES_PER_SECOND);
      const bytes = new Uint8Array(Buffer.from(hex, 'hex'));
      this.emit('onInputBatch', { streamId, bytes, sampleRate, ...stamps });
    }
  }

  async close() {
    this.host?.end();
    this.host = undefined;
  }

  setEcho(bufferMs, gainDb) {
    return this.host.ask('setEcho', bufferMs, gainDb);
  }

  play(bytes) {
    const samples = new Float32Array(bytes.slice().buffer);
    return this.host.ask('play', samples.length, ...samples);
  }

  heardDelayMs() {
    return this.host.ask('timeEcho');
  }
}
