#include <limits>

#include "support/Check.h"
#include "support/Render.h"

namespace {

const float kMinus6Dbfs = std::pow(10.0f, -6.0f / 20);
constexpr float kInfinity = std::numeric_limits<float>::infinity();

OutputConfig createMutedConfig() {
  OutputConfig config;
  config.isEchoMuted = true;
  return config;
}

void checkFadeIn(EngineCore& core) {
  const Signal rendered = render(core, steady(0.4, 0.5));
  CHECK(std::is_sorted(rendered.begin(), rendered.end()));
  CHECK(rendered[framesIn(50, kRate)] < 0.01);
  CHECK(rendered[framesIn(450, kRate)] < 0.36);
  CHECK(rendered.back() == 0.4f, rendered.back());
}

}  // namespace

TEST("the delay is exact to the sample at any rate and block length") {
  const struct {
    int rate;
    float ms;
    int frames;
  } cases[] = {{48000, 0, 0},       {48000, 55, 2640}, {48000, 300, 14400},
               {44100, 0, 0},       {44100, 50, 2205}, {44100, 57.3f, 2527},
               {44100, 300, 13230}, {16000, 75, 1200}, {96000, 300, 28800}};
  for (const auto& [rate, ms, frames] : cases) {
    for (int block : {1, 97, 192, 4096}) {
      RunningCore core(ms, 0, rate);
      const Signal input = noise(0.4, 0.5, rate);
      CHECK(render(core, input, block) == delayBy(input, frames), rate, ms, block);
    }
  }
}

TEST("both ears get the same sound") {
  RunningCore core(0);
  const Signal input = noise(0.4, 0.1);
  const Signal stereo = renderStereo(core, input);
  CHECK(ear(stereo, 0) == input);
  CHECK(ear(stereo, 1) == input);
}

TEST("dragging the delay under a steady tone makes no click, even faster than the fade") {
  for (int framesPerChange : {48, 800, 4800}) {
    EngineCore core(kRate);
    core.unmute();
    const Signal input = tone(217, 0.4, 3);
    Random random(framesPerChange);
    Signal rendered;
    for (size_t first = 0; first < input.size(); first += framesPerChange) {
      sendConfig(core, {random.between(0, 300), 0});
      append(rendered, render(core, slice(input, first, framesPerChange)));
    }
    CHECK(largestStep(rendered) < 1.05 * largestStep(input), framesPerChange,
          largestStep(rendered));
    CHECK(peakOf(rendered) > 0.35, peakOf(rendered));
  }
}

TEST("after rapid changes the delay is the last one requested") {
  RunningCore core(20);
  for (float ms : {80, 250, 5, 140}) {
    sendConfig(core, {ms, 0});
    render(core, steady(0, 0.004));
  }
  const Signal input = noise(0.4, 0.4);
  render(core, steady(0, 0.06));
  CHECK(render(core, input) == delayBy(input, 6720));
}

TEST("the first config's gain applies in full by the end of the fade-in") {
  const float cases[][2] = {{24, 0.1585}, {-12, 0.002512}, {6, 0.01995}};
  for (const auto& [gainDb, expected] : cases) {
    RunningCore core(0, gainDb);
    const float level = render(core, {0.01}).back();
    CHECK(std::abs(level / expected - 1) < 0.001, gainDb, level);
  }
}

TEST("the live gain rises by 12 dB a second until it reaches its target") {
  RunningCore core(0);
  sendConfig(core, {0, 24});
  for (double expectedDb : {6, 12, 18, 24, 24}) {
    const double gainDb = 20 * std::log10(render(core, steady(0.01, 0.5)).back() / 0.01);
    CHECK(std::abs(gainDb - expectedDb) < 0.01, expectedDb, gainDb);
  }
}

TEST("the live gain falls through its whole range in 50 ms, without a click") {
  RunningCore core(0, 24);
  Signal output = render(core, steady(0.01, 0.01));
  sendConfig(core, {0, -12});
  append(output, render(core, steady(0.01, 0.05)));
  CHECK(std::abs(output.back() / 0.002512 - 1) < 0.001, output.back());
  CHECK(largestStep(output) < 3e-4, largestStep(output));
}

TEST("muting the echo fades it out in 30 ms") {
  RunningCore core(0);
  Signal output = render(core, steady(0.4, 0.01));
  sendConfig(core, createMutedConfig());
  append(output, render(core, steady(0.4, 0.03)));
  CHECK(largestStep(output) < 0.001, largestStep(output));
  CHECK(render(core, noise(0.4, 0.1)) == steady(0, 0.1));
}

TEST("a muted echo fades back in over half a second") {
  RunningCore core(createMutedConfig(), kRate);
  sendConfig(core, {});
  checkFadeIn(core);
}

TEST("the core is silent until it is both unmuted and configured") {
  EngineCore muted(kRate), unset(kRate);
  sendConfig(muted, {0, 0});
  unset.unmute();
  CHECK(render(muted, noise(0.4, 1)) == steady(0, 1));
  CHECK(render(unset, noise(0.4, 1)) == steady(0, 1));
}

TEST("the echo fades in over half a second from the unmute") {
  EngineCore core(kRate);
  sendConfig(core, {0, 0});
  render(core, steady(0.4, 1));
  core.unmute();
  checkFadeIn(core);
}

TEST("a mute silences the very next block, and a late unmute cannot undo it") {
  RunningCore core(0);
  core.mute();
  CHECK(render(core, noise(0.4, 0.1)) == steady(0, 0.1));
  core.unmute();
  CHECK(render(core, noise(0.4, 0.1)) == steady(0, 0.1));
}

TEST("a stop fades out, then mutes once the device has played the fade") {
  RunningCore core(0);
  Signal rendered = render(core, steady(0.4, 0.1));
  core.fadeOut();
  append(rendered, render(core, steady(0.4, 0.03)));
  CHECK(rendered.back() == 0 && largestStep(rendered) < 0.001, largestStep(rendered));
  CHECK(!core.isMuted());
  CHECK(render(core, steady(0.4, 0.05)) == steady(0, 0.05));
  CHECK(core.isMuted() && !core.hasFoundFeedback());
}

TEST("no input or sound exceeds the limiter's ceiling") {
  Signal input = noise(1, 0.3);
  append(input, steady(0, 0.5));
  append(input, {1, -1, 1e30f, -1e30f, kInfinity, -kInfinity, NAN});
  append(input, tone(40, 1, 0.3));
  append(input, steady(-1, 0.1));
  for (float gainDb : {0, 24}) {
    RunningCore core(0, gainDb);
    Signal sound = noise(50, 0.2);
    append(sound, {NAN, kInfinity});
    core.play(sound.data(), sound.size());
    const Signal rendered = renderStereo(core, input);
    const auto isWithinCeiling = [](float sample) { return std::abs(sample) <= kMinus6Dbfs; };
    CHECK(std::all_of(rendered.begin(), rendered.end(), isWithinCeiling), gainDb);
    CHECK(peakOf(rendered) > 0.49, gainDb);
  }
}

TEST("NaN and infinite input are treated as silence and leave no trace") {
  RunningCore core(0);
  CHECK(render(core, {NAN, kInfinity, -kInfinity}) == Signal(3));
  CHECK(render(core, noise(0.4, 0.1)) == noise(0.4, 0.1));
}

TEST("the limiter adds no delay, keeps the shape of a loud tone, and then releases") {
  RunningCore core(0, 12);
  const Signal rendered = render(core, tone(100, 0.9, 0.1));
  const Signal expected = tone(100, 0.5, 0.1);
  for (size_t i = framesIn(10, kRate); i < rendered.size(); ++i) {
    CHECK(std::abs(rendered[i] - expected[i]) < 0.025, i, rendered[i], expected[i]);
  }
  render(core, steady(0, 0.3));
  CHECK(std::abs(peakOf(render(core, tone(100, 0.1, 0.05))) - 0.398) < 0.001);
}

TEST("short or missing input makes no click, is counted, and leaves the delay as it was") {
  RunningCore core(10);
  const Signal input = tone(217, 0.4, 0.1);
  Signal rendered, output(kBlock * 2);
  size_t consumed = 0;
  for (int received : {192, 192, 110, 192, 192, 0, 0, 0, 192, 192, 192, 192}) {
    core.process({received > 0 ? &input[consumed] : nullptr, received}, output.data(), kBlock);
    consumed += received;
    append(rendered, ear(output, 0));
  }
  CHECK(largestStep(rendered) < 1.5 * largestStep(input), largestStep(rendered));
  CHECK(core.glitches() == 2, core.glitches());
  render(core, steady(0, 0.02));
  CHECK(render(core, input) == delayBy(input, 480));
}

TEST("a cut in the input makes no click, and is counted") {
  RunningCore core(0);
  Signal rendered = render(core, steady(0.4, 0.01)), output(kBlock * 2);
  const Signal afterCut(kBlock, -0.4f);
  core.process({afterCut.data(), kBlock, true}, output.data(), kBlock);
  append(rendered, ear(output, 0));
  CHECK(largestStep(rendered) < 0.01 && rendered.back() == -0.4f, largestStep(rendered));
  CHECK(core.glitches() == 1, core.glitches());
}
