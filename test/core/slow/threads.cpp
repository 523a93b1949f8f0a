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

TEST("the echo, sounds and a stop can all be set while the audio thread runs") {
  EngineCore core(kRate);
  andante::Supervisor supervisor(core);
  AudioThread audio(core);
  core.unmute();
  int64_t lastStart = -1;
  for (int turn = 0; turn < 500; ++turn) {
    sendConfig(core, {turn % 300 * 1.0, turn % 12 - 12.0});
    const Signal sound(1 + turn * 40, 0.1f);
    const int64_t start = supervisor.play(sound.data(), sound.size());
    CHECK(start > lastStart && start % kBlock == 0, turn, start);
    CHECK(!supervisor.fault() && core.glitches() == 0, turn);
    lastStart = start;
  }
  supervisor.fadeOut();
  CHECK(core.isMuted());
}

TEST("a mute from a third thread always wins against the unmute") {
  for (int turn = 0; turn < 200; ++turn) {
    EngineCore core(8000);
    AudioThread audio(core);
    std::thread unplug([&] { core.mute(); });
    core.unmute();
    unplug.join();
    CHECK(core.isMuted(), turn);
  }
}
