#include <oboe/Oboe.h>
#include <oboe/OboeExtensions.h>

#include <algorithm>

#include "FakeDevice.h"

namespace oboe {

constexpr float kPcm16Scale = 32768;

Result AudioStreamBuilder::openStream(std::shared_ptr<AudioStream>& stream) {
  const std::lock_guard lock(callbackMutex);
  if (fakeDevice.failingOpenDirection == state_.direction) return Result::ErrorInternal;

  stream = std::make_shared<AudioStream>();
  stream->fakeState = state_;
  stream->fakeState.usesMmap = fakeDevice.isMmapEnabled.value_or(fakeDevice.isMmapSupported);
  if (state_.deviceId == kUnspecified) {
    const bool isInput = state_.direction == Direction::Input;
    stream->fakeState.deviceId =
        isInput ? FakeDevice::kDefaultInputId : FakeDevice::kDefaultOutputId;
  }
  fakeDevice.openStreams.push_back(stream);
  fakeDevice.allStreams.push_back(stream);
  return Result::OK;
}

int32_t AudioStream::getSampleRate() const { return FakeDevice::kSampleRate; }

int32_t AudioStream::getFramesPerBurst() const { return FakeDevice::kBurstFrames; }

ResultWithValue<int32_t> AudioStream::getXRunCount() { return fakeDevice.xRunCount; }

ResultWithValue<double> AudioStream::calculateLatencyMillis() {
  if (!fakeDevice.outputLatencyMs) return Result::ErrorInvalidState;
  return *fakeDevice.outputLatencyMs;
}

ResultWithValue<int32_t> AudioStream::read(void* buffer, int32_t frames, int64_t) {
  if (fakeState.isDisconnected) return Result::ErrorDisconnected;
  if (fakeState.format != AudioFormat::I16) return Result::ErrorInvalidState;

  auto& input = fakeState.unreadInput;
  const int32_t count = std::min(frames, static_cast<int32_t>(input.size()));
  std::transform(input.begin(), input.begin() + count, static_cast<int16_t*>(buffer),
                 [](float sample) { return static_cast<int16_t>(sample * kPcm16Scale); });
  input.erase(input.begin(), input.begin() + count);
  return count;
}

Result AudioStream::requestStart() {
  const std::lock_guard lock(callbackMutex);
  fakeState.isStarted = !fakeDevice.isStartFailing;
  return fakeState.isStarted ? Result::OK : Result::ErrorInternal;
}

Result AudioStream::requestStop() {
  const std::lock_guard lock(callbackMutex);
  fakeState.isStarted = false;
  return Result::OK;
}

Result AudioStream::close() {
  const std::lock_guard lock(callbackMutex);
  auto& streams = fakeDevice.openStreams;
  const auto isThisStream = [this](const auto& stream) { return stream.get() == this; };
  streams.erase(std::remove_if(streams.begin(), streams.end(), isThisStream), streams.end());
  return Result::OK;
}

void convertPcm16ToFloat(const int16_t* source, float* destination, int32_t count) {
  std::transform(source, source + count, destination,
                 [](int16_t sample) { return sample / kPcm16Scale; });
}

bool OboeExtensions::isMMapSupported() { return fakeDevice.isMmapSupported; }

int32_t OboeExtensions::setMMapEnabled(bool enabled) {
  fakeDevice.isMmapEnabled = enabled;
  return 0;
}

}  // namespace oboe
