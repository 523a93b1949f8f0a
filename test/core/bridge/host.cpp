// One opening of the core on a simulated phone. Each line of input gets one line of JSON.

#include <iostream>
#include <string>

#include "support/SimulatedPhone.h"

namespace {

void run(SimulatedPhone& phone) {
  size_t frames = 0;
  std::cin >> frames;
  phone.hear(Signal(frames));
  const andante::InputBatch batch = phone.core.takeInput();

  std::string hex;
  const auto* bytes = reinterpret_cast<const unsigned char*>(batch.samples.data());
  for (size_t i = 0; i < batch.samples.size() * sizeof(float); ++i) {
    for (int digit : {bytes[i] / 16, bytes[i] % 16}) hex += "0123456789abcdef"[digit];
  }
  std::cout << R"({"hex":")" << hex << R"(","firstFrame":)" << batch.firstFrame << R"(,"glitches":)"
            << phone.core.glitches() << "}";
}

void play(SimulatedPhone& phone) {
  size_t count = 0;
  std::cin >> count;
  Signal sound(count);
  for (float& sample : sound) std::cin >> sample;
  phone.core.play(sound.data(), count);
  while (!phone.core.soundStartFrame()) phone.step(0);
  std::cout << *phone.core.soundStartFrame();
}

void setEcho(SimulatedPhone& phone) {
  float bufferMs = 0, gainDb = 0;
  std::cin >> bufferMs >> gainDb;
  phone.core.setEcho(bufferMs, gainDb);
  std::cout << "null";
}

/** The milliseconds from a tick at the microphone to its peak at the ear. */
void timeEcho(SimulatedPhone& phone, int rate) {
  Signal voice = steady(0, 0.6, rate);
  phone.hear(voice);
  voice[0] = 0.25;
  std::cout << 1000.0 * peakIndex(phone.hear(voice)) / rate;
}

}  // namespace

int main() {
  int rate = 0, seed = 0;
  double latencyMs = 0;
  Air air;
  std::cin >> rate >> latencyMs >> air.gain >> air.bandLimited >> air.roomEcho >> air.noiseRms >>
      seed;
  SimulatedPhone phone(rate, latencyMs, air, seed);
  phone.core.unmute();
  std::cout << "null" << std::endl;

  for (std::string command; std::cin >> command; std::cout << std::endl) {
    if (command == "run") run(phone);
    if (command == "play") play(phone);
    if (command == "setEcho") setEcho(phone);
    if (command == "timeEcho") timeEcho(phone, rate);
  }
}
