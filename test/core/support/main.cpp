#include <cstdio>
#include <vector>

#include "Check.h"

namespace {

constexpr int kFailuresShown = 10;

struct Test {
  const char* name;
  void (*body)();
};

std::vector<Test>& tests() {
  static std::vector<Test> all;
  return all;
}

int failuresInTest = 0;

}  // namespace

bool registerTest(const char* name, void (*body)()) {
  tests().push_back({name, body});
  return true;
}

void failTest(const char* file, int line, const char* check, std::initializer_list<double> values) {
  if (++failuresInTest > kFailuresShown) return;
  std::printf("  %s:%d: CHECK(%s)", file, line, check);
  for (double value : values) std::printf(" %g", value);
  std::printf("\n");
}

int main() {
  bool anyFailed = false;
  for (const Test& test : tests()) {
    failuresInTest = 0;
    test.body();
    std::printf("%s %s\n", failuresInTest > 0 ? "not ok" : "ok", test.name);
    std::fflush(stdout);
    anyFailed |= failuresInTest > 0;
  }
  return anyFailed ? 1 : 0;
}
