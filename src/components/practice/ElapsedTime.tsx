import { AppText } from '@/components/ui';
import { useElapsedSeconds } from '@/hooks/practice/useElapsedSeconds';
import { formatTimer } from '@/lib/format';
import type { PracticeStore } from '@/stores/practiceStore';

export function ElapsedTime({ practice }: { practice: PracticeStore }) {
  const seconds = useElapsedSeconds(practice);
  return (
    <AppText
      variant="subheading"
      tone={seconds > 0 ? 'text' : 'soft'}
      role="timer"
      tabular
      maxFontSizeMultiplier={1.4}
    >
      {formatTimer(seconds)}
    </AppText>
  );
}
