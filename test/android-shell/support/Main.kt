import kotlin.system.exitProcess

private var passedCount = 0
private var failedCount = 0

fun test(title: String, body: () -> Unit) {
  try {
    body()
    passedCount += 1
    println("ok $title")
  } catch (error: Throwable) {
    failedCount += 1
    val location = error.stackTrace.firstOrNull { it.fileName.orEmpty().endsWith("Test.kt") }
    println("FAILED $title\n  $error\n  at $location")
  }
}

fun assertEquals(expected: Any?, actual: Any?) {
  if (actual != expected) throw AssertionError("Expected $expected, got $actual")
}

fun assertInRange(expected: IntRange, actual: Int) {
  if (actual !in expected) throw AssertionError("Expected a value in $expected, got $actual")
}

fun main() {
  testSignalPath()
  testStreamOptions()
  testStreamPosition()
  testStreamLifecycle()
  testWidgetSnapshot()
  testMarkerDirectory()
  println("$passedCount passed, $failedCount failed")
  exitProcess(if (failedCount == 0) 0 else 1)
}
