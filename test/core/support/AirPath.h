#pragma once

#include <cmath>
#include <cstdint>
#include <vector>

#include "RingBuffer.h"
#include "Signals.h"
#include "Units.h"

struct Air {
  /** From earbud to microphone, at `centreHz`. Negative inverts. */
  double gain = 0;
  /** Passes about 0.3 to 3.3 times `centreHz`. */
  bool bandLimited = false;
  /** The gain of the first of three reflections, relative to the direct sound. */
  double roomEcho = 0;
  double noiseRms = 0;
  double centreHz = 1000;
  /** The Q of a resonance at `centreHz`, or 0 for none. */
  double resonanceQ = 0;
  /** The amplitude at which the earbud saturates, or 0 for a linear one. */
  double saturationLevel = 0;
  /** The rate at which the distance swings between 2 and 8 cm, or 0 for a fixed earbud. */
  double swingHz = 0;
  /** Nothing reaches the microphone from the earbud before this time. */
  double startSeconds = 0;
};

/** A biquad with a gain of 1 at its centre. */
class BandPassFilter {
 public:
  BandPassFilter(double centreHz, double q, int rate)
      : cosine_(std::cos(2 * kPi * centreHz / rate)),
        alpha_(std::sin(2 * kPi * centreHz / rate) / (2 * q)) {}

  double process(double sample) {
    const double state = (sample + 2 * cosine_ * state1_ - (1 - alpha_) * state2_) / (1 + alpha_);
    const double filtered = alpha_ * (state - state2_);
    state2_ = state1_;
    state1_ = state;
    return filtered;
  }

 private:
  double cosine_;
  double alpha_;
  double state1_ = 0;
  double state2_ = 0;
};

/** The acoustic path from the earbud to the microphone. */
class AirPath {
 public:
  AirPath(Air air, int rate, int seed)
      : air_(air),
        rate_(rate),
        reflectionFrames_(andante::framesIn(7.3, rate)),
        history_(reflectionFrames_ * 8),
        random_(seed) {
    if (air.bandLimited) filters_.emplace_back(air.centreHz, 1.0 / 3, rate);
    if (air.resonanceQ > 0) filters_.emplace_back(air.centreHz, air.resonanceQ, rate);
  }

  double process(double sample) {
    const double seconds = frame_++ / rate_;
    const double limit = air_.saturationLevel;
    if (limit > 0) sample = limit * std::tanh(sample / limit);
    for (BandPassFilter& filter : filters_) sample = filter.process(sample);
    history_.push(seconds >= air_.startSeconds ? air_.gain * sample : 0);

    const double reflections = history_.at(reflectionFrames_) -
                               0.6 * history_.at(reflectionFrames_ * 3) +
                               0.4 * history_.at(reflectionFrames_ * 8);
    const double noise = air_.noiseRms * std::sqrt(3.0) * random_.between(-1, 1);
    return getDirectSound(seconds) + air_.roomEcho * reflections + noise;
  }

 private:
  /** Sound travels 4 cm in this time. */
  static constexpr double kMeanTravelSeconds = 0.00012;

  double getDirectSound(double seconds) const {
    if (air_.swingHz == 0) return history_.at(0);
    const double distanceRatio = std::exp2(std::sin(2 * kPi * air_.swingHz * seconds));
    return history_.interpolateAt(distanceRatio * kMeanTravelSeconds * rate_) / distanceRatio;
  }

  const Air air_;
  const double rate_;
  const int reflectionFrames_;
  andante::RingBuffer history_;
  Random random_;
  std::vector<BandPassFilter> filters_;
  int64_t frame_ = 0;
};
