#include <cstdio>

#include "support/Check.h"
#include "support/DriftingPhone.h"
#include "support/RandomScenarios.h"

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

TEST("random loops of every kind are all muted within 3.5 s, and 95% within 1.5 s") {
  int loopCount = 0, promptCount = 0;
  for (const LoopKind& kind : kLoopKinds) {
    for (int index = 0; index < 30; ++index) {
      const int seed = ++loopCount;
      const double seconds = runRandomLoop(kind, seed, kRate);
      CHECK(seconds <= 3.5, seed, seconds);
      promptCount += seconds <= 1.5;
    }
  }
  CHECK(promptCount >= 0.95 * loopCount, promptCount, loopCount);
}

TEST("none of 200 random loud voices is muted") {
  Random random(1);
  for (int seed = 1; seed <= 200; ++seed) {
    const Signal voice = createRandomVoice(seed, 10, kLowRate);
    CHECK(!isMutedBy(createRandomSession(random, kLowRate), voice), seed);
  }
}
