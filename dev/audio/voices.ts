const PITCH_HZ = 140;
const HARMONICS = [1, 0.6, 0.45, 0.5, 0.3];

const ramp = (time: number, from: number, length: number) =>
  Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, (time - from) / length))) ** 2;

/** Loudness from 0 to 1, by seconds since the sound began. */
const ENVELOPES = {
  sigh: (time: number) => ramp(time, 0, 0.32) - ramp(time, 0.6, 0.5),
  ba: (time: number) => ramp(time, 0, 0.015) - ramp(time, 0.25, 0.2),
  talking: (time: number) =>
    Math.max(0, Math.sin(time * 15) * (0.6 + 0.4 * Math.sin(time * 4.3))) ** 2,
};

export type VoiceName = keyof typeof ENVELOPES;

/** One sample of a synthetic voice. */
export function voiceAt(name: VoiceName, time: number): number {
  const level = ENVELOPES[name](time);
  if (level === 0) return 0;
  const phase = 2 * Math.PI * PITCH_HZ * time;
  const buzz = HARMONICS.reduce(
    (sum, share, index) => sum + share * Math.sin((index + 1) * phase),
    0,
  );
  return 0.15 * level * buzz;
}
