import { Butterworth } from './Butterworth';
import { DropoutDetector } from './DropoutDetector';
import { NoiseFloor } from './NoiseFloor';
import { PitchDetector } from './PitchDetector';
import { PowerEnvelope } from './PowerEnvelope';
import { RingBuffer } from './RingBuffer';
import { dbToPower, msToFrames } from './units';

const ANALYSIS_RATE = 16000;
const HIGH_PASS_HZ = 80;
const CLIPPING_LEVEL = 0.985;
const HISTORY_FRAMES = msToFrames(15000);
const PITCH_HOP_FRAMES = msToFrames(10);
/** Low-frequency noise is periodic by chance, but seldom for this many consecutive hops. */
const MIN_PITCHED_HOPS = 5;
/** The resonance of a knock is periodic too, but its power decays faster than this each hop. */
const MIN_DECAY_RATIO = dbToPower(-1);

/** Converts samples to per-frame features, and stores the recent ones. */
export class FrameAnalyzer {
  readonly powers = new RingBuffer(HISTORY_FRAMES);
  /** Equal to `powers` in voiced frames, and 0 in the others. */
  readonly voicedPowers = new RingBuffer(HISTORY_FRAMES);
  /** The power at the edge of a dropout, and 0 in frames without one. */
  readonly edgePowers = new RingBuffer(HISTORY_FRAMES);
  readonly floor = new NoiseFloor();
  private readonly decimation: number;
  private readonly dropouts: DropoutDetector;
  private readonly highPass: Butterworth;
  private readonly lowPass: Butterworth;
  private readonly envelope: PowerEnvelope;
  private readonly pitch: PitchDetector;
  private partialGroup = { sum: 0, sampleCount: 0, clippedCount: 0 };
  private pitchedHopCount = 0;

  constructor(sampleRate: number, lowPassHz: number) {
    this.decimation = Math.max(1, Math.round(sampleRate / ANALYSIS_RATE));
    const rate = sampleRate / this.decimation;
    this.dropouts = new DropoutDetector(rate);
    this.highPass = new Butterworth('high-pass', HIGH_PASS_HZ, rate);
    this.lowPass = new Butterworth('low-pass', lowPassHz, rate);
    this.envelope = new PowerEnvelope(rate);
    this.pitch = new PitchDetector(rate);
  }

  get currentFrame(): number {
    return this.powers.lastIndex;
  }

  /** Decimates by a plain mean, whose nulls are at the frequencies that alias to the voice band. */
  push(samples: Float32Array, onFrame: () => void): void {
    const { decimation } = this;
    let { sum, sampleCount, clippedCount } = this.partialGroup;
    for (let i = 0, length = samples.length; i < length; i++) {
      const sample = samples[i]!;
      if (sample < CLIPPING_LEVEL && sample > -CLIPPING_LEVEL) {
        sum += sample;
      } else if (Number.isFinite(sample)) {
        sum += Math.sign(sample);
        clippedCount++;
      }
      if (++sampleCount < decimation) continue;
      if (this.addSample(sum / decimation, clippedCount / decimation)) {
        this.appendFrame();
        onFrame();
      }
      sum = sampleCount = clippedCount = 0;
    }
    this.partialGroup = { sum, sampleCount, clippedCount };
  }

  /** Returns true when `sample` completes a frame. */
  private addSample(sample: number, clippedRatio: number): boolean {
    this.dropouts.add(sample);
    const filtered = this.lowPass.filter(this.highPass.filter(sample));
    this.pitch.add(filtered);
    return this.envelope.add(filtered, clippedRatio);
  }

  private appendFrame(): void {
    const power = this.envelope.getPower();
    this.powers.push(power);
    this.edgePowers.push(this.dropouts.takeEdgePower());
    this.floor.update(this.powers, this.edgePowers);

    if (this.currentFrame % PITCH_HOP_FRAMES === 0) {
      this.pitchedHopCount = this.isPitched(power) ? this.pitchedHopCount + 1 : 0;
    }
    this.voicedPowers.push(this.pitchedHopCount >= MIN_PITCHED_HOPS ? power : 0);
  }

  private isPitched(power: number): boolean {
    const isBackground = Number.isFinite(this.floor.power) && power < this.floor.soundThreshold;
    const previousPower = this.powers.at(this.currentFrame - PITCH_HOP_FRAMES);
    return !isBackground && power > previousPower * MIN_DECAY_RATIO && this.pitch.hasPitch();
  }
}
