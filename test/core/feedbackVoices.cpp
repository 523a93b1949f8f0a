#include "support/Check.h"
#include "support/FeedbackScenario.h"

namespace {

constexpr double kLatencyMs = 20;
constexpr double kBuffersMs[] = {0, 55, 230};

/** Headphones worn normally, at a gain that drives a loud voice into the limiter. */
Scenario createSession(double bufferMs, double leakGain = 0) {
  return {kLatencyMs, bufferMs, 12, leakGain};
}

}  // namespace

TEST("a loud prolongation is not muted") {
  for (double pitch : {85, 220}) {
    const Signal voice = createProlongation(pitch, 0.8, 8, kLowRate);
    for (double bufferMs : kBuffersMs) {
      CHECK(!isMutedBy(createSession(bufferMs), voice), pitch, bufferMs);
    }
  }
}

TEST("the echo of a prolongation or a hum at the limiter never dips") {
  const size_t windowFrames = kLowRate / 50;
  for (const Signal& voice :
       {createProlongation(120, 0.8, 5, kLowRate), createHum(120, 0.8, 5, kLowRate)}) {
    const Signal output = ScenarioPhone(createSession(55)).hear(voice);
    for (size_t first = kLowRate; first < output.size(); first += windowFrames) {
      const float peak = peakOf(slice(output, first, windowFrames));
      CHECK(peak > 0.45, first, peak);
    }
  }
}

TEST("a prolongation that clips the microphone is not muted") {
  CHECK(!isMutedBy(createSession(55), createProlongation(180, 20, 8, kLowRate)));
}

TEST("a prolongation with leaking headphones is not muted") {
  CHECK(!isMutedBy(createSession(55, 0.4), createProlongation(120, 0.8, 8, kLowRate)));
}

TEST("an exactly periodic hum is not muted") {
  for (double pitch : {100, 237}) {
    const Signal voice = createHum(pitch, 0.3, 6, kLowRate);
    for (double bufferMs : kBuffersMs) {
      CHECK(!isMutedBy(createSession(bufferMs), voice), pitch, bufferMs);
    }
  }
}

TEST("a pure tone is not muted") {
  for (double hertz : {130, 440, 2900}) {
    const Signal sound = tone(hertz, 0.3, 5, kLowRate);
    for (double bufferMs : kBuffersMs) {
      CHECK(!isMutedBy(createSession(bufferMs), sound), hertz, bufferMs);
    }
  }
}

TEST("a repetition in time with its echo is not muted") {
  for (double period : {0.075, 0.1, 0.15, 0.2, 0.25}) {
    const Scenario session = createSession(period * 1000 - kLatencyMs);
    CHECK(!isMutedBy(session, createRepetition(140, period, 5, kLowRate)), period);
  }
}

TEST("a repetition with digital silence between its syllables is not muted") {
  for (double period : {0.1, 0.15, 0.25}) {
    Scenario session = createSession(period * 1000 - kLatencyMs);
    session.air.noiseRms = 0;
    CHECK(!isMutedBy(session, createRepetition(140, period, 8, kLowRate)), period);
  }
}

TEST("speech with leaking headphones is not muted") {
  CHECK(!isMutedBy(createSession(55, 0.45), speech(0.1, 15, kLowRate, 1)));
}

TEST("a tremor in time with its echo is not muted") {
  for (double period : {0.075, 0.15, 0.25}) {
    const Scenario session = createSession(period * 1000 - kLatencyMs);
    CHECK(!isMutedBy(session, createTremor(140, period, 5, kLowRate)), period);
  }
}

TEST("loud speech is not muted") {
  for (double bufferMs : kBuffersMs) {
    CHECK(!isMutedBy(createSession(bufferMs), speech(0.9, 10, kLowRate, bufferMs)), bufferMs);
  }
}

TEST("a prolongation with pitch shift and the tick on is not muted") {
  for (double semitones : {-6, -3, 3, 6}) {
    Scenario session = createSession(55, 0.3);
    session.config.pitchSemitones = semitones;
    session.ticksPerMinute = 180;
    CHECK(!isMutedBy(session, createProlongation(120, 0.8, 4, kLowRate)), semitones);
  }
}

TEST("a tick that reaches the microphone while the echo is muted is not feedback") {
  Scenario session = createSession(55, 10);
  session.config.isEchoMuted = true;
  session.ticksPerMinute = 240;
  CHECK(!isMutedBy(session, steady(0, 4, kLowRate)));
}
