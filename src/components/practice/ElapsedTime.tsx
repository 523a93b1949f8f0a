import { AppText } from '@/components/ui';
import { useElapsedSeconds } from '@/hooks/practice/useElapsedSeconds';
import { formatTimer } from '@/lib/format';
import type { SessionController } from '@/stores/practice/sessionController';

export function ElapsedTime({ session }: { session: SessionController }) {
  const seconds = useElapsedSeconds(session);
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
