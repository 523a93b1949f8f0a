import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { LitText } from '@/components/practice/LitText';
import { AppText } from '@/components/ui';
import type { PlaceStore } from '@/hooks/practice/usePacer';
import { useFrame } from '@/hooks/useFrame';
import { type Script, withDots } from '@/lib/pace/script';

const LONG_SENTENCE_LETTERS = 52;

interface Props {
  script: Script;
  place: PlaceStore;
  lit: boolean;
}

/** The sentence being said with the next one under it, in a box whose size no sentence changes. */
export function CurrentSentence({ script, place, lit }: Props) {
  const { isCompact, isTablet } = useFrame();
  const index = useStore(place, (now) => now.sentence);
  // Deferred, so that the beat's render contains only the highlighted sentence.
  const next = useDeferredValue(script[(index + 1) % script.length]);
  const isLong = (script[index]?.text.length ?? 0) > LONG_SENTENCE_LETTERS;
  const size = isCompact ? 0.72 : isTablet ? 1.15 : 0.96;

  return (
    <LitText
      centred
      variant="sentence"
      scale={size * (isLong ? 0.78 : 1)}
      spokenTone="accent"
      script={script}
      paragraphs={[[index]]}
      place={place}
      lit={lit}
      minHeight={180 * size}
    >
      {next && (
        <AppText
          tone="soft"
          scale={isCompact ? 0.92 : size * 1.15}
          centred
          role="group"
          aria-label={`Next: ${next.text}`}
        >
          {withDots(next.units)}
        </AppText>
      )}
    </LitText>
  );
}
