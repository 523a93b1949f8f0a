import { useEffect, useEffectEvent, useState } from 'react';

import { formatVerdict } from '@/lib/format';
import type { Exercise } from '@/types/content';
import type { OnsetOutcome } from '@/types/onset';

import { useLine } from '../audio/useLine';
import { useOnsetMeter } from '../audio/useOnsetMeter';
import { usePractice, useSavedWith } from '../practice/usePractice';
import { useStores } from '../useStores';

const NO_ATTEMPTS = { gentle: 0, sudden: 0 };

export function useOnsetExercise({ id, stage, prompts }: Exercise) {
  const { cues } = useStores();
  const [promptIndex, setPromptIndex] = useState(0);
  const [outcome, setOutcome] = useState<OnsetOutcome | null>(null);
  const [counts, setCounts] = useState(NO_ATTEMPTS);
  const { practice, phase } = usePractice('onset');
  useSavedWith(practice, {
    exerciseId: id,
    gentleCount: counts.gentle,
    suddenCount: counts.sudden,
  });

  const meter = useOnsetMeter(stage, (latest) => {
    setOutcome(latest);
    cues.announce(formatVerdict(latest));
    if (!('riseMs' in latest)) return;
    setCounts((before) => ({ ...before, [latest.verdict]: before[latest.verdict] + 1 }));
  });
  const line = useLine('input', { onLost: practice.end, onInput: meter.hear });

  function listen() {
    void line.open().then((result) => {
      if (result !== 'open') return;
      meter.reset();
      setOutcome(null);
      setCounts(NO_ATTEMPTS);
      practice.run();
    });
  }

  const listenOnArrival = useEffectEvent(() => {
    if (!line.blocked) listen();
  });
  useEffect(() => listenOnArrival(), []);

  function nextPrompt() {
    const next = (promptIndex + 1) % prompts.length;
    setPromptIndex(next);
    setOutcome(null);
    meter.showLive(true);
    cues.announce(prompts[next] ?? '');
  }

  const listening = phase === 'running';
  return { practice, listening, line, meter, promptIndex, outcome, counts, listen, nextPrompt };
}
