import { Butterworth } from './Butterworth';
import { DropoutDetector } from './DropoutDetector';
import { RingBuffer } from './RingBuffer';
import { PowerEnvelope } from './PowerEnvelope';
import { msToFrames } from './units';
import { PitchDetector } from './PitchDetector';

const WORKING_RATE = 16000;
const HIGH_PASS_HZ = 80;
const CLIPPING_LEVEL = 0.985;
const MEMORY_FRAMES = msToFrames(3000);

type FrameListener = (power: number, dropoutEdge: number) => void;

/** Turns the microphone's samples into frames, and keeps the last few seconds of those. */
export class FrameAnalyzer {
  readonly power = new RingBuffer(MEMORY_FRAMES);
  /** The power at the edge of a dropout, in the frames that hold one. */
  readonly dropoutEdges = new RingBuffer(MEMORY_FRAMES);
  readonly voicing: PitchDetector;
  private readonly decimation: number;
  private readonly dropouts: DropoutDetector;
  private readonly highPass: Butterworth;
  private readonly lowPass: Butterworth;
  private readonly envelope: PowerEnvelope;
  private sum = 0;
  private summed = 0;
  private clipped = 0;

  constructor(sampleRate: number, lowPassHz: number) {
    this.decimation = Math.max(1, Math.round(sampleRate / WORKING_RATE));
    const rate = sampleRate / this.decimation;
    this.dropouts = new DropoutDetector(rate);
    this.highPass = new Butterworth('high-pass', HIGH_PASS_HZ, rate);
    this.lowPass = new Butterworth('low-pass', lowPassHz, rate);
    this.envelope = new PowerEnvelope(rate);
    this.voicing = new PitchDetector(rate);
  }

  /** Decimates by a plain mean, whose nulls fall on just what would fold into the voice's band. */
  push(samples: Float32Array, onFrame: FrameListener): void {
    const { decimation } = this;
    let { sum, summed, clipped } = this;
    for (let i = 0, count = samples.length; i < count; i++) {
      const sample = samples[i]!;
      if (sample < CLIPPING_LEVEL && sample > -CLIPPING_LEVEL) {
        sum += sample;
      } else if (Number.isFinite(sample)) {
        sum += Math.sign(sample);
        clipped++;
      }
      if (++summed < decimation) continue;
      this.add(sum / decimation, clipped / decimation, onFrame);
      sum = summed = clipped = 0;
    }
    this.sum = sum;
    this.summed = summed;
    this.clipped = clipped;
  }

  private add(sample: number, clippedRatio: number, onFrame: FrameListener): void {
    this.dropouts.add(sample);
    const filtered = this.lowPass.filter(this.highPass.filter(sample));
    this.voicing.add(filtered);
    if (!this.envelope.add(filtered, clippedRatio)) return;

    const power = this.envelope.getPower();
    const dropoutEdge = this.dropouts.takeEdgePower();
    this.power.push(power);
    this.dropoutEdges.push(dropoutEdge);
    onFrame(power, dropoutEdge);
  }
}
