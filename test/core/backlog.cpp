#include "support/Check.h"
#include "support/DriftingPhone.h"

TEST("each opening settles on the same delay, whenever its input starts") {
  std::vector<double> delays;
  for (int blocksAhead : {-100, 0, 3, 40, 200}) {
    DriftingPhone phone({0, 192, 192, 50 + blocksAhead * 192});
    phone.run(3);
    delays.push_back(phone.delays().at(0));
    CHECK(delays.back() == delays.front(), blocksAhead, delays.back(), delays.front());
    CHECK(phone.core.glitches() == 0, blocksAhead, phone.core.glitches());
  }
}

TEST("nothing reaches the core until the input starts") {
  DriftingPhone phone({0, 192, 192, -2 * kRate});
  phone.run(2);
  CHECK(phone.core.takeInput().samples.empty());
  phone.run(0.3);
  CHECK(!phone.core.takeInput().samples.empty());
}

TEST("jitter and unequal bursts alone cause no correction") {
  for (int inputBurst : {48, 192, 240, 960}) {
    DriftingPhone phone({0, 192, inputBurst, 1100, 90});
    phone.run(10);
    CHECK(phone.core.glitches() == 0, inputBurst, phone.core.glitches());
    CHECK(phone.delayChange() == 0, inputBurst, phone.delayChange());
  }
}

TEST("the delay that a stall adds is gone two seconds later") {
  for (bool outputStalls : {true, false}) {
    DriftingPhone phone({});
    phone.run(2.2);
    outputStalls ? phone.missCallbacks(20) : phone.holdUpInput(0.08);
    phone.run(0.6);
    CHECK(phone.delayChange() > 3000, outputStalls, phone.delayChange());
    phone.run(1.4);
    CHECK(phone.delayChange() == 0, outputStalls, phone.delayChange());
    CHECK(phone.core.glitches() > 0, outputStalls);
  }
}

TEST("with clocks 1,000 ppm apart the delay ends within a block of where it began") {
  for (double ppm : {1000, -1000}) {
    DriftingPhone phone({ppm, 192, 48});
    phone.run(30);
    CHECK(std::abs(phone.delayChange()) <= 192, ppm, phone.delayChange());
    CHECK(phone.delays().size() > 55, ppm, phone.delays().size());
  }
}
