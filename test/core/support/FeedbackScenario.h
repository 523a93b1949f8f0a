#pragma once

#include <algorithm>
#include <cmath>

#include "Config.h"
#include "SimulatedPhone.h"
#include "Voices.h"

/** A sample rate that is cheaper to simulate. The guard takes as many signs at it as at 48 kHz. */
inline constexpr int kLowRate = 16000;

/** A phone, its settings and its acoustic path. */
struct Scenario {
  Scenario(double latencyMs, double bufferMs, double gainDb, double loopGain)
      : latencyMs(latencyMs), config{bufferMs, gainDb} {
    air.gain = loopGain / andante::gainOf(gainDb);
    air.bandLimited = true;
    air.noiseRms = 3e-4;
  }

  int rate = kLowRate;
  double latencyMs;
  OutputConfig config;
  Air air;
  MicrophoneLimits microphone;
  /** 0 for no tick. */
  double ticksPerMinute = 0;
};

class ScenarioPhone : public SimulatedPhone {
 public:
  explicit ScenarioPhone(const Scenario& scenario)
      : SimulatedPhone(scenario.rate, scenario.latencyMs, scenario.air, 1, scenario.microphone),
        scenario_(scenario) {
    core.unmute();
    sendConfig(core, scenario_.config);
  }

  /** Schedules each tick when the one before it is due, as the app does. */
  void advanceFrame(float voice) {
    if (scenario_.ticksPerMinute > 0 && core.framesRendered() >= scenario_.config.tickFrame) {
      scenario_.config.tickFrame += std::lround(60 * scenario_.rate / scenario_.ticksPerMinute);
      sendConfig(core, scenario_.config);
    }
    step(voice);
  }

 private:
  Scenario scenario_;
};

/**
 * The time from overload, when the output first reaches 60% of the most it can, to the mute. It
 * is infinite if the core is not muted 8 s after overload, or 30 s after the start.
 */
inline double measureSecondsToMute(const Scenario& scenario, const Signal& voice = {}) {
  const double maxInput = std::min(scenario.microphone.clipLevel, scenario.microphone.agcLevel);
  const double maxEcho = maxInput * andante::gainOf(scenario.config.gainDb);
  const double overloadLevel = 0.6 * std::min<double>(andante::Limiter::kCeiling, maxEcho);

  ScenarioPhone phone(scenario);
  double seconds = 0;
  for (size_t frame = 0; frame < 30u * scenario.rate && seconds < 8; ++frame) {
    phone.advanceFrame(frame < voice.size() ? voice[frame] : 0);
    if (seconds > 0 || std::abs(phone.coreOutput()) > overloadLevel) seconds += 1.0 / scenario.rate;
    if (phone.core.hasFoundFeedback()) return seconds;
  }
  return INFINITY;
}

inline bool isMutedBy(const Scenario& scenario, Signal voice) {
  ScenarioPhone phone(scenario);
  append(voice, steady(0, 0.5, scenario.rate));
  for (float sample : voice) phone.advanceFrame(sample);
  return phone.core.isMuted();
}

/** The input level that gives an echo of 0.2, which is below overload. */
inline double getQuietPeak(const Scenario& scenario) {
  return 0.2 / andante::gainOf(scenario.config.gainDb);
}

// Short sounds that follow the fade-in. In a long loop they recirculate as separate bursts.

inline Signal createSyllable(const Scenario& scenario) {
  const double peak = getQuietPeak(scenario);
  return vowel(130, 1, scenario.rate,
               [=](double t) { return peak * syllableShape(t - 0.6, 0.15); });
}

inline Signal createKnock(const Scenario& scenario) {
  const double peak = getQuietPeak(scenario);
  return sampled(1, scenario.rate, [=](double t) { return peak * knock(t - 0.6); });
}
