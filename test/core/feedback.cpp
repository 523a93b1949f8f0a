#include <string_view>

#include "Supervisor.h"
#include "support/Check.h"
#include "support/FeedbackTrials.h"

namespace {

constexpr double kLatenciesAndBuffers[][2] = {{5, 20},   {18, 57}, {40, 0},
                                              {40, 210}, {90, 60}, {200, 50}};

Loop noLoop(float bufferMs, int rate = kLowRate) { return {rate, 20, bufferMs, 12, 0}; }

double firstDipSeconds(float bufferMs, const Signal& voice) {
  EchoingPhone phone(noLoop(bufferMs));
  const Signal heard = phone.hear(voice);
  const int window = kLowRate / 100;
  bool reachedLimiter = false;
  for (size_t first = 0; first < heard.size(); first += window) {
    const float peak = peakOf(slice(heard, first, window));
    if (reachedLimiter && peak < 0.2) return static_cast<double>(first) / kLowRate;
    reachedLimiter |= peak > 0.45;
  }
  return INFINITY;
}

}  // namespace

TEST("a loop gain of 1.5 is muted within 1.5 s of reaching the limiter") {
  for (const auto& [latencyMs, bufferMs] : kLatenciesAndBuffers) {
    for (int rate : {44100, 48000}) {
      const double seconds = secondsToCutOff({rate, latencyMs, bufferMs, 0, 1.5});
      CHECK(seconds <= 1.5, rate, latencyMs, bufferMs, seconds);
    }
  }
  CHECK(secondsToCutOff({kLowRate, 200, 300, 0, 1.5}) <= 1.5);
}

TEST("so is a loop that is band-limited, inverted or in a room") {
  for (const auto& [latencyMs, bufferMs] : kLatenciesAndBuffers) {
    for (const Loop& loop : {Loop{kLowRate, latencyMs, bufferMs, 24, 1.5, true},
                             Loop{kLowRate, latencyMs, bufferMs, 6, -1.5, true, 0.3}}) {
      const double seconds = secondsToCutOff(loop);
      CHECK(seconds <= 1.5, latencyMs, bufferMs, loop.roomEcho, seconds);
    }
  }
}

TEST("so is a syllable or a knock that circles the loop as a burst") {
  for (const auto& [latencyMs, bufferMs] : kLatenciesAndBuffers) {
    const Loop loop{kLowRate, latencyMs, bufferMs, 12, 1.5, true};
    const double afterSyllable = secondsToCutOff(loop, oneSyllable(loop));
    const double afterKnock = secondsToCutOff(loop, oneKnock(loop));
    CHECK(afterSyllable <= 1.5, latencyMs, bufferMs, afterSyllable);
    CHECK(afterKnock <= 1.5, latencyMs, bufferMs, afterKnock);
  }
}

TEST("so is a loop that someone talks over") {
  for (const auto& [latencyMs, bufferMs] : kLatenciesAndBuffers) {
    const Loop loop{kLowRate, latencyMs, bufferMs, 12, 1.5, true};
    const double seconds = secondsToCutOff(loop, speech(0.05, 6, kLowRate, latencyMs));
    CHECK(seconds <= 1.5, latencyMs, bufferMs, seconds);
  }
}

TEST("a loop that saturates the microphone is muted within 2.5 s, even below the limiter") {
  for (const auto& [latencyMs, bufferMs] : kLatenciesAndBuffers) {
    for (const Loop& loop : {Loop{kLowRate, latencyMs, bufferMs, 0, 10, true},
                             Loop{kLowRate, latencyMs, bufferMs, -12, 3, true}}) {
      const double seconds = secondsToCutOff(loop);
      CHECK(seconds <= 2.5, latencyMs, bufferMs, loop.loopGain, seconds);
    }
  }
}

TEST("after a cut-off the core stays silent and names the fault") {
  EchoingPhone phone({kLowRate, 20, 30, 0, 1.5});
  phone.hear(steady(0, 4, kLowRate));
  phone.core.unmute();
  sendConfig(phone.core, {50, 0});
  CHECK(peakOf(phone.hear(noise(0.3, 1, kLowRate))) == 0);
  const char* fault = andante::Supervisor(phone.core).fault();
  CHECK(fault && std::string_view(fault) == "feedback");
}

TEST("a loud 10 s vowel is not muted") {
  for (double pitch : {85, 220}) {
    const Signal voice = vowel(pitch, 10, kRate, [](double) { return 0.8; });
    for (float bufferMs : {0, 55, 230}) {
      CHECK(!isCutOff(noLoop(bufferMs, kRate), voice), pitch, bufferMs);
    }
  }
}

TEST("nor is one that saturates the microphone, or leaks back from the headphones") {
  CHECK(!isCutOff(noLoop(55), vowel(180, 10, kLowRate, [](double) { return 20; })));
  const Signal voice = vowel(120, 10, kLowRate, [](double) { return 0.8; });
  CHECK(!isCutOff({kLowRate, 20, 55, 12, 0.5, true}, voice));
}

TEST("nor is one that stops, drops or catches its breath just as the output dips") {
  const struct {
    double level;
    double seconds;
  } falls[] = {{0, 9}, {0.25, 9}, {0.25, 0.035}, {0, 0.1}};
  for (float bufferMs : {0, 55, 230}) {
    const double dip =
        firstDipSeconds(bufferMs, vowel(120, 2, kLowRate, [](double) { return 0.8; }));
    CHECK(dip < 2, bufferMs);
    for (double lateness : {-0.02, 0.0, 0.03, 0.1, 0.2}) {
      for (const auto& fall : falls) {
        const Signal voice = vowel(120, 2, kLowRate, [&](double t) {
          const double sinceFall = t - dip - lateness;
          return sinceFall >= 0 && sinceFall < fall.seconds ? 0.8 * fall.level : 0.8;
        });
        CHECK(!isCutOff(noLoop(bufferMs), voice), bufferMs, lateness, fall.level, fall.seconds);
      }
    }
  }
}

TEST("nor is one that wobbles, or a syllable repeated in time with the echo") {
  for (double period : {0.075, 0.1, 0.15, 0.2, 0.25}) {
    const Signal wobbling = vowel(
        140, 5, kLowRate, [=](double t) { return 0.5 + 0.3 * std::sin(2 * kPi * t / period); });
    const Signal repeated = vowel(140, 5, kLowRate, [=](double t) {
      return 0.8 * syllableShape(std::fmod(t, period), 0.7 * period);
    });
    const Loop inTime = noLoop(period * 1000 - 20);
    CHECK(!isCutOff(inTime, wobbling), period);
    CHECK(!isCutOff(inTime, repeated), period);
  }
}

TEST("nor is loud speech") {
  for (float bufferMs : {0, 30, 55, 130, 230}) {
    CHECK(!isCutOff(noLoop(bufferMs), speech(0.9, 15, kLowRate, bufferMs)), bufferMs);
  }
}
