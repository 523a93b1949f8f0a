#include <string_view>

#include "Supervisor.h"
#include "support/Check.h"
#include "support/Render.h"

using andante::Supervisor;

namespace {

std::string_view getFaultAt(Supervisor& supervisor, int ms) {
  const char* fault =
      supervisor.fault(Supervisor::Clock::time_point(std::chrono::milliseconds(ms)));
  return fault ? fault : "none";
}

}  // namespace

TEST("a sound plays once, unchanged, from the frame that is reported") {
  EngineCore core(kRate);
  core.unmute();
  render(core, Signal(1000));
  const Signal sound = noise(0.25, 0.04);
  CHECK(core.play(sound.data(), sound.size()));
  CHECK(!core.soundStartFrame());

  Signal expected = sound;
  append(expected, steady(0, 0.96));
  CHECK(render(core, steady(1, 1)) == expected);
  CHECK(core.soundStartFrame() == 1000);
}

TEST("a sound replaces one that is playing, but not one that has yet to begin") {
  EngineCore core(kRate);
  core.unmute();
  const Signal first(1000, 0.1f), second(2, 0.2f);
  core.play(first.data(), first.size());
  CHECK(!core.play(second.data(), second.size()));
  CHECK(render(core, Signal(100)) == Signal(100, 0.1f));
  CHECK(core.play(second.data(), second.size()));
  CHECK(render(core, Signal(3)) == Signal({0.2f, 0.2f, 0}));
  CHECK(core.soundStartFrame() == 100);
}

TEST("a sound is cut short at two seconds") {
  EngineCore core(kRate);
  core.unmute();
  const Signal sound = steady(0.1, 3);
  core.play(sound.data(), sound.size());
  CHECK(render(core, steady(0, 2)) == steady(0.1, 2));
  CHECK(render(core, steady(0, 0.1)) == steady(0, 0.1));
}

TEST("the tap gives the input before any gain, in batches that join up") {
  EngineCore core(kRate);
  core.unmute();
  sendConfig(core, {50, 24});
  const Signal input = noise(0.3, 2.5);
  Signal tapped;
  while (tapped.size() < input.size()) {
    render(core, slice(input, tapped.size(), 1601));
    const auto batch = core.takeInput();
    CHECK(batch.firstFrame == static_cast<int64_t>(tapped.size()), batch.firstFrame);
    if (batch.samples.empty()) break;
    append(tapped, batch.samples);
  }
  CHECK(tapped == input);
  CHECK(core.takeInput().samples.empty());
}

TEST("the tap works while muted and with no output") {
  EngineCore core(kRate);
  const Signal input = noise(0.3, 0.01);
  core.process({input.data(), 480}, nullptr, 480);
  CHECK(core.takeInput().samples == input);
}

TEST("a tap that is not emptied keeps one second, and the next batch shows the jump") {
  EngineCore core(kRate);
  const Signal input = noise(0.3, 3);
  render(core, input, 97);
  const auto kept = core.takeInput();
  CHECK(kept.firstFrame == 0 && kept.samples == slice(input, 0, kRate));

  render(core, steady(0.1, 0.01));
  const auto next = core.takeInput();
  CHECK(next.firstFrame == 3 * kRate && next.samples == steady(0.1, 0.01), next.firstFrame);
}

TEST("three seconds with no input is a failure, even while the output runs") {
  EngineCore core(kRate);
  Supervisor supervisor(core);
  CHECK(getFaultAt(supervisor, 10000) == "none" && getFaultAt(supervisor, 12900) == "none");
  render(core, Signal(kBlock));
  CHECK(getFaultAt(supervisor, 13100) == "none");
  core.process({}, nullptr, kBlock);
  CHECK(getFaultAt(supervisor, 16000) == "none" && getFaultAt(supervisor, 16200) == "failed");
}

TEST("in output mode only three seconds with no callback is a failure") {
  EngineCore core(kRate, andante::EngineMode::Output);
  Supervisor supervisor(core);
  Signal output(kBlock * 2);
  for (int ms : {10000, 14000, 18000}) {
    core.process({}, output.data(), kBlock);
    CHECK(getFaultAt(supervisor, ms) == "none", ms);
  }
  CHECK(getFaultAt(supervisor, 21100) == "failed");
}

TEST("output mode counts rendered frames, but no input and no glitch") {
  EngineCore core(kRate, andante::EngineMode::Output);
  Signal output(kBlock * 2);
  core.process({}, output.data(), kBlock);
  CHECK(core.framesRendered() == kBlock, core.framesRendered());
  CHECK(core.takeInput().samples.empty() && core.glitches() == 0, core.glitches());
}

TEST("a muted core plays nothing, and a stalled one still stops") {
  EngineCore core(kRate);
  Supervisor supervisor(core);
  const Signal sound(10, 0.1f);
  CHECK(supervisor.play(sound.data(), sound.size()) == Supervisor::kNotPlayed);
  core.unmute();
  supervisor.fadeOut();
  CHECK(core.isMuted());
}
