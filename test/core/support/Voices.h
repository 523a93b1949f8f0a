#pragma once

#include <algorithm>
#include <cmath>

#include "Signals.h"

/** An "ah": two decaying formants at each pulse of a pitch with vibrato, shaped by `loudness`. */
template <typename Loudness>
Signal vowel(double pitch, double seconds, int rate, Loudness loudness) {
  const Signal pulse = sampled(0.02, rate, [](double t) {
    return 0.7 * std::exp(-250 * t) * std::sin(2 * kPi * 700 * t) +
           0.45 * std::exp(-350 * t) * std::sin(2 * kPi * 1200 * t);
  });
  double phase = 0;
  return sampled(seconds, rate, [&](double t) {
    phase += pitch * (1 + 0.02 * std::sin(2 * kPi * 5.5 * t)) / rate;
    phase -= std::floor(phase);
    return loudness(t) * pulse[static_cast<size_t>(phase / pitch * rate)];
  });
}

/** From 0 up to 1 and down again over `length` seconds, with 20 ms edges. */
inline double syllableShape(double t, double length) {
  return std::clamp(std::min(t, length - t) / 0.02, 0.0, 1.0);
}

/** Syllables of uneven length and strength, with uneven pauses. */
inline Signal speech(double peak, double seconds, int rate, int seed) {
  Random random(seed);
  double start = 0, length = 0, next = 0, strength = 0;
  return vowel(random.between(90, 240), seconds, rate, [&](double t) {
    if (t >= next) {
      start = t;
      length = random.between(0.08, 0.4);
      next = t + length + random.between(0, 0.2);
      strength = random.between(0.3, 1);
    }
    return peak * strength * syllableShape(t - start, length);
  });
}

inline double knock(double t) {
  return t < 0 ? 0 : std::exp(-60 * t) * std::sin(2 * kPi * 900 * t);
}

inline Signal createProlongation(double pitch, double peak, double seconds, int rate) {
  return vowel(pitch, seconds, rate, [=](double) { return peak; });
}

/** One loud syllable, repeated every `period` seconds. */
inline Signal createRepetition(double pitch, double period, double seconds, int rate) {
  return vowel(pitch, seconds, rate,
               [=](double t) { return 0.8 * syllableShape(std::fmod(t, period), 0.7 * period); });
}

/** A loud vowel whose level oscillates every `period` seconds. */
inline Signal createTremor(double pitch, double period, double seconds, int rate) {
  return vowel(pitch, seconds, rate,
               [=](double t) { return 0.5 + 0.3 * std::sin(2 * kPi * t / period); });
}

/** Exactly periodic, with harmonics that fall by 12 dB an octave. */
inline Signal createHum(double pitch, double peak, double seconds, int rate) {
  return sampled(seconds, rate, [=](double t) {
    const double phase = 2 * std::fmod(pitch * t, 1) - 1;
    return peak * (1.5 * phase * phase - 0.5);
  });
}
