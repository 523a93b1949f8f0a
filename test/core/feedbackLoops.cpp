#include <string_view>
#include <vector>

#include "Supervisor.h"
#include "support/Check.h"
#include "support/FeedbackScenario.h"

namespace {

/** Short and long round trips, with short and long buffers. */
std::vector<Scenario> createLoops(double gainDb, double loopGain) {
  return {{5, 20, gainDb, loopGain},
          {18, 57, gainDb, loopGain},
          {40, 0, gainDb, loopGain},
          {40, 210, gainDb, loopGain},
          {200, 50, gainDb, loopGain}};
}

void checkMutedWithin(double maxSeconds, const Scenario& loop, const Signal& voice = {}) {
  const double seconds = measureSecondsToMute(loop, voice);
  CHECK(seconds <= maxSeconds, loop.latencyMs, loop.config.bufferMs, loop.config.pitchSemitones,
        seconds);
}

}  // namespace

TEST("a loop gain of 1.5 is muted within 1.5 s of overload, at 44.1 and 48 kHz") {
  for (Scenario loop : createLoops(0, 1.5)) {
    for (int rate : {44100, 48000}) {
      loop.rate = rate;
      checkMutedWithin(1.5, loop);
    }
  }
}

TEST("a loop with inverted polarity is muted") {
  for (const Scenario& loop : createLoops(24, -1.5)) checkMutedWithin(1.5, loop);
}

TEST("a loop through an earbud held on the microphone is muted") {
  for (const Scenario& loop : createLoops(12, 200)) checkMutedWithin(1.5, loop);
}

TEST("a loop with strong reflections is muted") {
  for (Scenario loop : createLoops(6, 1.5)) {
    loop.air.roomEcho = 0.7;
    checkMutedWithin(1.5, loop);
  }
}

TEST("a loop that clips the microphone before it reaches the limiter is muted") {
  for (Scenario loop : createLoops(-6, 5)) {
    loop.microphone.clipLevel = 0.49;
    checkMutedWithin(1.5, loop);
  }
}

TEST("a loop through a microphone with automatic gain control is muted") {
  for (Scenario loop : createLoops(0, 5)) {
    loop.microphone.agcLevel = 0.3;
    checkMutedWithin(1.5, loop);
  }
}

TEST("a loop through a distorting earbud is muted") {
  for (Scenario loop : createLoops(12, 6)) {
    loop.air.saturationLevel = 0.15;
    checkMutedWithin(1.5, loop);
  }
}

TEST("a loop through an earbud that resonates at 5 kHz is muted") {
  for (Scenario loop : createLoops(12, 3)) {
    loop.rate = kRate;
    loop.air.centreHz = 5000;
    loop.air.resonanceQ = 8;
    checkMutedWithin(1.5, loop);
  }
}

TEST("a loop through a headphone that resonates at 300 Hz is muted") {
  for (Scenario loop : createLoops(12, 3)) {
    loop.air.centreHz = 300;
    loop.air.resonanceQ = 2;
    checkMutedWithin(1.5, loop);
  }
}

TEST("a loop through a swinging earbud is muted") {
  for (Scenario loop : createLoops(12, 3)) {
    loop.air.swingHz = 1.2;
    checkMutedWithin(1.5, loop);
  }
}

TEST("a loop that begins after three seconds of speech is muted") {
  for (Scenario loop : createLoops(12, 3)) {
    loop.air.startSeconds = 3;
    checkMutedWithin(1.5, loop, speech(getQuietPeak(loop), 3, loop.rate, 1));
  }
}

TEST("a syllable or a knock that recirculates as a burst is muted") {
  for (const Scenario& loop : createLoops(12, 1.5)) {
    checkMutedWithin(1.5, loop, createSyllable(loop));
    checkMutedWithin(1.5, loop, createKnock(loop));
  }
}

TEST("a 10 ms burst that recirculates through digital silence is muted") {
  for (Scenario loop : createLoops(0, 2)) {
    loop.air.bandLimited = false;
    loop.air.noiseRms = 0;
    Signal burst = steady(0, 0.6, loop.rate);
    append(burst, noise(0.2, 0.01, loop.rate));
    checkMutedWithin(3, loop, burst);
  }
}

TEST("a loop is muted within 5 s while speech drives the limiter by 16 dB") {
  for (const Scenario& loop : createLoops(24, 1.5)) {
    checkMutedWithin(5, loop, speech(0.2, 10, loop.rate, loop.latencyMs));
  }
}

TEST("a loop is muted while someone talks over it") {
  for (const Scenario& loop : createLoops(12, 1.5)) {
    checkMutedWithin(1.5, loop, speech(getQuietPeak(loop), 6, loop.rate, loop.latencyMs));
  }
}

TEST("a loop masked by a loud two-second vowel is muted within 1.5 s of the vowel's end") {
  for (const Scenario& loop : createLoops(18, 2)) {
    checkMutedWithin(2 + 1.5, loop, createProlongation(120, 0.8, 2, loop.rate));
  }
}

TEST("a loop with pitch shift is muted") {
  for (Scenario loop : createLoops(12, 10)) {
    for (double semitones : {-6, -3, 3, 6}) {
      loop.config.pitchSemitones = semitones;
      checkMutedWithin(1.5, loop, createSyllable(loop));
    }
  }
}

TEST("a loop with the tick on is muted") {
  for (Scenario loop : createLoops(12, 1.5)) {
    for (double ticksPerMinute : {60, 240}) {
      loop.ticksPerMinute = ticksPerMinute;
      checkMutedWithin(1.5, loop);
    }
  }
}

TEST("a loop with the tick and pitch shift on is muted") {
  for (Scenario loop : createLoops(12, 10)) {
    loop.ticksPerMinute = 180;
    for (double semitones : {-6, -3, 3, 6}) {
      loop.config.pitchSemitones = semitones;
      checkMutedWithin(3, loop);
    }
  }
}

TEST("a 25 ms loop with the tick on, shifted down by 6 semitones, is muted") {
  for (double loopGain : {4, 10, 30}) {
    for (double ticksPerMinute : {60, 120, 240}) {
      Scenario loop(15, 10, 12, loopGain);
      loop.rate = kRate;
      loop.config.pitchSemitones = -6;
      loop.ticksPerMinute = ticksPerMinute;
      checkMutedWithin(3, loop);
    }
  }
}

TEST("a loop on a calibrated round trip of 450 ms is muted") {
  Scenario loop(450, 0, 12, 3);
  loop.config.roundTripMs = 450;
  checkMutedWithin(1.5, loop);
}

TEST("no config or unmute restores the output after feedback") {
  ScenarioPhone phone({20, 30, 0, 1.5});
  phone.hear(steady(0, 4, kLowRate));
  phone.core.unmute();
  sendConfig(phone.core, {50, 0});
  CHECK(peakOf(phone.hear(noise(0.3, 1, kLowRate))) == 0);
}

TEST("the supervisor reports a muted loop as the fault 'feedback'") {
  ScenarioPhone phone({20, 30, 0, 1.5});
  phone.hear(steady(0, 4, kLowRate));
  const char* fault = andante::Supervisor(phone.core).fault();
  CHECK(fault && std::string_view(fault) == "feedback");
}
