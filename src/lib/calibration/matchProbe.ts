import FFT from 'fft.js';

import { makeProbe, PROBE_CENTRE_HZ } from './probe';

/** Wide enough for the probe's band, and an eighth of the work of 48 kHz. */
const BASEBAND_HZ = 6000;

/** Shifts the probe's band down to 0 Hz and sums each `stride` samples into one complex point. */
function toBaseband(samples: Float32Array, sampleRate: number, stride: number, size: number) {
  const points = new Float64Array(2 * size);
  const turn = (-2 * Math.PI * PROBE_CENTRE_HZ) / sampleRate;
  const [turnCos, turnSin] = [Math.cos(turn), Math.sin(turn)];
  let [cos, sin] = [1, 0];
  for (let start = 0, point = 0; start < samples.length; start += stride, point += 2) {
    let real = 0;
    let imaginary = 0;
    for (let index = start; index < start + stride; index++) {
      const sample = samples[index] ?? 0;
      real += sample * cos;
      imaginary += sample * sin;
      const nextCos = cos * turnCos - sin * turnSin;
      sin = sin * turnCos + cos * turnSin;
      cos = nextCos;
    }
    points[point] = real;
    points[point + 1] = imaginary;
  }
  return points;
}

/**
 * How strongly the probe is present at each lag, whatever its polarity or phase.
 * `power` is circular: the lags just before 0 are at its end.
 */
export function matchProbe(heard: Float32Array, sampleRate: number) {
  const probe = makeProbe(sampleRate);
  const stride = Math.max(1, Math.round(sampleRate / BASEBAND_HZ));
  const size = 2 ** Math.ceil(Math.log2((heard.length + probe.length) / stride));
  const fft = new FFT(size);
  const spectrumOf = (samples: Float32Array) => {
    const spectrum = new Float64Array(2 * size);
    fft.transform(spectrum, toBaseband(samples, sampleRate, stride, size));
    return spectrum;
  };

  const product = spectrumOf(heard);
  const sent = spectrumOf(probe);
  for (let bin = 0; bin < product.length; bin += 2) {
    const real = product[bin]!;
    const imaginary = product[bin + 1]!;
    product[bin] = real * sent[bin]! + imaginary * sent[bin + 1]!;
    product[bin + 1] = imaginary * sent[bin]! - real * sent[bin + 1]!;
  }

  const match = new Float64Array(2 * size);
  fft.inverseTransform(match, product);
  const power = new Float64Array(size).map(
    (_, lag) => match[2 * lag]! ** 2 + match[2 * lag + 1]! ** 2,
  );
  return { power, lagMs: (1000 * stride) / sampleRate };
}
