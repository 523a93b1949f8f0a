import {
  annotateSession,
  compareNewestFirst,
  deleteSession,
  insertSession,
} from '@/lib/log/sessions';
import type { Session, SessionAnnotation } from '@/lib/schemas';
import { decodeSessions } from '@/lib/storage/serialization';

import type { BulkReader } from './bulkReader';
import type { KeyValueStore, StorageEntry } from './keyValueStore';

const LOG_PREFIX = 'log/';
const DRAFT_PREFIX = 'draft/';

const createMonthEntry = (key: string): StorageEntry<Session[]> => ({
  key,
  defaultValue: [],
  decode: (item) => decodeSessions(item, key.split('/')[1]),
});
const createDraftEntry = (key: string): StorageEntry<Session[]> => ({
  key,
  defaultValue: [],
  decode: decodeSessions,
});
const getMonthKey = (session: Session) => LOG_PREFIX + session.localDate.slice(0, 7);
const getDraftKey = (session: Session) => DRAFT_PREFIX + session.id;

/** A draft saved while its month was skipped can duplicate a session. The first copy is kept. */
function mergeMonths(months: Session[][]): Session[] {
  const sessionsById = new Map<string, Session>();
  for (const session of months.flat()) {
    if (!sessionsById.has(session.id)) sessionsById.set(session.id, session);
  }
  return [...sessionsById.values()].sort(compareNewestFirst);
}

export function createLogRepository(store: KeyValueStore, reader: BulkReader) {
  const { createTransaction } = store;
  // A draft written since launch belongs to a session that is still running or still in memory.
  const activeDraftIds = new Set<string>();

  /** `log/YYYY-MM` or, if that is skipped, `log/YYYY-MM/2` and so on. */
  async function getWritableKey(session: Session) {
    const skippedKeys = await reader.getSkippedKeys();
    let key = getMonthKey(session);
    for (let part = 2; skippedKeys.has(key); part++) key = `${getMonthKey(session)}/${part}`;
    return key;
  }

  async function updateMonth(session: Session, edit: (sessions: Session[]) => Session[]) {
    const skippedKeys = await reader.getSkippedKeys();
    for (const key of await store.listKeys(getMonthKey(session))) {
      if (!skippedKeys.has(key)) await store.updateValue(createMonthEntry(key), edit);
    }
  }

  return {
    readLog: createTransaction(async () => {
      const months = await reader.readAll(LOG_PREFIX, createMonthEntry);
      const drafts = await reader.readAll(DRAFT_PREFIX, createDraftEntry);
      return {
        sessions: mergeMonths(months.values),
        /** Sessions that an earlier launch did not save. */
        drafts: drafts.values.flat().filter(({ id }) => !activeDraftIds.has(id)),
        readError: months.readError ?? drafts.readError,
      };
    }),

    writeDraft: createTransaction((session: Session) => {
      activeDraftIds.add(session.id);
      return store.writeValue(createDraftEntry(getDraftKey(session)), [session]);
    }),

    addSession: createTransaction(async (session: Session) => {
      const entry = createMonthEntry(await getWritableKey(session));
      await store.updateValue(entry, (sessions) => insertSession(sessions, session));
      // A leftover draft is harmless, since inserting it again changes nothing.
      await store.removeKey(getDraftKey(session)).catch(() => undefined);
    }),

    updateSession: createTransaction((session: Session, annotation: SessionAnnotation) =>
      updateMonth(session, (sessions) => annotateSession(sessions, session.id, annotation)),
    ),

    removeSession: createTransaction(async (session: Session) => {
      await store.removeKey(getDraftKey(session));
      await updateMonth(session, (sessions) => deleteSession(sessions, session.id));
    }),

    clearLog: createTransaction(async () => {
      const monthKeys = await store.listKeys(LOG_PREFIX);
      await store.removePrefix(DRAFT_PREFIX);
      await store.removePrefix(LOG_PREFIX);
      for (const key of monthKeys) await reader.unskipKey(key);
    }),
  };
}
