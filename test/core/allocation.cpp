#include <cstddef>

#include "support/Check.h"
#include "support/DriftingPhone.h"
#include "support/FeedbackTrials.h"

namespace {

int heapCalls = 0;

template <typename Work>
int heapCallsIn(Work work) {
  const int before = heapCalls;
  work();
  return heapCalls - before;
}

}  // namespace

// The address sanitizer calls these hooks for every allocation and release, by malloc or by new.
extern "C" int __sanitizer_install_malloc_and_free_hooks(void (*)(const volatile void*, size_t),
                                                         void (*)(const volatile void*));

TEST("the callback never allocates or frees") {
  __sanitizer_install_malloc_and_free_hooks([](const volatile void*, size_t) { ++heapCalls; },
                                            [](const volatile void*) { ++heapCalls; });
  CHECK(heapCallsIn([] { andante::EngineCore counted(kRate); }) > 0);

  EchoingPhone howling({kRate, 20, 30, 12, 1.5});
  for (int turn = 1; turn <= 8; ++turn) {
    const Signal sound = noise(0.01, 0.01 * turn);
    howling.core.play(sound.data(), sound.size());
    sendConfig(howling.core, {30.0 + turn, 12});
    const int calls = heapCallsIn([&] {
      for (int frame = 0; frame < kRate / 2; ++frame) howling.step(0);
    });
    CHECK(calls == 0, turn, calls);
  }
  CHECK(howling.core.hasFoundFeedback());

  DriftingPhone drifting({-1000});
  const int calls = heapCallsIn([&] {
    drifting.run(6);
    drifting.missCallbacks(20);
    drifting.holdUpInput(0.2);
    drifting.run(2);
    drifting.core.fadeOut();
    drifting.run(0.2);
  });
  CHECK(calls == 0, calls);
  CHECK(drifting.core.glitches() >= 3 && drifting.core.isMuted(), drifting.core.glitches());
}
