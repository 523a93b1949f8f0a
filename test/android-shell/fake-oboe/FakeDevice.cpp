// The JNI functions of FakeDevice.kt.
#include "FakeDevice.h"

#include <jni.h>

#include <algorithm>

namespace {

using Burst = std::vector<float>;

oboe::Direction getDirection(bool isInput) {
  return isInput ? oboe::Direction::Input : oboe::Direction::Output;
}

oboe::AudioStream* findRunningStream(oboe::Direction direction) {
  for (const auto& stream : fakeDevice.openStreams) {
    const auto& state = stream->fakeState;
    if (state.direction == direction && state.isStarted && !state.isDisconnected)
      return stream.get();
  }
  return nullptr;
}

void deliverInput(Burst input) {
  oboe::AudioStream* stream = findRunningStream(oboe::Direction::Input);
  if (!stream) return;
  auto& state = stream->fakeState;
  if (state.dataCallback) {
    state.dataCallback->onAudioReady(stream, input.data(), FakeDevice::kBurstFrames);
  } else {
    state.unreadInput.insert(state.unreadInput.end(), input.begin(), input.end());
  }
}

Burst renderLeftChannel() {
  Burst left(FakeDevice::kBurstFrames);
  oboe::AudioStream* stream = findRunningStream(oboe::Direction::Output);
  if (!stream) return left;
  const size_t channelCount = static_cast<size_t>(stream->fakeState.channelCount);
  // Full scale, so that a frame that the callback leaves unwritten is audible.
  Burst interleaved(left.size() * channelCount, 1.0f);
  stream->fakeState.dataCallback->onAudioReady(stream, interleaved.data(),
                                               FakeDevice::kBurstFrames);
  for (size_t frame = 0; frame < left.size(); ++frame)
    left[frame] = interleaved[frame * channelCount];
  return left;
}

template <typename Streams, typename Predicate>
jint countStreams(const Streams& streams, Predicate predicate) {
  return static_cast<jint>(std::count_if(streams.begin(), streams.end(), predicate));
}

}  // namespace

extern "C" {

JNIEXPORT void JNICALL Java_FakeDevice_reset(JNIEnv*, jobject) { fakeDevice = {}; }

JNIEXPORT jfloatArray JNICALL Java_FakeDevice_runBurst(JNIEnv* env, jobject, jfloatArray samples) {
  const std::lock_guard lock(callbackMutex);
  Burst input(FakeDevice::kBurstFrames);
  env->GetFloatArrayRegion(samples, 0, FakeDevice::kBurstFrames, input.data());
  deliverInput(input);
  jfloatArray output = env->NewFloatArray(FakeDevice::kBurstFrames);
  env->SetFloatArrayRegion(output, 0, FakeDevice::kBurstFrames, renderLeftChannel().data());
  return output;
}

JNIEXPORT void JNICALL Java_FakeDevice_disconnectStream(JNIEnv*, jobject, jboolean isInput) {
  oboe::AudioStream* stream = findRunningStream(getDirection(isInput));
  if (!stream) return;
  auto& state = stream->fakeState;
  state.isDisconnected = true;
  if (state.errorCallback) state.errorCallback->onError(stream, oboe::Result::ErrorDisconnected);
}

JNIEXPORT void JNICALL Java_FakeDevice_failOpen(JNIEnv*, jobject, jboolean isInput) {
  fakeDevice.failingOpenDirection = getDirection(isInput);
}

JNIEXPORT void JNICALL Java_FakeDevice_failStart(JNIEnv*, jobject) {
  fakeDevice.isStartFailing = true;
}

JNIEXPORT void JNICALL Java_FakeDevice_removeMmapSupport(JNIEnv*, jobject) {
  fakeDevice.isMmapSupported = false;
}

JNIEXPORT void JNICALL Java_FakeDevice_setOutputLatencyMs(JNIEnv*, jobject, jdouble latencyMs) {
  fakeDevice.outputLatencyMs = latencyMs;
}

JNIEXPORT void JNICALL Java_FakeDevice_setXRunCount(JNIEnv*, jobject, jint count) {
  fakeDevice.xRunCount = count;
}

JNIEXPORT jint JNICALL Java_FakeDevice_countOpenStreams(JNIEnv*, jobject, jboolean isInput) {
  return countStreams(fakeDevice.openStreams, [=](const auto& stream) {
    return stream->getDirection() == getDirection(isInput);
  });
}

JNIEXPORT jint JNICALL Java_FakeDevice_countMmapStreams(JNIEnv*, jobject) {
  return countStreams(fakeDevice.openStreams,
                      [](const auto& stream) { return stream->fakeState.usesMmap; });
}

JNIEXPORT jint JNICALL Java_FakeDevice_countAllocatedStreams(JNIEnv*, jobject) {
  return countStreams(fakeDevice.allStreams, [](const auto& stream) { return !stream.expired(); });
}

}  // extern "C"
