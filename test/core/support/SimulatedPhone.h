#pragma once

#include <cmath>

#include "AirPath.h"
#include "EngineCore.h"
#include "Microphone.h"
#include "RingBuffer.h"
#include "Signals.h"

/** The core between a microphone and an earbud, with a round trip split between the two sides. */
class SimulatedPhone {
 public:
  SimulatedPhone(int rate, double latencyMs, Air air, int seed = 1, MicrophoneLimits limits = {})
      : core(rate),
        air_(air, rate, seed),
        microphone_(limits, rate),
        input_(andante::framesIn(kBlockMs, rate)),
        output_(input_.size() * andante::kOutputChannels),
        captured_(rate),
        played_(rate) {
    const double converterFrames = latencyMs * rate / 1000 - input_.size();
    inputFrames_ = static_cast<int>(converterFrames / 3);
    outputFrames_ = static_cast<int>(converterFrames) - inputFrames_;
    fraction_ = converterFrames - std::floor(converterFrames);
  }

  /** Moves on by one frame, and returns what the earbud plays during it. */
  float step(float voice) {
    played_.push(output_[position_ * andante::kOutputChannels]);
    const float earbud =
        andante::blend(played_.at(outputFrames_), played_.at(outputFrames_ + 1), fraction_);
    captured_.push(microphone_.process(voice + air_.process(earbud)));
    input_[position_] = captured_.at(inputFrames_);
    if (++position_ == static_cast<int>(input_.size())) {
      core.process({input_.data(), position_}, output_.data(), position_);
      position_ = 0;
    }
    return earbud;
  }

  Signal hear(Signal voice) {
    for (float& sample : voice) sample = step(sample);
    return voice;
  }

  float microphone() const { return captured_.at(0); }
  float coreOutput() const { return played_.at(0); }

  andante::EngineCore core;

 private:
  static constexpr double kBlockMs = 4;

  AirPath air_;
  Microphone microphone_;
  Signal input_;
  Signal output_;
  andante::RingBuffer captured_;
  andante::RingBuffer played_;
  int inputFrames_;
  int outputFrames_;
  float fraction_;
  int position_ = 0;
};
