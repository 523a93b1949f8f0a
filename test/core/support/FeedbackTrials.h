#pragma once

#include <cmath>

#include "Config.h"
#include "SimulatedPhone.h"
#include "Voices.h"

/** The guard works on levels, so the wide sweeps can run at a rate that is cheaper to simulate. */
inline constexpr int kLowRate = 16000;

struct Loop {
  int rate;
  double latencyMs;
  double bufferMs;
  double gainDb;
  double loopGain;
  bool bandLimited = false;
  double roomEcho = 0;
};

class EchoingPhone : public SimulatedPhone {
 public:
  explicit EchoingPhone(const Loop& loop) : SimulatedPhone(loop.rate, loop.latencyMs, airOf(loop)) {
    core.unmute();
    sendConfig(core, {loop.bufferMs, loop.gainDb});
  }

 private:
  static Air airOf(const Loop& loop) {
    return {loop.loopGain / andante::gainOf(loop.gainDb), loop.bandLimited, loop.roomEcho, 3e-4};
  }
};

/** From the first overload, of the limiter or the microphone, to the mute. Infinite if never. */
inline double secondsToCutOff(const Loop& loop, const Signal& voice = {}) {
  EchoingPhone phone(loop);
  int overloadedFrames = 0;
  for (size_t frame = 0; frame < 30u * loop.rate; ++frame) {
    phone.step(frame < voice.size() ? voice[frame] : 0);
    const bool overloaded = std::abs(phone.coreOutput()) >= 0.999f * andante::Limiter::kCeiling ||
                            std::abs(phone.microphone()) >= 0.95f;
    if (overloaded || overloadedFrames > 0) ++overloadedFrames;
    if (phone.core.hasFoundFeedback()) return static_cast<double>(overloadedFrames) / loop.rate;
  }
  return INFINITY;
}

inline bool isCutOff(const Loop& loop, const Signal& voice) {
  EchoingPhone phone(loop);
  phone.hear(voice);
  phone.hear(steady(0, 0.8, loop.rate));
  return phone.core.isMuted();
}

/** Short sounds after the fade in, too quiet for the limiter. They circle a long loop as bursts. */
inline Signal oneSyllable(const Loop& loop) {
  const double peak = 0.2 / andante::gainOf(loop.gainDb);
  return vowel(130, 1, loop.rate, [=](double t) { return peak * syllableShape(t - 0.6, 0.15); });
}

inline Signal oneKnock(const Loop& loop) {
  const double peak = 0.2 / andante::gainOf(loop.gainDb);
  return sampled(1, loop.rate, [=](double t) { return peak * knock(t - 0.6); });
}
