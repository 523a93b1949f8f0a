#pragma once

#include <iterator>

#include "EngineCore.h"

using andante::OutputConfig;

/** Packs `config` as the app does and sends it to `core`. */
inline void sendConfig(andante::EngineCore& core, const OutputConfig& config) {
  const double values[] = {config.bufferMs,
                           config.gainDb,
                           config.pitchSemitones,
                           config.roundTripMs,
                           static_cast<double>(config.isEchoMuted),
                           static_cast<double>(config.tickFrame)};
  core.setOutputConfig(values, std::size(values));
}
