import app.andante.delayengine.EngineMode
import app.andante.delayengine.Scheduler
import app.andante.delayengine.StreamController
import app.andante.delayengine.StreamOptions
import java.util.concurrent.CompletableFuture

internal class ShellEvent(val name: String, val body: Map<String, Any>, val allocatedStreams: Int)

private class ScheduledTask(val dueMs: Long, val task: Runnable)

/** The real controller, JNI bridge and core on a fake device, with a simulated clock. */
internal class ShellFixture {
  val audioSystem = FakeAudioSystem()
  val events = mutableListOf<ShellEvent>()

  /** The left channel of every burst so far. */
  val output = mutableListOf<Float>()

  /** The microphone's sample for each index of [output]. */
  var microphone: (frame: Int) -> Float = { 0f }

  private var nowMs = 0L
  private val tasks = mutableListOf<ScheduledTask>()
  private val scheduler = Scheduler { delayMs, task ->
    tasks += ScheduledTask(nowMs + delayMs, task)
  }

  val controller = StreamController(audioSystem, scheduler) { name, body ->
    events += ShellEvent(name, body, FakeDevice.countAllocatedStreams())
  }

  val positions get() = getBodies("onStreamPosition")
  val batches get() = getBodies("onInputBatch")
  val faults get() = getBodies("onEngineFault").map { it["fault"] }
  val capturedInput get() = batches.flatMap { decodeSamples(it["bytes"] as ByteArray) }

  fun openStream(
    mode: EngineMode,
    streamId: Int = 1,
    useBuiltInMicrophone: Boolean = false,
    allowMmap: Boolean = true,
  ) = controller.openStream(streamId, StreamOptions(mode, useBuiltInMicrophone, allowMmap))

  /** Opens a duplex stream, and runs it until its echo has faded in. */
  fun startEcho(bufferMs: Int = 0) {
    openStream(EngineMode.DUPLEX)
    controller.setOutputConfig(encodeOutputConfig(bufferMs))
    advanceTime(1500)
  }

  fun closeStream() = runWithAudio { controller.closeStream() }

  /** Runs audio bursts and due tasks for [durationMs], and returns the output of that time. */
  fun advanceTime(durationMs: Int): List<Float> {
    val firstFrame = output.size
    repeat(durationMs / FakeDevice.BURST_MS) {
      runBurst()
      nowMs += FakeDevice.BURST_MS
      val dueTasks = tasks.filter { it.dueMs <= nowMs }
      tasks.removeAll(dueTasks)
      dueTasks.forEach { it.task.run() }
    }
    return output.drop(firstFrame)
  }

  /** Runs audio bursts in real time while [call] blocks on the audio callback. */
  fun <Result> runWithAudio(call: () -> Result): Result {
    val future = CompletableFuture.supplyAsync(call)
    while (!future.isDone) {
      runBurst()
      Thread.sleep(FakeDevice.BURST_MS.toLong())
    }
    return future.get()
  }

  private fun runBurst() {
    val input = FloatArray(FakeDevice.BURST_FRAMES) { microphone(output.size + it) }
    output += FakeDevice.runBurst(input).asList()
  }

  private fun getBodies(eventName: String) = events.filter { it.name == eventName }.map { it.body }
}

/** Runs [body] on a new fixture, then closes the stream and fails if anything has leaked. */
internal fun testShell(title: String, body: ShellFixture.() -> Unit) = test(title) {
  FakeDevice.reset()
  val fixture = ShellFixture()
  fixture.body()
  fixture.closeStream()
  fixture.assertReleased()
}

internal fun ShellFixture.assertReleased() {
  assertEquals(0, FakeDevice.countAllocatedStreams())
  assertEquals(null, audioSystem.monitoredDevices)
}
