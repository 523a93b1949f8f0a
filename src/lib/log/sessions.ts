import type { Session, SessionAnnotation } from '../schemas';

/** By day first, so that travel between time zones never splits a day in two. */
export function compareNewestFirst(a: Session, b: Session): number {
  if (a.localDate !== b.localDate) return a.localDate < b.localDate ? 1 : -1;
  return Number(a.startedAt < b.startedAt) - Number(a.startedAt > b.startedAt);
}

/** Returns `sessions` itself if it lacks `id`. */
export function deleteSession(sessions: Session[], id: string): Session[] {
  const remaining = sessions.filter((session) => session.id !== id);
  return remaining.length === sessions.length ? sessions : remaining;
}

/** Returns `sessions` itself if it lacks `id`. */
export function annotateSession(sessions: Session[], id: string, annotation: SessionAnnotation) {
  if (!sessions.some((session) => session.id === id)) return sessions;
  return sessions.map((session) => (session.id === id ? { ...session, ...annotation } : session));
}

/** Inserts into a newest-first list. A draft never replaces the saved session with its id. */
export function insertSession(sessions: Session[], inserted: Session): Session[] {
  const existing = sessions.find(({ id }) => id === inserted.id);
  if (existing && existing.durationSec >= inserted.durationSec) return sessions;
  const result = sessions.filter((session) => session !== existing);
  const olderIndex = result.findIndex((session) => compareNewestFirst(inserted, session) <= 0);
  result.splice(olderIndex < 0 ? result.length : olderIndex, 0, inserted);
  return result;
}

/** The sessions, with each day's date before its first one. */
export function insertDayHeadings(sessions: Session[]): (Session | string)[] {
  const rows: (Session | string)[] = [];
  sessions.forEach((session, index) => {
    if (session.localDate !== sessions[index - 1]?.localDate) rows.push(session.localDate);
    rows.push(session);
  });
  return rows;
}
