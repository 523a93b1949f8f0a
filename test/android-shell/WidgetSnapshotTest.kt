import app.andante.streakwidget.Figures
import app.andante.streakwidget.Snapshot
import java.time.LocalDate

fun testWidgetSnapshot() {
  val savedFigures = Figures(streakDays = 5, todayMinutes = 12)
  val snapshot = Snapshot(savedFigures, LocalDate.parse("2026-12-31"))
  fun getFigures(date: String) = snapshot.figuresOn(LocalDate.parse(date))

  test("the widget shows the saved figures on the day of the last practice") {
    assertEquals(savedFigures, getFigures("2026-12-31"))
  }

  test("the widget resets only the minutes at the first midnight") {
    assertEquals(Figures(streakDays = 5, todayMinutes = 0), getFigures("2027-01-01"))
  }

  test("the widget resets the streak at the second midnight") {
    assertEquals(Figures(streakDays = 0, todayMinutes = 0), getFigures("2027-01-02"))
  }

  test("the widget keeps its figures when travel west moves the date back") {
    assertEquals(savedFigures, getFigures("2026-12-30"))
  }
}
