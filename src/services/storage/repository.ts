import * as v from 'valibot';

import { newestFirst, withoutSession, withSession } from '@/lib/log/sessions';
import { CalibrationSchema, EntitlementSchema, type Session, SettingsSchema } from '@/lib/records';
import { decodeFields, decodeSessions } from '@/lib/storedText';

import type { InstallMarker } from '../InstallMarker';
import { createShelf, SET_ASIDE, type Slot } from './shelf';

const LOG = 'log/';
const DRAFT = 'draft/';
const MONTHS_BETWEEN_BREATHS = 12;

export interface StoredRecord<Value> {
  empty: Value;
  read(): Promise<Value>;
  patch(fields: Partial<Value>): Promise<void>;
}

interface LogContents {
  sessions: Session[];
  /** Sessions that an earlier launch did not get to save. */
  drafts: Session[];
  /** One for each key that could not be read. */
  errors: unknown[];
}

const sessionsAt = (key: string): Slot<Session[]> => ({
  key,
  empty: [],
  decode: (text) => decodeSessions(text, key.split(LOG)[1]),
});
const monthOf = (session: Session) => sessionsAt(LOG + session.localDate.slice(0, 7));
const draftOf = (session: Session) => sessionsAt(DRAFT + session.id);

/** Every read and write of stored data, one at a time in the order asked. */
export function createRepository(installMarker: InstallMarker, onRepair: () => void) {
  const shelf = createShelf(onRepair);

  // A draft written since launch belongs to practice that is still going, or still in memory.
  const ownDrafts = new Set<string>();

  let lastJob: Promise<unknown> = Promise.resolve();
  function queued<Args extends unknown[], Result>(job: (...args: Args) => Promise<Result>) {
    return (...args: Args) => {
      const result = lastJob.then(() => job(...args));
      lastJob = result.catch(() => undefined);
      return result;
    };
  }

  function record<Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
    belongsTo: 'person' | 'install',
  ): StoredRecord<Value> {
    const empty = v.parse(schema, {});
    const slot = async (): Promise<Slot<Value>> => {
      const installId = belongsTo === 'install' ? await installMarker.getInstallId() : undefined;
      return { key, empty, installId, decode: (text) => decodeFields(text, schema, installId) };
    };
    return {
      empty,
      read: queued(async () => shelf.read(await slot())),
      patch: queued(async (fields: Partial<Value>) =>
        shelf.change(await slot(), (value) => ({ ...value, ...fields })),
      ),
    };
  }

  return {
    settings: record('settings', SettingsSchema, 'person'),
    calibration: record('calibration', CalibrationSchema, 'install'),
    entitlement: record('entitlement', EntitlementSchema, 'install'),

    readLog: queued(async () => {
      const log: LogContents = { sessions: [], drafts: [], errors: [] };
      const noteError = (error: unknown) => {
        log.errors.push(error);
        return [];
      };
      const stored = await shelf.keysUnder(LOG, DRAFT).catch(noteError);
      const keys = stored.filter((key) => !ownDrafts.has(key));
      for (const [index, key] of keys.sort().reverse().entries()) {
        const sessions = await shelf.read(sessionsAt(key)).catch(noteError);
        (key.startsWith(LOG) ? log.sessions : log.drafts).push(...sessions.sort(newestFirst));
        // Lets taps through while years of log are checked.
        if ((index + 1) % MONTHS_BETWEEN_BREATHS === 0) await new Promise((go) => setTimeout(go));
      }
      return log;
    }),

    writeDraft: queued((session: Session) => {
      ownDrafts.add(draftOf(session).key);
      return shelf.write(draftOf(session), [session]);
    }),

    addSession: queued(async (session: Session) => {
      await shelf.change(monthOf(session), (month) => withSession(month, session));
      // A draft left behind does no harm: saving it again changes nothing.
      await shelf.remove(draftOf(session).key).catch(() => undefined);
    }),

    removeSession: queued(async (session: Session) => {
      await shelf.remove(draftOf(session).key);
      await shelf.change(monthOf(session), (month) => withoutSession(month, session));
    }),

    clearLog: queued(async () => {
      for (const key of await shelf.keysUnder(LOG, DRAFT, SET_ASIDE + LOG, SET_ASIDE + DRAFT)) {
        await shelf.remove(key);
      }
    }),
  };
}

export type Repository = ReturnType<typeof createRepository>;
