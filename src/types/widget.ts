export interface WidgetSnapshot {
  streakDays: number;
  todayMinutes: number;
  updatedAt: string;
  /** YYYY-MM-DD, never after the day of writing. With it the widget ages its own figures. */
  lastPracticeDate: string | null;
}
