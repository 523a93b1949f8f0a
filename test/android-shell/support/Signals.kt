import java.nio.ByteBuffer
import java.nio.ByteOrder
import kotlin.math.abs

private fun wrapBytes(bytes: ByteArray) = ByteBuffer.wrap(bytes).order(ByteOrder.nativeOrder())

fun msToFrames(durationMs: Int) = durationMs * FakeDevice.SAMPLE_RATE / 1000

fun findPeakIndex(samples: List<Float>) = samples.indices.maxBy { abs(samples[it]) }

fun isSilent(samples: List<Float>) = samples.all { it == 0f }

fun encodeSamples(vararg samples: Float): ByteArray {
  val bytes = ByteArray(samples.size * Float.SIZE_BYTES)
  wrapBytes(bytes).asFloatBuffer().put(samples)
  return bytes
}

fun decodeSamples(bytes: ByteArray): List<Float> {
  val samples = wrapBytes(bytes).asFloatBuffer()
  return List(samples.remaining()) { samples[it] }
}

/** Packs as `packOutputConfig` does in TypeScript, with zero for the other fields. */
fun encodeOutputConfig(bufferMs: Int = 0, tickFrame: Int = -1): ByteArray {
  val values = doubleArrayOf(bufferMs.toDouble(), 0.0, 0.0, 0.0, 0.0, tickFrame.toDouble())
  val bytes = ByteArray(values.size * Double.SIZE_BYTES)
  wrapBytes(bytes).asDoubleBuffer().put(values)
  return bytes
}
