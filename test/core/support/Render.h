#pragma once

#include <algorithm>

#include "Config.h"
#include "EngineCore.h"
#include "Signals.h"

using andante::EngineCore;
using andante::framesIn;

inline constexpr int kBlock = 192;

/** Runs the input through the core in blocks, and returns the interleaved output. */
inline Signal renderStereo(EngineCore& core, const Signal& input, int block = kBlock) {
  Signal output(input.size() * 2, NAN);
  for (size_t first = 0; first < input.size(); first += block) {
    const int frames = std::min<size_t>(block, input.size() - first);
    core.process({&input[first], frames}, &output[first * 2], frames);
  }
  return output;
}

inline Signal ear(const Signal& stereo, int channel) {
  Signal mono(stereo.size() / 2);
  for (size_t i = 0; i < mono.size(); ++i) mono[i] = stereo[i * 2 + channel];
  return mono;
}

inline Signal render(EngineCore& core, const Signal& input, int block = kBlock) {
  return ear(renderStereo(core, input, block), 0);
}

/** A core whose echo has already faded in, over silence. */
struct RunningCore : EngineCore {
  explicit RunningCore(float bufferMs, float gainDb = 0, int rate = kRate) : EngineCore(rate) {
    unmute();
    sendConfig(*this, {bufferMs, gainDb});
    ::render(*this, steady(0, 0.6, rate));
  }
};
