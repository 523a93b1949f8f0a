#include <cstdio>

#include "support/Check.h"
#include "support/DriftingPhone.h"
#include "support/FeedbackTrials.h"

namespace {

/** Any round trip, with a delay and level that the app offers and the limiter can be reached at. */
Loop randomLoop(Random& random, double loopGain) {
  const double latencyMs = random.between(5, 200);
  return {kLowRate,
          latencyMs,
          std::max(0.0, random.between(25, 250) - latencyMs),
          random.between(0, 24),
          random.between(0, 1) < 0.5 ? loopGain : -loopGain,
          random.between(0, 1) < 0.6,
          random.between(0, 1) < 0.3 ? 0.3 : 0};
}

}  // namespace

TEST("after 30 minutes of stalls and clocks 100 ppm apart, the delay is within one block") {
  for (const Clocks& clocks : {Clocks{100, 192, 192, 1000, 40}, Clocks{-100, 192, 192, 1000, 40},
                               Clocks{100, 240, 96, 333, 40}, Clocks{-100, 240, 96, 333, 40}}) {
    DriftingPhone phone(clocks);
    Random random(clocks.block);
    double worst = 0;
    for (int minute = 1; minute <= 30; ++minute) {
      phone.run(20);
      phone.missCallbacks(random.between(1, 60));
      phone.run(20);
      phone.holdUpInput(random.between(0.005, 0.25));
      phone.run(20);
      worst = std::max(worst, std::abs(phone.delayChange()));
    }
    std::printf("  %+.0f ppm, blocks of %d: at most %.0f frames off at any minute's end\n",
                clocks.inputPpm, clocks.block, worst);
    CHECK(worst <= clocks.block);
    CHECK(phone.delays().size() > 3500, phone.delays().size());
  }
}

TEST("of 400 random loops with a gain of 1.5, all are muted, and 97% within 1.5 s") {
  Random random(1);
  std::vector<double> seconds;
  for (int turn = 0; turn < 100; ++turn) {
    const Loop loop = randomLoop(random, 1.5);
    const Signal talk = speech(0.2 / andante::gainOf(loop.gainDb), 8, kLowRate, turn);
    for (const Signal& voice : {Signal(), oneSyllable(loop), oneKnock(loop), talk}) {
      seconds.push_back(secondsToCutOff(loop, voice));
    }
  }
  std::sort(seconds.begin(), seconds.end());
  const int prompt = std::upper_bound(seconds.begin(), seconds.end(), 1.5) - seconds.begin();
  std::printf("  %d within 1.5 s, median %.2f s, longest %.2f s\n", prompt, seconds[200],
              seconds.back());
  CHECK(prompt >= 388 && seconds.back() < 5);
}

TEST("none of 300 random loud voices is muted") {
  Random random(2);
  for (int turn = 0; turn < 100; ++turn) {
    const Loop loop = randomLoop(random, 0.1);
    const double pitch = random.between(80, 260), period = random.between(0.08, 0.5);
    const double depth = random.between(0.1, 0.4), share = random.between(0.4, 0.95);
    const Signal wobbling = vowel(pitch, 10, kLowRate, [=](double t) {
      return 0.5 + depth * std::sin(2 * kPi * t / period);
    });
    const Signal repeated = vowel(pitch, 10, kLowRate, [=](double t) {
      return 0.8 * syllableShape(std::fmod(t, period), share * period);
    });
    CHECK(!isCutOff(loop, wobbling), turn, period);
    CHECK(!isCutOff(loop, repeated), turn, period);
    CHECK(!isCutOff(loop, speech(random.between(0.6, 3), 20, kLowRate, turn)), turn);
  }
}
