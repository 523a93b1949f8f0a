#pragma once

#include <algorithm>

#include "FeedbackScenario.h"

/** Any round trip and polarity, with a delay and gain that the app offers. */
inline Scenario createRandomScenario(Random& random, double loopGain, int rate) {
  const double latencyMs = random.between(5, 200);
  const double bufferMs = std::max(0.0, random.between(25, 250) - latencyMs);
  const double gainDb = random.between(0, 24);
  Scenario scenario(latencyMs, bufferMs, gainDb, random.between(0, 1) < 0.5 ? loopGain : -loopGain);
  scenario.rate = rate;
  scenario.air.centreHz = random.between(700, 3000);
  return scenario;
}

inline void addPitchShift(Scenario& scenario, Random& random) {
  constexpr double kShiftsSemitones[] = {-6, -3, 3, 6};
  scenario.config.pitchSemitones = kShiftsSemitones[static_cast<int>(random.between(0, 4))];
}

inline void addTick(Scenario& scenario, Random& random) {
  scenario.ticksPerMinute = random.between(40, 240);
}

struct LoopKind {
  const char* name;
  double minLoopGain;
  double maxLoopGain;
  void (*configure)(Scenario&, Random&) = [](Scenario&, Random&) {};
};

inline const LoopKind kLoopKinds[] = {
    {"a gain of 1.2 to 2", 1.2, 2},
    {"a gain of 2 to 10", 2, 10},
    {"an earbud on the microphone", 30, 300},
    {"early clipping", 1.5, 10,
     [](Scenario& loop, Random& random) { loop.microphone.clipLevel = random.between(0.45, 0.9); }},
    {"automatic gain control", 1.5, 10,
     [](Scenario& loop, Random& random) { loop.microphone.agcLevel = random.between(0.25, 0.7); }},
    {"a distorting earbud", 3, 10,
     [](Scenario& loop, Random&) { loop.air.saturationLevel = 0.15; }},
    {"a high resonance", 1.5, 10,
     [](Scenario& loop, Random& random) {
       loop.air.centreHz = random.between(2000, 6000);
       loop.air.resonanceQ = random.between(1, 10);
     }},
    {"a low resonance", 1.5, 10,
     [](Scenario& loop, Random& random) {
       loop.air.centreHz = random.between(200, 600);
       loop.air.resonanceQ = random.between(1, 3);
     }},
    {"a swinging earbud", 2, 4,
     [](Scenario& loop, Random& random) { loop.air.swingHz = random.between(0.5, 1.5); }},
    {"strong reflections", 1.2, 3,
     [](Scenario& loop, Random& random) { loop.air.roomEcho = random.between(0.4, 0.8); }},
    // A shifted loop moves out of the earbud's band, so it needs more gain to last.
    {"pitch shift", 4, 30, addPitchShift},
    {"the tick", 1.2, 10, addTick},
    {"the tick and pitch shift", 4, 30,
     [](Scenario& loop, Random& random) {
       addPitchShift(loop, random);
       addTick(loop, random);
     }},
};

/** The seconds to the mute of a random loop that a syllable, a knock or speech excites. */
inline double runRandomLoop(const LoopKind& kind, int seed, int rate) {
  Random random(seed);
  const double loopGain = random.between(kind.minLoopGain, kind.maxLoopGain);
  Scenario loop = createRandomScenario(random, loopGain, rate);
  kind.configure(loop, random);
  if (seed % 3 == 0) return measureSecondsToMute(loop, createSyllable(loop));
  if (seed % 3 == 1) return measureSecondsToMute(loop, createKnock(loop));
  return measureSecondsToMute(loop, speech(getQuietPeak(loop), 6, rate, seed));
}

/** Headphones that leak a little. The tick and pitch shift are each on in a quarter of sessions. */
inline Scenario createRandomSession(Random& random, int rate) {
  const double leakGain = random.between(0, 0.3);
  Scenario session = createRandomScenario(random, leakGain, rate);
  if (random.between(0, 1) < 0.25) addPitchShift(session, random);
  if (random.between(0, 1) < 0.25) addTick(session, random);
  return session;
}

/** A loud prolongation, repetition, tremor, hum or passage of speech. */
inline Signal createRandomVoice(int seed, double seconds, int rate) {
  Random random(seed);
  const double pitch = random.between(80, 260), period = random.between(0.08, 0.5);
  switch (seed % 5) {
    case 0:
      return createProlongation(pitch, 0.8, seconds, rate);
    case 1:
      return createRepetition(pitch, period, seconds, rate);
    case 2:
      return createTremor(pitch, period, seconds, rate);
    case 3:
      return createHum(pitch, 0.5, seconds, rate);
    default:
      return speech(random.between(0.6, 3), seconds, rate, seed);
  }
}
