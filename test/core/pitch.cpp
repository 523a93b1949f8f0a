#include "support/Check.h"
#include "support/Render.h"
#include "support/Voices.h"

namespace {

constexpr double kShiftsSemitones[] = {-6, -3, 3, 6};

Signal renderShifted(const Signal& input, double semitones, double bufferMs, int rate = kRate) {
  RunningCore core({bufferMs, 0, semitones}, rate);
  return render(core, input);
}

/** From the first and last rising zero crossings. */
double measureFrequency(const Signal& signal, int rate) {
  std::vector<size_t> crossings;
  for (size_t index = 1; index < signal.size(); ++index) {
    if (signal[index - 1] < 0 && signal[index] >= 0) crossings.push_back(index);
  }
  return (crossings.size() - 1.0) * rate / (crossings.back() - crossings.front());
}

/** The mean of the times at which the signal first and last exceeds half of `peak`. */
double measureMidpointMs(const Signal& signal, double peak) {
  const auto isLoud = [=](float sample) { return std::abs(sample) > peak / 2; };
  const auto first = std::find_if(signal.begin(), signal.end(), isLoud) - signal.begin();
  const auto last = signal.rend() - std::find_if(signal.rbegin(), signal.rend(), isLoud);
  return 1000.0 * (first + last) / 2 / kRate;
}

}  // namespace

TEST("a shifted hum is within 3 cents of its target, from 44.1 to 96 kHz and at any buffer") {
  const struct {
    int rate;
    double bufferMs;
    double pitch;
  } cases[] = {{48000, 55, 120}, {48000, 10, 85}, {44100, 300, 190}, {96000, 10, 260}};
  for (const auto& [rate, bufferMs, pitch] : cases) {
    for (double semitones : kShiftsSemitones) {
      const Signal output =
          renderShifted(createHum(pitch, 0.3, 1, rate), semitones, bufferMs, rate);
      const double hertz = measureFrequency(slice(output, rate * 0.4, rate), rate);
      const double errorCents = 1200 * std::log2(hertz / pitch) - 100 * semitones;
      CHECK(std::abs(errorCents) < 3, rate, bufferMs, semitones, errorCents);
    }
  }
}

TEST("pitch shift keeps the level of speech within 0.5 dB") {
  Signal input = speech(0.3, 2, kRate, 1);
  append(input, steady(0, 0.1));
  for (double semitones : kShiftsSemitones) {
    const Signal output = renderShifted(input, semitones, 55);
    const double levelDb = 10 * std::log10(measureEnergy(output) / measureEnergy(input));
    CHECK(std::abs(levelDb) < 0.5, semitones, levelDb);
  }
}

TEST("pitch shift keeps the mean delay of syllables within 1 ms of the buffer") {
  constexpr int kSyllableCount = 24;
  for (double bufferMs : {10, 55}) {
    for (double semitones : kShiftsSemitones) {
      RunningCore core({bufferMs, 0, semitones}, kRate);
      Random random(1);
      double meanDelayMs = 0;
      for (int count = 0; count < kSyllableCount; ++count) {
        Signal input = createHum(random.between(90, 240), 0.3, random.between(0.08, 0.16), kRate);
        append(input, steady(0, 0.08));
        const Signal output = render(core, input);
        const double delayMs = measureMidpointMs(output, 0.1) - measureMidpointMs(input, 0.1);
        meanDelayMs += delayMs / kSyllableCount;
      }
      CHECK(std::abs(meanDelayMs - bufferMs) < 1, bufferMs, semitones, meanDelayMs);
    }
  }
}

TEST("changing the pitch and delay under a steady tone makes no click") {
  const Signal input = tone(110, 0.4, 3);
  const float maxStep = 1.2 * std::exp2(6.0 / 12) * largestStep(input);
  for (int framesPerChange : {480, 4800}) {
    EngineCore core(kRate);
    core.unmute();
    Random random(framesPerChange);
    Signal output;
    for (size_t first = 0; first < input.size(); first += framesPerChange) {
      const double semitones = 3 * std::floor(random.between(-2, 3));
      sendConfig(core, {random.between(10, 40), 0, semitones});
      append(output, render(core, slice(input, first, framesPerChange)));
    }
    CHECK(largestStep(output) < maxStep, framesPerChange, largestStep(output), maxStep);
    CHECK(peakOf(output) > 0.35, peakOf(output));
  }
}

TEST("a low voice makes no click when it is shifted with too short a buffer") {
  const Signal input = tone(68, 0.4, 1);
  for (double semitones : kShiftsSemitones) {
    const Signal output = slice(renderShifted(input, semitones, 0), kRate / 10, kRate);
    const float maxStep = 1.05 * std::exp2(semitones / 12) * largestStep(input);
    CHECK(largestStep(output) < maxStep && peakOf(output) > 0.39, semitones, largestStep(output));
  }
}

TEST("a voice whose pitch jumps makes no click when it is shifted in a 10 ms buffer") {
  double phase = 0;
  const Signal input = sampled(4, kRate, [&](double t) {
    phase += 2 * kPi * (std::fmod(t, 0.2) < 0.1 ? 68 : 105) / kRate;
    return 0.4 * std::sin(phase);
  });
  for (double semitones : kShiftsSemitones) {
    const float step = largestStep(renderShifted(input, semitones, 10));
    CHECK(step < 2 * largestStep(input), semitones, step, largestStep(input));
  }
}

TEST("turning the pitch shift off restores the exact delay") {
  RunningCore core({55, 0, 6}, kRate);
  render(core, createHum(120, 0.3, 0.2, kRate));
  sendConfig(core, {55});
  render(core, steady(0, 0.1));
  const Signal input = noise(0.4, 0.2);
  CHECK(render(core, input) == delayBy(input, framesIn(55, kRate)));
}
