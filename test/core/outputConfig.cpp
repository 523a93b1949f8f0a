#include <vector>

#include "support/Check.h"
#include "support/Config.h"

namespace {

const OutputConfig kPrevious{55, 6, -3, 20, true, 4800};

OutputConfig unpackValues(const std::vector<double>& values) {
  return andante::unpackOutputConfig(values.data(), values.size(), kPrevious);
}

bool areEqual(const OutputConfig& left, const OutputConfig& right) {
  return packConfig(left) == packConfig(right);
}

}  // namespace

TEST("config values above their range are clamped") {
  const OutputConfig config = unpackValues(std::vector<double>(6, INFINITY));
  CHECK(areEqual(config, {300, 24, 6, 500, true, int64_t{1} << 53}));
}

TEST("config values below their range are clamped") {
  const OutputConfig config = unpackValues(std::vector<double>(6, -INFINITY));
  CHECK(areEqual(config, {0, -12, -6, 0, false, -(int64_t{1} << 53)}));
}

TEST("a config field that is NaN keeps its previous value") {
  CHECK(areEqual(unpackValues(std::vector<double>(6, NAN)), kPrevious));
}

TEST("a config field that is missing keeps its previous value") {
  CHECK(areEqual(unpackValues({}), kPrevious));
  CHECK(areEqual(unpackValues({75, 0}), {75, 0, -3, 20, true, 4800}));
}

TEST("values after the last config field are ignored") {
  CHECK(areEqual(unpackValues({1, 2, 3, 4, 0, 6, 7, 8}), {1, 2, 3, 4, false, 6}));
}
