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

inline double measureEnergy(const Signal& signal) {
  double energy = 0;
  for (float sample : signal) energy += sample * sample;
  return energy;
}

inline Signal delayBy(const Signal& signal, int frames) {
  Signal delayed(frames);
  append(delayed, slice(signal, 0, signal.size() - frames));
  return delayed;
}

/** A core whose echo has already faded in, over silence. */
struct RunningCore : EngineCore {
  RunningCore(const OutputConfig& config, int rate) : EngineCore(rate) {
    unmute();
    sendConfig(*this, config);
    render(*this, steady(0, 0.52, rate));
  }

  explicit RunningCore(double bufferMs, double gainDb = 0, int rate = kRate)
      : RunningCore(OutputConfig{bufferMs, gainDb}, rate) {}
};
