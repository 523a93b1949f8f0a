#pragma once

#include <array>

#include "EngineCore.h"

using andante::OutputConfig;

/** As `packOutputConfig` in TypeScript. */
inline std::array<double, 6> packConfig(const OutputConfig& config) {
  return {config.bufferMs,
          config.gainDb,
          config.pitchSemitones,
          config.roundTripMs,
          static_cast<double>(config.isEchoMuted),
          static_cast<double>(config.tickFrame)};
}

inline void sendConfig(andante::EngineCore& core, const OutputConfig& config) {
  const auto values = packConfig(config);
  core.setOutputConfig(values.data(), values.size());
}
