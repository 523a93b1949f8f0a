import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { localDateOf } from '@/lib/log/days';
import { NO_DETAILS, type Session, type SessionDetails, type Tool } from '@/lib/records';
import { elapsedMs, halted, started, type Stopwatch, ZEROED } from '@/lib/stopwatch';
import { formatRoundedDuration } from '@/lib/format';

import type { Stores } from './stores';

interface PracticeState {
  phase: 'idle' | 'running' | 'paused';
  stopwatch: Stopwatch;
}

/** The life of one tool's sessions, from Start to the saved entry. */
export function createPracticeStore({ log, settings, toasts, cues }: Stores, tool: Tool) {
  const store = createStore<PracticeState>(() => ({ phase: 'idle', stopwatch: ZEROED }));
  const { getState, setState } = store;
  const minimumSec = () => settings.getState().value.minSessionSec;
  let details: SessionDetails = {};
  let opening: Pick<Session, 'id' | 'startedAt' | 'localDate'> | null = null;

  /** Null while it is too short to save. */
  function sessionSoFar(): Session | null {
    const durationSec = Math.floor(elapsedMs(getState().stopwatch, performance.now()) / 1000);
    if (!opening || durationSec < minimumSec()) return null;
    return { ...opening, tool, durationSec, ...NO_DETAILS, ...details };
  }

  function keepDraft() {
    const session = sessionSoFar();
    if (session) void log.keepDraft(session);
  }

  return {
    ...store,
    keepDraft,

    describe(latest: SessionDetails) {
      details = latest;
    },

    /** Starts a session, or resumes the paused one. */
    run() {
      if (getState().phase === 'running') return;
      cues.announce(opening ? 'Resumed' : 'Started');
      const now = new Date();
      opening ??= { id: randomUUID(), startedAt: now.toISOString(), localDate: localDateOf(now) };
      setState({ phase: 'running', stopwatch: started(getState().stopwatch, performance.now()) });
    },

    pause() {
      if (getState().phase !== 'running') return;
      setState({ phase: 'paused', stopwatch: halted(getState().stopwatch, performance.now()) });
      cues.announce('Paused');
      keepDraft();
    },

    /** Safe to call from every cause at once: only the first saves. */
    end() {
      if (!opening) return;
      const session = sessionSoFar();
      opening = null;
      setState({ phase: 'idle', stopwatch: ZEROED });
      cues.announce('Practice ended');
      if (session) return void log.add(session);
      const detail = `Under ${formatRoundedDuration(minimumSec())}`;
      toasts.show({ kind: 'note', text: 'Too short to save', detail });
    },
  };
}

export type PracticeStore = ReturnType<typeof createPracticeStore>;
