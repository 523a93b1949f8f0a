#include <cstddef>

#include "support/Check.h"
#include "support/DriftingPhone.h"
#include "support/FeedbackScenario.h"

// The address sanitizer calls these hooks for every allocation and release, by malloc or by new.
extern "C" int __sanitizer_install_malloc_and_free_hooks(void (*)(const volatile void*, size_t),
                                                         void (*)(const volatile void*));

namespace {

int heapCallCount = 0;

/** The number of allocations and releases during `run`. */
template <typename Function>
int countHeapCalls(Function run) {
  [[maybe_unused]] static const int isInstalled = __sanitizer_install_malloc_and_free_hooks(
      [](const volatile void*, size_t) { ++heapCallCount; },
      [](const volatile void*) { ++heapCallCount; });
  const int initialCount = heapCallCount;
  run();
  return heapCallCount - initialCount;
}

}  // namespace

TEST("the heap hooks count the allocations of the core's constructor") {
  CHECK(countHeapCalls([] { andante::EngineCore core(kRate); }) > 0);
}

TEST("the callback does not allocate for sounds, ticks, config changes or a feedback mute") {
  ScenarioPhone phone({20, 30, 12, 10});
  for (int index = 0; index < 15; ++index) {
    const Signal sound = noise(0.01, 0.002 * (index + 1));
    phone.core.play(sound.data(), sound.size());
    sendConfig(phone.core, {30.0 + index, 12, index % 5 * 3 - 6.0, index < 2 ? 20.0 : 500.0,
                            index == 1, phone.core.framesRendered() + 100});
    const int callCount = countHeapCalls([&] {
      for (int frame = 0; frame < kLowRate / 4; ++frame) phone.step(0);
    });
    CHECK(callCount == 0, index, callCount);
  }
  CHECK(phone.core.hasFoundFeedback());
}

TEST("the callback does not allocate for clock drift, stalls or a stop") {
  DriftingPhone phone({-1000});
  const int callCount = countHeapCalls([&] {
    phone.run(6);
    phone.missCallbacks(20);
    phone.holdUpInput(0.2);
    phone.run(2);
    phone.core.fadeOut();
    phone.run(0.2);
  });
  CHECK(callCount == 0, callCount);
  CHECK(phone.core.glitches() >= 3 && phone.core.isMuted(), phone.core.glitches());
}
