import app.andante.delayengine.EngineMode

fun testStreamPosition() {
  for (mode in EngineMode.entries) {
    testShell("$mode sends about 30 positions a second") {
      openStream(mode)
      advanceTime(500)
      events.clear()
      advanceTime(1000)

      assertInRange(27..31, positions.size)
    }

    testShell("$mode sends a position as its first event") {
      openStream(mode)
      advanceTime(500)

      assertEquals("onStreamPosition", events.first().name)
    }
  }

  testShell("no position is sent before the first audio callback") {
    openStream(EngineMode.OUTPUT)

    assertEquals(0, positions.size)
  }

  testShell("a position holds the stream id, rendered frames, sample rate and output latency") {
    FakeDevice.setOutputLatencyMs(21.5)
    openStream(EngineMode.OUTPUT, streamId = 7)
    advanceTime(36)

    val expected = mapOf(
      "streamId" to 7,
      "frame" to msToFrames(36).toDouble(),
      "sampleRate" to FakeDevice.SAMPLE_RATE,
      "outputLatencyMs" to 21.5,
    )
    assertEquals(listOf(expected), positions)
  }

  testShell("the output latency is 0 while the stream has no timestamp") {
    openStream(EngineMode.OUTPUT)
    advanceTime(100)

    assertEquals(0.0, positions.last()["outputLatencyMs"])
  }

  testShell("the output latency ignores a brief fall in Oboe's reading") {
    FakeDevice.setOutputLatencyMs(24.0)
    openStream(EngineMode.OUTPUT)
    advanceTime(100)
    FakeDevice.setOutputLatencyMs(20.0)
    advanceTime(100)

    assertEquals(24.0, positions.last()["outputLatencyMs"])
  }

  testShell("the output latency follows a lasting fall in Oboe's reading") {
    FakeDevice.setOutputLatencyMs(200.0)
    openStream(EngineMode.OUTPUT)
    advanceTime(100)
    FakeDevice.setOutputLatencyMs(150.0)
    advanceTime(1500)

    assertEquals(150.0, positions.last()["outputLatencyMs"])
  }
}
