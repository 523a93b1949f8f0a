import app.andante.delayengine.EngineMode
import kotlin.math.abs

fun testStreamLifecycle() {
  testRefusals()
  testFaults()
  testClosing()
}

private fun ShellFixture.assertRefused(mode: EngineMode, expectedFault: String) {
  openStream(mode)
  advanceTime(500)

  assertEquals(listOf(mapOf("streamId" to 1, "fault" to expectedFault)), events.map { it.body })
  assertReleased()
}

private fun ShellFixture.startAudibleEcho() {
  microphone = { 0.1f }
  startEcho()
  check(!isSilent(advanceTime(20))) { "The echo is silent" }
}

private fun testRefusals() {
  testShell("DUPLEX is refused on the speaker route") {
    audioSystem.hasHeadphones = false
    assertRefused(EngineMode.DUPLEX, "route")
  }

  testShell("a microphone that fails to open also closes the output") {
    FakeDevice.failOpen(isInput = true)
    assertRefused(EngineMode.DUPLEX, "failed")
  }

  testShell("a microphone that fails to open during a call is an interruption") {
    FakeDevice.failOpen(isInput = true)
    audioSystem.hasActiveCall = true
    assertRefused(EngineMode.DUPLEX, "interrupted")
  }

  testShell("a stream is refused in the background") {
    controller.enterBackground()
    assertRefused(EngineMode.DUPLEX, "background")
  }

  for (mode in EngineMode.entries) {
    testShell("$mode is refused without audio focus") {
      audioSystem.grantsFocus = false
      assertRefused(mode, "interrupted")
    }

    testShell("$mode is refused if its stream fails to start") {
      FakeDevice.failStart()
      assertRefused(mode, "failed")
    }
  }
}

private fun testFaults() {
  for (mode in EngineMode.entries) {
    testShell("$mode reports a disconnect as a route fault, after releasing its streams") {
      openStream(mode)
      advanceTime(500)
      FakeDevice.disconnectStream(isInput = !mode.hasOutput)
      advanceTime(100)

      assertEquals(listOf("route"), faults)
      assertEquals(0, events.last().allocatedStreams)
    }
  }

  testShell("an unplug that Oboe and two system callbacks all report is one fault") {
    startEcho()
    FakeDevice.disconnectStream(isInput = false)
    repeat(2) { audioSystem.reportFault("route") }
    advanceTime(100)

    assertEquals(listOf("route"), faults)
  }

  testShell("a scheduled tick is not played after an unplug that Oboe misses") {
    openStream(EngineMode.OUTPUT)
    controller.setOutputConfig(encodeOutputConfig(tickFrame = msToFrames(100)))
    advanceTime(100)
    audioSystem.reportFault("route")

    assertEquals(true, isSilent(advanceTime(100)))
  }

  testShell("a disconnected microphone mutes the buffered echo from the next burst") {
    microphone = { 0.1f }
    startEcho(bufferMs = 200)
    FakeDevice.disconnectStream(isInput = true)
    advanceTime(FakeDevice.BURST_MS)

    assertEquals(true, isSilent(advanceTime(100)))
  }

  testShell("the background aborts a stream, and the foreground does not reopen it") {
    startEcho()
    controller.enterBackground()
    controller.enterForeground()

    assertEquals(listOf("background"), faults)
    assertReleased()
  }

  testShell("calls after a fault do not reach the freed streams") {
    startEcho()
    audioSystem.reportFault("interrupted")
    controller.setOutputConfig(encodeOutputConfig())

    assertEquals(null, controller.play(encodeSamples(0.25f)))
    assertEquals(null, controller.outputDeviceId)
  }
}

private fun testClosing() {
  testShell("closing fades the echo out without a step") {
    startAudibleEcho()
    val firstFrame = output.lastIndex
    closeStream()
    advanceTime(20)

    val largestStep = output.drop(firstFrame).zipWithNext { a, b -> abs(b - a) }.max()
    assertEquals(true, largestStep < 0.01f)
  }

  testShell("closing raises no fault") {
    startEcho()
    closeStream()
    advanceTime(100)

    assertEquals(emptyList<String>(), faults)
  }

  testShell("closing releases the streams even if their callbacks have stalled") {
    startEcho()
    controller.closeStream()

    assertReleased()
  }

  testShell("opening a stream releases the previous one") {
    openStream(EngineMode.DUPLEX)
    openStream(EngineMode.OUTPUT)

    assertEquals(1, FakeDevice.countAllocatedStreams())
  }

  testShell("a late system callback for the previous stream does not abort the current one") {
    openStream(EngineMode.INPUT)
    val reportStaleFault = audioSystem.reportFault
    openStream(EngineMode.OUTPUT)
    reportStaleFault("route")

    assertEquals(1, FakeDevice.countOpenStreams(isInput = false))
  }
}
