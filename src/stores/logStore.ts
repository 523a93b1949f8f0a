import { createStore } from 'zustand';

import { createEmitter } from '@/lib/emitter';
import { buildOverview, type LogOverview } from '@/lib/log/overview';
import { annotateSession, deleteSession, insertSession } from '@/lib/log/sessions';
import type { Session, SessionAnnotation } from '@/lib/schemas';
import { getToday } from '@/services/localTime';
import type { Services } from '@/services/Services';
import type { StorageReadError } from '@/services/storage/bulkReader';
import type { Repository } from '@/services/storage/repository';

import type { PendingWrites } from './pendingWrites';
import type { EndReason } from './practice/sessionController';

interface LogState {
  /** Newest first. */
  sessions: Session[];
  today: string;
  is24Hour: boolean;
  /** True once the whole log has been read. A part of it would give wrong totals. */
  isLoaded: boolean;
  overview: LogOverview | null;
  readError: StorageReadError | null;
}

/** `recovered` is a draft that an earlier launch left, and `restored` an undone delete. */
export type SaveReason = EndReason | 'recovered' | 'restored';

export function createLogStore(
  { widget, clock }: Services,
  repository: Repository,
  writes: PendingWrites,
) {
  const store = createStore<LogState>(() => ({
    sessions: [],
    today: getToday(clock),
    is24Hour: clock.uses24HourClock(),
    isLoaded: false,
    overview: null,
    readError: null,
  }));
  const { getState, setState } = store;
  const saves = createEmitter<{ session: Session; reason: SaveReason }>();

  function publishSessions(sessions: Session[], isLoaded = getState().isLoaded) {
    const today = getToday(clock);
    const overview = isLoaded ? buildOverview(sessions, today) : null;
    setState({ sessions, today, is24Hour: clock.uses24HourClock(), isLoaded, overview });
    if (!overview) return;
    const { streakDays, todayMinutes, lastPracticeDate } = overview;
    // After a failed write the widget keeps its last values, until the next one.
    widget
      .update({ streakDays, todayMinutes, lastPracticeDate, updatedAt: new Date().toISOString() })
      .catch(() => undefined);
  }

  function addSession(session: Session, reason: SaveReason) {
    async function execute() {
      await repository.log.addSession(session);
      publishSessions(insertSession(getState().sessions, session));
      saves.emit({ session, reason });
    }
    return writes.runWrite({ kind: 'session', id: session.id, execute });
  }

  /** On failure the session is still in memory, and its save reports a lasting error. */
  const saveDraft = (session: Session) => repository.log.writeDraft(session).catch(() => undefined);

  async function saveSession(session: Session, reason: SaveReason) {
    const isStored = await addSession(session, reason);
    if (!isStored) await saveDraft(session);
  }

  async function load() {
    const { sessions, drafts, readError } = await repository.log.readLog();
    setState({ readError });
    publishSessions(sessions, readError === null);
    await Promise.all(drafts.map((draft) => saveSession(draft, 'recovered')));
  }

  const findSession = (id: string | undefined) =>
    getState().sessions.find((session) => session.id === id);

  async function updateSession(id: string, change: SessionAnnotation) {
    const session = findSession(id);
    if (!session) return;
    const annotation = { rating: session.rating, note: session.note, ...change };
    // A retry applies the annotation in memory again, since a reload may have replaced it.
    const execute = () => {
      setState(({ sessions }) => ({ sessions: annotateSession(sessions, id, annotation) }));
      return repository.log.updateSession(session, annotation);
    };
    await writes.runWrite({ kind: 'annotation', id, execute });
  }

  /** Resolves with whether the session was removed. */
  async function removeSession(session: Session): Promise<boolean> {
    try {
      await repository.log.removeSession(session);
    } catch {
      return false;
    }
    writes.discardWrites('annotation', session.id);
    publishSessions(deleteSession(getState().sessions, session.id));
    return true;
  }

  /** Resolves with whether the whole log was removed. */
  async function clearLog(): Promise<boolean> {
    try {
      await repository.log.clearLog();
    } catch {
      // Some months may have been removed already.
      await load();
      return false;
    }
    writes.discardWrites('session');
    writes.discardWrites('annotation');
    setState({ readError: null });
    publishSessions([], true);
    return true;
  }

  return {
    ...store,
    load,
    findSession,
    saveSession,
    saveDraft,
    updateSession,
    removeSession,
    clearLog,
    onSave: saves.subscribe,
    refreshOverview: () => publishSessions(getState().sessions),
    skipUnreadable: () => repository.skipFailedKeys().then(load),
  };
}
