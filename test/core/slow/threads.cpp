#include <array>
#include <atomic>
#include <thread>

#include "Supervisor.h"
#include "support/Check.h"
#include "support/Render.h"

namespace {

/** Lets a reader tell from any sample which frame it was. */
float sampleAt(int64_t frame) { return static_cast<float>(frame % 1009) / 4096; }

/** Calls the core as fast as it can, until destroyed. */
class AudioThread {
 public:
  explicit AudioThread(EngineCore& core) : thread_([this, &core] { run(core); }) {}

  ~AudioThread() {
    running_ = false;
    thread_.join();
  }

 private:
  void run(EngineCore& core) {
    Signal input(kBlock), output(kBlock * 2);
    for (int64_t frame = 0; running_;) {
      for (float& sample : input) sample = sampleAt(frame++);
      core.process({input.data(), kBlock}, output.data(), kBlock);
    }
  }

  std::atomic<bool> running_{true};
  std::thread thread_;
};

}  // namespace

TEST("tapped samples keep their frame numbers while the audio thread races ahead") {
  EngineCore core(8000);
  AudioThread audio(core);
  int64_t expectedFrame = 0;
  for (int batches = 0, gaps = 0; batches < 2000 || gaps < 10;) {
    const auto batch = core.takeInput();
    if (batch.samples.empty()) continue;
    CHECK(batch.firstFrame >= expectedFrame, batch.firstFrame, expectedFrame);
    gaps += batch.firstFrame > expectedFrame;
    expectedFrame = batch.firstFrame;
    for (float sample : batch.samples) CHECK(sample == sampleAt(expectedFrame++));
    if (++batches % 100 == 0) std::this_thread::sleep_for(std::chrono::milliseconds(50));
  }
}

TEST("configs, sounds and a stop can all be set while the audio thread runs") {
  EngineCore core(kRate);
  andante::Supervisor supervisor(core);
  AudioThread audio(core);
  core.unmute();
  int64_t lastStart = -1;
  for (int index = 0; index < 500; ++index) {
    sendConfig(core, {index % 300 * 1.0, index % 12 - 12.0, index % 5 * 3 - 6.0, 20, index % 2 == 0,
                      core.framesRendered() + index});
    const Signal sound(1 + index * 40, 0.1f);
    const int64_t start = supervisor.play(sound.data(), sound.size());
    CHECK(start > lastStart && start % kBlock == 0, index, start);
    CHECK(!supervisor.fault() && core.glitches() == 0, index);
    lastStart = start;
  }
  supervisor.fadeOut();
  CHECK(core.isMuted());
}

TEST("a mute from a third thread always wins against the unmute") {
  for (int index = 0; index < 200; ++index) {
    EngineCore core(8000);
    AudioThread audio(core);
    std::thread unplug([&] { core.mute(); });
    core.unmute();
    unplug.join();
    CHECK(core.isMuted(), index);
  }
}

TEST("a triple buffer delivers whole values in order, ending with the last one written") {
  constexpr int kLastValue = 200000;
  andante::TripleBuffer<std::array<int, 16>> buffer;
  std::thread writer([&] {
    std::array<int, 16> values;
    for (int value = 1; value <= kLastValue; ++value) {
      values.fill(value);
      buffer.write(values);
    }
  });
  for (int previous = 0; previous < kLastValue;) {
    const auto* values = buffer.read();
    if (!values) continue;
    CHECK(values->front() == values->back() && values->front() > previous, values->front());
    previous = values->front();
  }
  writer.join();
}
