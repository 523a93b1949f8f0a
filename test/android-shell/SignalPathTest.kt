import app.andante.delayengine.EngineMode

/** The core keeps one burst of input queued. */
private const val BACKLOG_FRAMES = FakeDevice.BURST_FRAMES

fun testSignalPath() {
  for (loopbackFrames in listOf(240, 1001, 9600)) {
    testShell("a probe returns after a $loopbackFrames-frame loopback and the input backlog") {
      microphone = { frame -> output.getOrElse(frame - loopbackFrames) { 0f } }
      openStream(EngineMode.DUPLEX)
      advanceTime(500)

      val startFrame = checkNotNull(runWithAudio { controller.play(encodeSamples(0.25f)) })
      advanceTime(500)

      val roundTripFrames = findPeakIndex(capturedInput) - startFrame.toInt()
      assertEquals(loopbackFrames + BACKLOG_FRAMES, roundTripFrames)
    }
  }

  testShell("a duplex stream is silent until it has an OutputConfig") {
    microphone = { 0.25f }
    openStream(EngineMode.DUPLEX)

    assertEquals(true, isSilent(advanceTime(1500)))
  }

  testShell("the echo follows the input by the packed bufferMs and the input backlog") {
    startEcho(bufferMs = 50)
    val impulseFrame = output.size
    microphone = { frame -> if (frame == impulseFrame) 0.25f else 0f }

    assertEquals(msToFrames(50) + BACKLOG_FRAMES, findPeakIndex(advanceTime(200)))
  }

  testShell("an output stream starts a tick at the packed tickFrame") {
    val tickFrame = 12_345
    openStream(EngineMode.OUTPUT)
    controller.setOutputConfig(encodeOutputConfig(tickFrame = tickFrame))

    // The tick's first sample may be zero.
    assertInRange(tickFrame..tickFrame + 1, advanceTime(500).indexOfFirst { it != 0f })
  }

  testShell("an input stream delivers the microphone's samples unchanged") {
    microphone = { frame -> frame % 100 / 200f }
    openStream(EngineMode.INPUT)
    advanceTime(200)

    assertEquals(List(4800, microphone), capturedInput.take(4800))
  }

  testShell("an input batch starts at the frame where the previous one ended") {
    openStream(EngineMode.INPUT)
    advanceTime(100)

    val firstBatchFrames = decodeSamples(batches[0]["bytes"] as ByteArray).size
    assertEquals(firstBatchFrames.toDouble(), batches[1]["firstFrame"])
  }

  testShell("the xruns of both streams count as glitches") {
    startEcho()
    FakeDevice.setXRunCount(3)
    advanceTime(100)

    assertEquals(6, batches.last()["glitches"])
  }
}
