#include <vector>

#include "support/Check.h"
#include "support/Render.h"

namespace {

using Frames = std::vector<int64_t>;

constexpr int64_t kFramesPerMs = kRate / 1000;
/** The frame up to which a `TickCore` has rendered when it is constructed. */
constexpr int64_t kNow = kRate;

struct TickCore : EngineCore {
  TickCore() : EngineCore(kRate, andante::EngineMode::Output) {
    unmute();
    render(*this, Signal(kNow));
  }
};

void sendTick(EngineCore& core, int64_t tickFrame, OutputConfig config = {}) {
  config.tickFrame = tickFrame;
  sendConfig(core, config);
}

/** Renders for `seconds`, and returns each frame at which sound follows 1 ms of silence. */
Frames renderOnsets(EngineCore& core, double seconds = 0.5, int block = kBlock) {
  Frames onsets;
  int64_t frame = core.framesRendered();
  int64_t silentFrames = kFramesPerMs;
  for (float sample : render(core, steady(0, seconds), block)) {
    if (sample != 0 && silentFrames >= kFramesPerMs) onsets.push_back(frame);
    silentFrames = sample == 0 ? silentFrames + 1 : 0;
    ++frame;
  }
  return onsets;
}

Signal renderFirstTick(const OutputConfig& config) {
  EngineCore core(kRate);
  core.unmute();
  sendTick(core, 0, config);
  return render(core, steady(0, 0.1));
}

}  // namespace

TEST("a tick starts exactly at its frame, at any block length") {
  for (int block : {1, 97, 192, 4096}) {
    TickCore core;
    sendTick(core, kNow + 12345);
    CHECK(renderOnsets(core, 0.5, block) == Frames{kNow + 12345}, block);
  }
}

TEST("a tick peaks at -22 dBFS") {
  const double peakDb = 20 * std::log10(peakOf(renderFirstTick({})));
  CHECK(std::abs(peakDb + 22) < 0.01, peakDb);
}

TEST("the echo's gain, mute and fade-in do not change a tick") {
  RunningCore fadedIn(0);
  sendTick(fadedIn, fadedIn.framesRendered());
  const Signal expected = render(fadedIn, steady(0, 0.1));
  OutputConfig muted;
  muted.isEchoMuted = true;
  for (const OutputConfig& config : {OutputConfig{0, -12}, OutputConfig{0, 24}, muted}) {
    CHECK(renderFirstTick(config) == expected, config.gainDb);
  }
}

TEST("a tick over an echo at the limiter stays within the ceiling") {
  RunningCore core(0, 24);
  sendTick(core, core.framesRendered() + 1000, {0, 24});
  const float peak = peakOf(render(core, tone(200, 0.9, 0.1)));
  CHECK(peak > 0.49 && peak <= andante::Limiter::kCeiling, peak);
}

TEST("a tick frame that is repeated in later configs sounds once") {
  TickCore core;
  sendTick(core, kNow + 100);
  sendTick(core, kNow + 100, {50});
  CHECK(renderOnsets(core, 0.04) == Frames{kNow + 100});
  sendTick(core, kNow + 100, {75});
  CHECK(renderOnsets(core).empty());
}

TEST("a tick that is late by under 100 ms plays at once") {
  TickCore core;
  sendTick(core, kNow - 99 * kFramesPerMs);
  CHECK(renderOnsets(core) == Frames{kNow});
}

TEST("a tick that is late by 100 ms is dropped") {
  TickCore core;
  sendTick(core, kNow - 100 * kFramesPerMs);
  CHECK(renderOnsets(core).empty());
}

TEST("a tick from just before the stream started plays at once") {
  EngineCore core(kRate, andante::EngineMode::Output);
  core.unmute();
  sendTick(core, -20 * kFramesPerMs);
  CHECK(renderOnsets(core) == Frames{0});
}

TEST("a late tick sounds even if the next frame arrives before any callback") {
  TickCore core;
  sendTick(core, kNow - 500);
  sendTick(core, kNow + 12000);
  CHECK(renderOnsets(core) == Frames({kNow, kNow + 12000}));
}

TEST("a tick due within 50 ms sounds however often a later frame is sent") {
  TickCore core;
  sendTick(core, kNow + 50 * kFramesPerMs);
  for (int count = 0; count < 100; ++count) sendTick(core, kNow + 12000 + count / 2);
  CHECK(renderOnsets(core) == Frames({kNow + 50 * kFramesPerMs, kNow + 12049}));
}

TEST("a later frame cancels a tick that is over 50 ms away") {
  TickCore core;
  sendTick(core, kNow + 51 * kFramesPerMs);
  sendTick(core, kNow + 12000);
  CHECK(renderOnsets(core) == Frames{kNow + 12000});
}

TEST("an earlier frame cancels a future tick") {
  TickCore core;
  sendTick(core, kNow + 45 * kFramesPerMs);
  sendTick(core, kNow + 10);
  CHECK(renderOnsets(core) == Frames{kNow + 10});
}

TEST("a config with no tick cancels a future tick that the callback already has") {
  TickCore core;
  sendTick(core, kNow + 2 * kBlock);
  render(core, Signal(kBlock));
  sendTick(core, OutputConfig::kNoTick);
  CHECK(renderOnsets(core).empty());
}

TEST("a config with no tick leaves a tick that is already due") {
  TickCore core;
  sendTick(core, kNow - 500);
  sendTick(core, OutputConfig::kNoTick);
  CHECK(renderOnsets(core) == Frames{kNow});
}

TEST("twenty ticks, each sent one beat ahead, all sound on time") {
  TickCore core;
  for (int beat = 0; beat < 20; ++beat) {
    const int64_t tickFrame = core.framesRendered() + 200 * kFramesPerMs;
    sendTick(core, tickFrame);
    CHECK(renderOnsets(core, 0.25) == Frames{tickFrame}, beat);
  }
}
