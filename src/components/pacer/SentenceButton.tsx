import { RoundButton } from '@/components/ui';
import type { PacerController } from '@/stores/practice/pacerController';

export function SentenceButton({
  pacer,
  direction,
}: {
  pacer: PacerController;
  direction: 'back' | 'next';
}) {
  const buttons = {
    back: { label: 'Back a sentence', icon: 'play-skip-back', onPress: pacer.moveBack },
    next: { label: 'Next sentence', icon: 'play-skip-forward', onPress: pacer.skipSentence },
  } as const;
  return <RoundButton {...buttons[direction]} tone="soft" />;
}
