// The entry points of the core's WebAssembly build, which dev/public/WasmCore.mjs wraps. Each
// instance of the module holds one core. Frame numbers are doubles, which JavaScript reads as is.

#include <optional>
#include <vector>

#include "EngineCore.h"

#define WASM_EXPORT(name) extern "C" __attribute__((export_name(#name)))

namespace {

std::optional<andante::EngineCore> core;
std::vector<double> configValues;
std::vector<float> samples;
std::vector<float> output;
andante::InputBatch batch;

}  // namespace

/** `mode` is the index of an `EngineMode`. The core is unmuted unless it has no output. */
WASM_EXPORT(createCore) void createCore(double sampleRate, andante::EngineMode mode) {
  core.emplace(sampleRate, mode);
  if (mode != andante::EngineMode::Input) core->unmute();
}

/** Returns the address at which to write the argument of `setOutputConfig`. */
WASM_EXPORT(allocateConfig) double* allocateConfig(size_t count) {
  configValues.resize(count);
  return configValues.data();
}

/** Returns the address at which to write the argument of `process` or `play`. */
WASM_EXPORT(allocateSamples) float* allocateSamples(size_t count) {
  samples.resize(count);
  return samples.data();
}

WASM_EXPORT(setOutputConfig) void setOutputConfig() {
  core->setOutputConfig(configValues.data(), configValues.size());
}

/** Returns the address of `frameCount` frames of interleaved stereo. */
WASM_EXPORT(process) const float* process(int frameCount) {
  output.resize(static_cast<size_t>(frameCount * andante::kOutputChannels));
  core->process({samples.data(), static_cast<int>(samples.size())}, output.data(), frameCount);
  return output.data();
}

WASM_EXPORT(play) bool play() { return core->play(samples.data(), samples.size()); }

/** -1 until the sound has begun. */
WASM_EXPORT(getSoundStartFrame) double getSoundStartFrame() {
  return static_cast<double>(core->soundStartFrame().value_or(-1));
}

/** Returns the address of the samples of the batch that the next two functions describe. */
WASM_EXPORT(takeInput) const float* takeInput() {
  batch = core->takeInput();
  return batch.samples.data();
}

WASM_EXPORT(getBatchLength) size_t getBatchLength() { return batch.samples.size(); }

WASM_EXPORT(getBatchFirstFrame) double getBatchFirstFrame() {
  return static_cast<double>(batch.firstFrame);
}

WASM_EXPORT(getFramesRendered) double getFramesRendered() {
  return static_cast<double>(core->framesRendered());
}

WASM_EXPORT(getGlitchCount) int getGlitchCount() { return core->glitches(); }
WASM_EXPORT(hasFeedbackFault) bool hasFeedbackFault() { return core->hasFoundFeedback(); }
WASM_EXPORT(fadeOut) void fadeOut() { core->fadeOut(); }
