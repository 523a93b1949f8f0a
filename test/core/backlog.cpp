#include "support/Check.h"
#include "support/DriftingPhone.h"

namespace {

/** Every two seconds, one input burst arrives 8 ms late. */
void runWithLateBursts(DriftingPhone& phone, int seconds) {
  for (int elapsed = 0; elapsed < seconds; elapsed += 2) {
    phone.run(1.2);
    phone.holdUpInput(0.008);
    phone.run(0.8);
  }
}

}  // namespace

TEST("each stream settles on the same delay, whenever its input starts") {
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

TEST("a burst that is 8 ms late every 2 s causes at most 3 glitches a minute") {
  for (int burst : {96, 192}) {
    DriftingPhone phone({0, burst, burst, 1000, 40});
    runWithLateBursts(phone, 64);
    CHECK(phone.core.glitches() >= 1 && phone.core.glitches() <= 3, burst, phone.core.glitches());
  }
}

TEST("a backlog that has grown for late bursts leaves the heard delay unchanged") {
  for (int burst : {96, 192}) {
    DriftingPhone phone({0, burst, burst});
    runWithLateBursts(phone, 6);
    CHECK(phone.delays().size() >= 10, burst, phone.delays().size());
    for (double delay : phone.delays()) CHECK(delay == phone.delays().front(), burst, delay);
  }
}

TEST("a backlog that has grown for late bursts leaves a calibration reading unchanged") {
  for (int burst : {96, 192}) {
    DriftingPhone phone({0, burst, burst});
    const double expected = phone.measureTapLatency();
    runWithLateBursts(phone, 4);
    CHECK(phone.measureTapLatency() == expected, burst, expected);
  }
}

TEST("a late burst while the stream settles leaves a calibration reading unchanged") {
  const double expected = DriftingPhone({}).measureTapLatency();
  for (double lateSeconds : {0.05, 0.15, 0.196, 0.25}) {
    DriftingPhone phone({});
    phone.run(lateSeconds);
    phone.holdUpInput(0.008);
    const double latency = phone.measureTapLatency();
    CHECK(latency == expected, lateSeconds, latency, expected);
  }
}

TEST("with no buffer to absorb it, a grown backlog is released after a minute of timely input") {
  DriftingPhone phone({});
  sendConfig(phone.core, {0});
  const double expectedLatency = phone.measureTapLatency();
  runWithLateBursts(phone, 2);
  CHECK(phone.delayChange() == 192, phone.delayChange());
  phone.run(61);
  CHECK(phone.delayChange() == 0, phone.delayChange());
  CHECK(phone.measureTapLatency() == expectedLatency);
}
