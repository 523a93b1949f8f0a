#pragma once

#include <oboe/Oboe.h>

#include <memory>
#include <mutex>
#include <optional>
#include <vector>

/** The audio hardware behind the fake streams. `FakeDevice.kt` repeats its constants. */
struct FakeDevice {
  static constexpr int kSampleRate = 48000;
  static constexpr int kBurstFrames = 192;
  static constexpr int kDefaultOutputId = 10;
  static constexpr int kDefaultInputId = 20;

  /** Streams that were opened and not closed. Releasing a stream does not close it. */
  std::vector<std::shared_ptr<oboe::AudioStream>> openStreams;
  std::vector<std::weak_ptr<oboe::AudioStream>> allStreams;

  std::optional<oboe::Direction> failingOpenDirection;
  bool isStartFailing = false;
  bool isMmapSupported = true;
  /** The process's policy. Once set, it overrides `isMmapSupported`, as in AAudio. */
  std::optional<bool> isMmapEnabled;
  std::optional<double> outputLatencyMs;
  int xRunCount = 0;
};

inline FakeDevice fakeDevice;

/** Held during a burst, so that stopping or closing a stream waits for its callback. */
inline std::mutex callbackMutex;
