#pragma once

#include <initializer_list>

bool registerTest(const char* name, void (*body)());
void failTest(const char* file, int line, const char* check, std::initializer_list<double> values);

template <typename... Values>
void check(const char* file, int line, const char* text, bool holds, Values... values) {
  if (!holds) failTest(file, line, text, {static_cast<double>(values)...});
}

#define JOIN(left, right) left##right
#define TEST_AT(line, name)                                                   \
  static void JOIN(test, line)();                                             \
  static const bool JOIN(known, line) = registerTest(name, JOIN(test, line)); \
  static void JOIN(test, line)()
#define TEST(name) TEST_AT(__LINE__, name)

/** A condition, then any numbers to print if it does not hold. */
#define CHECK(...) check(__FILE__, __LINE__, #__VA_ARGS__, __VA_ARGS__)
