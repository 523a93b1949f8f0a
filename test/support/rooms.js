import { findProbe, LISTEN_SEC } from '@/lib/calibration/findProbe';

import { seededRandom } from '../../dev/audio/seededRandom';

const TAU = 2 * Math.PI;

/** Rings at `hz`, and dies away over about `ms`. */
export function resonate(signal, rate, hz, ms) {
  const radius = Math.exp(-1000 / (ms * rate));
  const pull = 2 * radius * Math.cos((TAU * hz) / rate);
  let [last, before] = [0, 0];
  return signal.map((sample) => {
    const next = sample * (1 - radius) + pull * last - radius * radius * before;
    before = last;
    return (last = next);
  });
}

export const mix = (...signals) =>
  signals.reduce((sum, signal) => sum.map((sample, at) => sample + signal[at]));

/** What a microphone might hear in one round with no probe in it. */
const ROOMS = {
  silence: ({ empty }) => empty,

  knocks({ empty, rate, between }) {
    const knock = () => {
      const [at, length] = [between(0, empty.length), between(1, rate / 200)];
      const blow = empty.map((_, index) =>
        index >= at && index < at + length ? between(-1, 1) : 0,
      );
      return resonate(blow, rate, between(100, 5000), 10 ** between(-1.3, 1.5));
    };
    return mix(...Array.from({ length: Math.ceil(between(0, 3)) }, knock));
  },

  speech({ empty, rate, between }) {
    const [pitch, glide, syllableHz] = [between(85, 260), between(-120, 200), between(1, 6)];
    const breath = between(0, 0.05);
    let phase = 0;
    const source = empty.map((_, index) => {
      phase = (phase % 1) + (pitch + (glide * index) / rate) / rate;
      const effort = Math.max(0, Math.sin((TAU * syllableHz * index) / rate));
      return effort * (Math.floor(phase) + between(-breath, breath));
    });
    const formants = [between(300, 900), between(900, 2400), between(2400, 3400)];
    return mix(...formants.map((hz) => resonate(source, rate, hz, between(2, 6))));
  },
};

export const ROOM_NAMES = Object.keys(ROOMS);

/** The seeds, out of `trials`, at which a probe was found where there was none. */
export function falseFinds(name, trials) {
  return Array.from({ length: trials }, (_, seed) => seed).filter((seed) => {
    const random = seededRandom(seed);
    const between = (low, high) => low + random() * (high - low);
    const rate = seed % 2 ? 44100 : 48000;
    const empty = new Float32Array(Math.round(LISTEN_SEC * rate));
    const hiss = 10 ** between(-5, -2.5);
    const heard = ROOMS[name]({ empty, rate, between }).map(
      (sample) => sample + between(-hiss, hiss),
    );
    return typeof findProbe(heard, rate) === 'number';
  });
}
