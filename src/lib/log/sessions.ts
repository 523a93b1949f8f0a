import type { Session } from '../records';

/** By day first, so that travel between time zones never splits a day in two. */
export function newestFirst(a: Session, b: Session): number {
  if (a.localDate !== b.localDate) return a.localDate < b.localDate ? 1 : -1;
  return Number(a.startedAt < b.startedAt) - Number(a.startedAt > b.startedAt);
}

export function withoutSession(sessions: Session[], { id }: Session): Session[] {
  return sessions.filter((session) => session.id !== id);
}

/** Adds a session once, to a list that is newest first. Its draft never replaces its final form. */
export function withSession(sessions: Session[], added: Session): Session[] {
  const held = sessions.find(({ id }) => id === added.id);
  if (held && held.durationSec >= added.durationSec) return sessions;
  const result = withoutSession(sessions, added);
  const firstOlder = result.findIndex((session) => newestFirst(added, session) <= 0);
  result.splice(firstOlder < 0 ? result.length : firstOlder, 0, added);
  return result;
}

/** The sessions, with each day's date ahead of its first one. */
export function underDayHeadings(sessions: Session[]): (Session | string)[] {
  const rows: (Session | string)[] = [];
  sessions.forEach((session, index) => {
    if (session.localDate !== sessions[index - 1]?.localDate) rows.push(session.localDate);
    rows.push(session);
  });
  return rows;
}
