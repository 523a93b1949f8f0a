import { createStore } from 'zustand';

import { localDateOf } from '@/lib/log/days';
import { withoutSession, withSession } from '@/lib/log/sessions';
import { summarise, type Summary } from '@/lib/log/summary';
import type { Session } from '@/lib/records';
import { formatRoundedDuration } from '@/lib/format';
import type { Repository } from '@/services/storage/repository';
import type { StreakWidget } from '@/services/StreakWidget';

import { type ReadTrouble, readTroubleFrom } from './storageTrouble';
import type { ToastStore } from './toastStore';

interface LogState {
  /** Newest first. */
  sessions: Session[];
  today: string;
  /** Null until the whole log has been read: a part of it would give a wrong streak. */
  summary: Summary | null;
  readTrouble: ReadTrouble | null;
  /** Sessions whose write failed, kept for another try. */
  unsaved: Session[];
}

export function createLogStore(repository: Repository, widget: StreakWidget, toasts: ToastStore) {
  const store = createStore<LogState>(() => ({
    sessions: [],
    today: localDateOf(new Date()),
    summary: null,
    readTrouble: null,
    unsaved: [],
  }));
  const { getState, setState } = store;

  function publish(sessions: Session[], whole = getState().summary !== null) {
    const now = new Date();
    const today = localDateOf(now);
    const summary = whole ? summarise(sessions, today) : null;
    setState({ sessions, today, summary });
    if (!summary) return;
    const { streakDays, todayMinutes, lastPracticeDate } = summary;
    // After a failed write the widget keeps its last values, until the next one.
    widget
      .update({ streakDays, todayMinutes, lastPracticeDate, updatedAt: now.toISOString() })
      .catch(() => undefined);
  }

  function offerRetry(text: string, run: () => void) {
    toasts.show({ kind: 'problem', text, action: { label: 'Retry', onPress: run } });
  }

  /** The session is still in memory if this fails, and its save reports any lasting trouble. */
  const keepDraft = (session: Session) => repository.writeDraft(session).catch(() => undefined);

  async function add(
    session: Session,
    text = `Saved ${formatRoundedDuration(session.durationSec)}`,
  ) {
    try {
      await repository.addSession(session);
    } catch {
      setState(({ unsaved }) => ({ unsaved: withSession(unsaved, session) }));
      offerRetry('This session could not be stored yet', retry);
      return keepDraft(session);
    }
    setState(({ unsaved }) => ({ unsaved: withoutSession(unsaved, session) }));
    publish(withSession(getState().sessions, session));
    toasts.show({ kind: 'done', text });
  }

  async function load() {
    const { sessions, drafts, errors } = await repository.readLog();
    setState({ readTrouble: errors.length > 0 ? readTroubleFrom(errors[0]) : null });
    publish(sessions, errors.length === 0);
    await Promise.all(
      drafts.map((draft) =>
        add(draft, `Saved ${formatRoundedDuration(draft.durationSec)} from last time`),
      ),
    );
  }

  async function retry() {
    if (getState().readTrouble) await load();
    await Promise.all(getState().unsaved.map((session) => add(session)));
  }

  async function remove(session: Session) {
    try {
      await repository.removeSession(session);
    } catch {
      return offerRetry('The session could not be deleted', () => remove(session));
    }
    publish(withoutSession(getState().sessions, session));
    const action = { label: 'Undo', onPress: () => add(session, 'Session restored') };
    toasts.show({ kind: 'note', text: 'Session deleted', action });
  }

  async function clear() {
    try {
      await repository.clearLog();
    } catch {
      // Some months may be gone already.
      await load();
      return offerRetry('The log could not be cleared', clear);
    }
    setState({ readTrouble: null, unsaved: [] });
    publish([], true);
    toasts.show({ kind: 'done', text: 'Log cleared' });
  }

  const recount = () => publish(getState().sessions);

  return { ...store, load, add, keepDraft, remove, clear, retry, recount };
}
