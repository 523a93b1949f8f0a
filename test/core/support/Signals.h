#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <vector>

using Signal = std::vector<float>;

inline constexpr double kPi = 3.14159265358979323846;
inline constexpr int kRate = 48000;

/** The same numbers with every compiler, which <random>'s distributions do not promise. */
class Random {
 public:
  explicit Random(uint64_t seed) : state_(seed * 0x9e3779b97f4a7c15) {}

  double between(double low, double high) {
    state_ = state_ * 6364136223846793005 + 1442695040888963407;
    return low + (high - low) * static_cast<double>(state_ >> 32) / 4294967296.0;
  }

 private:
  uint64_t state_;
};

/** Samples a function of the time in seconds. */
template <typename Wave>
Signal sampled(double seconds, int rate, Wave wave) {
  Signal signal(std::lround(seconds * rate));
  for (size_t i = 0; i < signal.size(); ++i) signal[i] = wave(static_cast<double>(i) / rate);
  return signal;
}

inline Signal steady(double level, double seconds, int rate = kRate) {
  return Signal(std::lround(seconds * rate), level);
}

inline Signal tone(double hertz, double peak, double seconds, int rate = kRate) {
  return sampled(seconds, rate, [=](double t) { return peak * std::sin(2 * kPi * hertz * t); });
}

inline Signal noise(double peak, double seconds, int rate = kRate) {
  Random random(1);
  return sampled(seconds, rate, [&](double) { return random.between(-peak, peak); });
}

inline Signal slice(const Signal& signal, size_t first, size_t count) {
  return Signal(signal.begin() + first, signal.begin() + std::min(first + count, signal.size()));
}

inline void append(Signal& signal, const Signal& more) {
  signal.insert(signal.end(), more.begin(), more.end());
}

inline size_t peakIndex(const Signal& signal) {
  const auto quieter = [](float a, float b) { return std::abs(a) < std::abs(b); };
  return std::max_element(signal.begin(), signal.end(), quieter) - signal.begin();
}

inline float peakOf(const Signal& signal) { return std::abs(signal[peakIndex(signal)]); }

/** A click is a step between two samples that is larger than any in the sound itself. */
inline float largestStep(const Signal& signal) {
  float largest = 0;
  for (size_t i = 1; i < signal.size(); ++i) {
    largest = std::max(largest, std::abs(signal[i] - signal[i - 1]));
  }
  return largest;
}
