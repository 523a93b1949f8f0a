#pragma once

#include <cstdint>

namespace oboe {

class OboeExtensions {
 public:
  static bool isMMapSupported();
  static int32_t setMMapEnabled(bool enabled);
};

}  // namespace oboe
