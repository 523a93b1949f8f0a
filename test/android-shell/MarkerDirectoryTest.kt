import app.andante.installmarker.MarkerDirectory
import java.io.File
import java.io.IOException
import kotlin.io.path.createTempDirectory

private const val MARKER_NAME = "install-id"

private fun testInDirectory(title: String, body: (directory: File) -> Unit) = test(title) {
  val directory = createTempDirectory("marker").toFile()
  try {
    body(directory)
  } finally {
    directory.deleteRecursively()
  }
}

fun testMarkerDirectory() {
  testInDirectory("a missing marker reads as null") { directory ->
    assertEquals(null, MarkerDirectory(directory).read(MARKER_NAME))
  }

  testInDirectory("a marker is read back by a later instance") { directory ->
    MarkerDirectory(directory).write(MARKER_NAME, "café")

    assertEquals("café", MarkerDirectory(directory).read(MARKER_NAME))
  }

  testInDirectory("a second write replaces the whole marker") { directory ->
    val markers = MarkerDirectory(directory)
    markers.write(MARKER_NAME, "a long first value")
    markers.write(MARKER_NAME, "second")

    assertEquals("second", markers.read(MARKER_NAME))
  }

  testInDirectory("writing a marker leaves no temporary file") { directory ->
    MarkerDirectory(directory).write(MARKER_NAME, "value")

    assertEquals(listOf(MARKER_NAME), directory.list()?.toList())
  }

  testInDirectory("an unreadable marker throws instead of reading as missing") { directory ->
    File(directory, MARKER_NAME).mkdir()

    val error = runCatching { MarkerDirectory(directory).read(MARKER_NAME) }.exceptionOrNull()
    assertEquals(true, error is IOException)
  }
}
