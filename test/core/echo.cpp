#include <limits>

#include "support/Check.h"
#include "support/Render.h"

namespace {

const float kMinus6Dbfs = std::pow(10.0f, -6.0f / 20);
constexpr float kInfinity = std::numeric_limits<float>::infinity();

Signal delayedBy(const Signal& signal, int frames) {
  Signal delayed(frames);
  append(delayed, slice(signal, 0, signal.size() - frames));
  return delayed;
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
      CHECK(render(core, input, block) == delayedBy(input, frames), rate, ms, block);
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
    Signal heard;
    for (size_t first = 0; first < input.size(); first += framesPerChange) {
      sendConfig(core, {random.between(0, 300), 0});
      append(heard, render(core, slice(input, first, framesPerChange)));
    }
    CHECK(largestStep(heard) < 1.05 * largestStep(input), framesPerChange, largestStep(heard));
    CHECK(peakOf(heard) > 0.35, peakOf(heard));
  }
}

TEST("after a flurry of changes the delay is the last one asked for") {
  RunningCore core(20);
  for (float ms : {80, 250, 5, 140}) {
    sendConfig(core, {ms, 0});
    render(core, steady(0, 0.004));
  }
  const Signal input = noise(0.4, 0.4);
  render(core, steady(0, 0.06));
  CHECK(render(core, input) == delayedBy(input, 6720));
}

TEST("the level runs from -12 to +24 dB and moves smoothly") {
  RunningCore core(0);
  Signal heard = render(core, steady(0.01, 0.1));
  const float cases[][2] = {
      {24, 0.1585}, {-12, 0.002512}, {6, 0.01995}, {60, 0.1585}, {-kInfinity, 0.002512}};
  for (const auto& [decibels, level] : cases) {
    sendConfig(core, {0, decibels});
    append(heard, render(core, steady(0.01, 0.1)));
    CHECK(std::abs(heard.back() / level - 1) < 0.001, decibels, heard.back());
  }
  CHECK(largestStep(heard) < 1e-4, largestStep(heard));
}

TEST("a delay out of range is clamped, and a NaN changes nothing") {
  const Signal input = noise(0.4, 0.4);
  RunningCore tooLong(kInfinity), negative(-5), settled(10);
  sendConfig(settled, {NAN, 0});
  sendConfig(settled, {10, NAN});
  CHECK(render(tooLong, input) == delayedBy(input, 14400));
  CHECK(render(negative, input) == input);
  CHECK(render(settled, input) == delayedBy(input, 480));
}

TEST("it is silent until it is both unmuted and given an echo") {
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
  const Signal heard = render(core, steady(0.4, 0.5));
  CHECK(std::is_sorted(heard.begin(), heard.end()));
  CHECK(heard[framesIn(50, kRate)] < 0.01);
  CHECK(heard[framesIn(450, kRate)] < 0.36);
  CHECK(heard.back() == 0.4f, heard.back());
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
  Signal heard = render(core, steady(0.4, 0.1));
  core.fadeOut();
  append(heard, render(core, steady(0.4, 0.03)));
  CHECK(heard.back() == 0 && largestStep(heard) < 0.001, largestStep(heard));
  CHECK(!core.isMuted());
  CHECK(render(core, steady(0.4, 0.05)) == steady(0, 0.05));
  CHECK(core.isMuted() && !core.hasFoundFeedback());
}

TEST("nothing passes the limiter") {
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
    const Signal heard = renderStereo(core, input);
    const auto isWithinCeiling = [](float sample) { return std::abs(sample) <= kMinus6Dbfs; };
    CHECK(std::all_of(heard.begin(), heard.end(), isWithinCeiling), gainDb);
    CHECK(peakOf(heard) > 0.49, gainDb);
  }
}

TEST("NaN and infinite input are heard as silence and leave no trace") {
  RunningCore core(0);
  CHECK(render(core, {NAN, kInfinity, -kInfinity}) == Signal(3));
  CHECK(render(core, noise(0.4, 0.1)) == noise(0.4, 0.1));
}

TEST("the limiter adds no delay, keeps the shape of a loud tone, and then lets go") {
  RunningCore core(0, 12);
  const Signal heard = render(core, tone(100, 0.9, 0.1));
  const Signal wanted = tone(100, 0.5, 0.1);
  for (size_t i = framesIn(10, kRate); i < heard.size(); ++i) {
    CHECK(std::abs(heard[i] - wanted[i]) < 0.025, i, heard[i], wanted[i]);
  }
  render(core, steady(0, 0.3));
  CHECK(std::abs(peakOf(render(core, tone(100, 0.1, 0.05))) - 0.398) < 0.001);
}

TEST("short or missing input makes no click, is counted, and leaves the delay as it was") {
  RunningCore core(10);
  const Signal input = tone(217, 0.4, 0.1);
  Signal heard, output(kBlock * 2);
  size_t consumed = 0;
  for (int received : {192, 192, 110, 192, 192, 0, 0, 0, 192, 192, 192, 192}) {
    core.process({received > 0 ? &input[consumed] : nullptr, received}, output.data(), kBlock);
    consumed += received;
    append(heard, ear(output, 0));
  }
  CHECK(largestStep(heard) < 1.5 * largestStep(input), largestStep(heard));
  CHECK(core.glitches() == 2, core.glitches());
  render(core, steady(0, 0.02));
  CHECK(render(core, input) == delayedBy(input, 480));
}

TEST("a cut in the input makes no click, and is counted") {
  RunningCore core(0);
  Signal heard = render(core, steady(0.4, 0.01)), output(kBlock * 2);
  const Signal afterCut(kBlock, -0.4f);
  core.process({afterCut.data(), kBlock, true}, output.data(), kBlock);
  append(heard, ear(output, 0));
  CHECK(largestStep(heard) < 0.01 && heard.back() == -0.4f, largestStep(heard));
  CHECK(core.glitches() == 1, core.glitches());
}
