#pragma once

#include <cmath>

#include "RingBuffer.h"
#include "Signals.h"
#include "Units.h"

struct Air {
  /** From earbud to microphone, at 1 kHz. Negative inverts. */
  double gain = 0;
  /** Passes about 300 Hz to 3.3 kHz. */
  bool bandLimited = false;
  /** The strength of the first of three reflections, against the direct sound. */
  double roomEcho = 0;
  double noiseRms = 0;
};

/** What the microphone picks up of the earbud and the room. */
class AirPath {
 public:
  AirPath(Air air, int rate, int seed)
      : air_(air),
        reflectionFrames_(andante::framesIn(7.3, rate)),
        history_(reflectionFrames_ * 8),
        random_(seed),
        cosine_(std::cos(2 * kPi * kCentreHertz / rate)),
        width_(std::sin(2 * kPi * kCentreHertz / rate) / (2 * kQuality)) {}

  double carry(double earbud) {
    history_.push(air_.gain * (air_.bandLimited ? bandPass(earbud) : earbud));
    const double reflections = history_.at(reflectionFrames_) -
                               0.6 * history_.at(reflectionFrames_ * 3) +
                               0.4 * history_.at(reflectionFrames_ * 8);
    const double hiss = air_.noiseRms * std::sqrt(3.0) * random_.between(-1, 1);
    return history_.at(0) + air_.roomEcho * reflections + hiss;
  }

 private:
  static constexpr double kCentreHertz = 1000;
  static constexpr double kQuality = 1.0 / 3;

  double bandPass(double sample) {
    const double state = (sample + 2 * cosine_ * last_ - (1 - width_) * beforeLast_) / (1 + width_);
    const double filtered = width_ * (state - beforeLast_);
    beforeLast_ = last_;
    last_ = state;
    return filtered;
  }

  const Air air_;
  const int reflectionFrames_;
  andante::RingBuffer history_;
  Random random_;
  const double cosine_;
  const double width_;
  double last_ = 0;
  double beforeLast_ = 0;
};
