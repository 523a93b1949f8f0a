import app.andante.delayengine.EngineMode

fun testStreamOptions() {
  testEngineModes()
  testMicrophoneSelection()
  testMmapSelection()
}

private fun testEngineModes() {
  val expectedCounts = listOf(
    Triple(EngineMode.DUPLEX, 1, 1),
    Triple(EngineMode.INPUT, 1, 0),
    Triple(EngineMode.OUTPUT, 0, 1),
  )
  for ((mode, inputCount, outputCount) in expectedCounts) {
    testShell("$mode opens $inputCount input and $outputCount output streams") {
      openStream(mode)

      assertEquals(inputCount, FakeDevice.countOpenStreams(isInput = true))
      assertEquals(outputCount, FakeDevice.countOpenStreams(isInput = false))
    }
  }

  for (mode in listOf(EngineMode.INPUT, EngineMode.OUTPUT)) {
    testShell("$mode runs on the speaker route") {
      audioSystem.hasHeadphones = false
      openStream(mode)
      advanceTime(100)

      assertEquals(emptyList<String>(), faults)
      assertEquals(true, positions.isNotEmpty())
    }
  }

  testShell("OUTPUT sends only positions, even if the microphone cannot be opened") {
    FakeDevice.failOpen(isInput = true)
    openStream(EngineMode.OUTPUT)
    advanceTime(100)

    assertEquals(setOf("onStreamPosition"), events.map { it.name }.toSet())
  }
}

private fun testMicrophoneSelection() {
  for (mode in listOf(EngineMode.DUPLEX, EngineMode.INPUT)) {
    testShell("$mode records from the default input") {
      openStream(mode)

      assertEquals(FakeDevice.DEFAULT_INPUT_ID, audioSystem.monitoredDevices?.inputId)
    }

    testShell("$mode records from the built-in microphone on request") {
      openStream(mode, useBuiltInMicrophone = true)

      assertEquals(audioSystem.builtInMicrophoneId, audioSystem.monitoredDevices?.inputId)
    }
  }

  testShell("a device without a built-in microphone records from the default input") {
    audioSystem.builtInMicrophoneId = null
    openStream(EngineMode.DUPLEX, useBuiltInMicrophone = true)

    assertEquals(FakeDevice.DEFAULT_INPUT_ID, audioSystem.monitoredDevices?.inputId)
  }
}

private fun testMmapSelection() {
  testShell("allowMmap = false opens both streams without MMAP") {
    openStream(EngineMode.DUPLEX, allowMmap = false)

    assertEquals(2, FakeDevice.countAllocatedStreams())
    assertEquals(0, FakeDevice.countMmapStreams())
  }

  testShell("allowMmap = false does not affect the next stream") {
    openStream(EngineMode.DUPLEX, allowMmap = false)
    openStream(EngineMode.DUPLEX, allowMmap = true)

    assertEquals(2, FakeDevice.countMmapStreams())
  }

  testShell("allowMmap = true never enables MMAP where the vendor has disabled it") {
    FakeDevice.removeMmapSupport()
    openStream(EngineMode.DUPLEX, allowMmap = false)
    openStream(EngineMode.DUPLEX, allowMmap = true)

    assertEquals(0, FakeDevice.countMmapStreams())
  }
}
