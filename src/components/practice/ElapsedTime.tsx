import { Words } from '@/components/ui';
import { useElapsedSeconds } from '@/hooks/practice/useElapsedSeconds';
import { clockFace } from '@/lib/wording';
import type { PracticeStore } from '@/stores/practiceStore';

export function ElapsedTime({ practice }: { practice: PracticeStore }) {
  const seconds = useElapsedSeconds(practice);
  return (
    <Words
      as="subheading"
      tone={seconds > 0 ? 'ink' : 'soft'}
      role="timer"
      tabular
      maxFontSizeMultiplier={1.4}
    >
      {clockFace(seconds)}
    </Words>
  );
}
