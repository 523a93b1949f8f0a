import type { WidgetSnapshot } from '@/types/widget';

export interface StreakWidget {
  /** Rejects where the write fails; the widget then keeps its last values. */
  update(snapshot: WidgetSnapshot): Promise<void>;
}
