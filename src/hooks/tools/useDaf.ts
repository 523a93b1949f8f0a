import { loudness } from '@/lib/loudness';

import { useEcho } from '../audio/useEcho';
import { useLevelHistory } from '../audio/useLevelHistory';
import { usePractice, useSavedWith } from '../practice/usePractice';

/** One level an input batch: nearly two seconds. */
const TRACE_LEVELS = 56;

export function useDaf() {
  const { practice, phase } = usePractice('daf');
  const trace = useLevelHistory(TRACE_LEVELS);
  const echo = useEcho({
    onLost: practice.end,
    onInput: ({ samples }) => trace.append([loudness(samples)]),
  });
  useSavedWith(practice, { delayMs: echo.plan.delayMs });

  async function start() {
    trace.clear();
    if ((await echo.open()) === 'open') practice.run();
  }

  function stop() {
    echo.close();
    practice.end();
  }

  return { practice, running: phase === 'running', echo, levels: trace.levels, start, stop };
}
