/** Controls the hardware behind the fake Oboe. Audio advances only when a test runs a burst. */
internal object FakeDevice {
  const val SAMPLE_RATE = 48_000
  const val BURST_FRAMES = 192
  const val BURST_MS = 4
  const val DEFAULT_OUTPUT_ID = 10
  const val DEFAULT_INPUT_ID = 20

  init {
    System.loadLibrary("delay-engine")
  }

  external fun reset()

  /** Delivers [BURST_FRAMES] of microphone [samples], and returns the output's left channel. */
  external fun runBurst(samples: FloatArray): FloatArray

  external fun disconnectStream(isInput: Boolean)

  external fun failOpen(isInput: Boolean)

  external fun failStart()

  external fun removeMmapSupport()

  external fun setOutputLatencyMs(latencyMs: Double)

  /** Sets the count that each stream reports. */
  external fun setXRunCount(count: Int)

  external fun countOpenStreams(isInput: Boolean): Int

  external fun countMmapStreams(): Int

  /** Counts the streams that are still open, or closed but not freed. */
  external fun countAllocatedStreams(): Int
}
