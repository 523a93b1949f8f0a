import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import {
  DEFAULT_SESSION_DETAILS,
  type Session,
  type SessionDetails,
  type Tool,
} from '@/lib/schemas';
import {
  getElapsedMs,
  pauseStopwatch,
  RESET_STOPWATCH,
  startStopwatch,
  type Stopwatch,
} from '@/lib/stopwatch';
import type { EngineFault } from '@/services/DelayEngine';
import { getLocalTime } from '@/services/localTime';

import type { Stores } from '../stores';

const DRAFT_INTERVAL_MS = 10000;

/** `user` covers Stop, Finish, leaving the screen and reaching the end of the content. */
export type EndReason = 'user' | EngineFault;

interface SessionState {
  phase: 'idle' | 'running' | 'paused';
  stopwatch: Stopwatch;
}

/** The lifecycle of one tool's sessions, from Start to the saved entry. */
export function createSessionController(
  stores: Stores,
  tool: Tool,
  getDetails: () => SessionDetails,
) {
  const { log, settings, announcements, discardedSessions, services } = stores;
  const store = createStore<SessionState>(() => ({ phase: 'idle', stopwatch: RESET_STOPWATCH }));
  const { getState, setState } = store;
  let identity: Pick<Session, 'id' | 'startedAt' | 'localDate' | 'utcOffsetMinutes'> | null = null;
  let draftTimer: ReturnType<typeof setInterval> | undefined;

  const isRunning = () => getState().phase === 'running';
  const getDurationSec = () =>
    Math.floor(getElapsedMs(getState().stopwatch, performance.now()) / 1000);

  /** Returns null while the session is under the minimum duration. */
  function buildSession(): Session | null {
    const durationSec = getDurationSec();
    if (!identity || durationSec < settings.getState().value.minSessionSec) return null;
    return { ...identity, tool, durationSec, ...DEFAULT_SESSION_DETAILS, ...getDetails() };
  }

  function saveDraft() {
    const session = buildSession();
    if (session) void log.saveDraft(session);
  }

  /** Starts a session, or resumes the paused one. */
  function start() {
    if (isRunning()) return;
    announcements.announce(identity ? 'Resumed' : 'Started');
    const { epochMs, ...localTime } = getLocalTime(services.clock);
    identity ??= { id: randomUUID(), startedAt: new Date(epochMs).toISOString(), ...localTime };
    draftTimer = setInterval(saveDraft, DRAFT_INTERVAL_MS);
    const stopwatch = startStopwatch(getState().stopwatch, performance.now());
    setState({ phase: 'running', stopwatch });
  }

  function pause() {
    if (!isRunning()) return;
    clearInterval(draftTimer);
    const stopwatch = pauseStopwatch(getState().stopwatch, performance.now());
    setState({ phase: 'paused', stopwatch });
    announcements.announce('Paused');
    saveDraft();
  }

  /** Idempotent, so that simultaneous causes save one session. */
  function end(reason: EndReason) {
    if (!identity) return;
    const session = buildSession();
    identity = null;
    clearInterval(draftTimer);
    setState({ phase: 'idle', stopwatch: RESET_STOPWATCH });
    announcements.announce('Practice ended');
    if (session) void log.saveSession(session, reason);
    else discardedSessions.emit(reason);
  }

  return { ...store, isRunning, getDurationSec, start, pause, end };
}

export type SessionController = ReturnType<typeof createSessionController>;
