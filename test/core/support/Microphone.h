#pragma once

#include <algorithm>
#include <cmath>

struct MicrophoneLimits {
  double clipLevel = 1;
  /** Automatic gain control holds the envelope at this level. */
  double agcLevel = INFINITY;
};

/** Automatic gain control (5 ms attack, 300 ms release), then clipping. */
class Microphone {
 public:
  Microphone(MicrophoneLimits limits, int rate)
      : limits_(limits), attack_(1 / (0.005 * rate)), release_(1 / (0.3 * rate)) {}

  double process(double sample) {
    const double rise = std::abs(sample) - envelope_;
    envelope_ += rise > 0 ? attack_ * rise : -release_ * envelope_;
    if (envelope_ > limits_.agcLevel) sample *= limits_.agcLevel / envelope_;
    return std::clamp(sample, -limits_.clipLevel, limits_.clipLevel);
  }

 private:
  const MicrophoneLimits limits_;
  const double attack_;
  const double release_;
  double envelope_ = 0;
};
