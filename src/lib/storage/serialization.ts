import * as v from 'valibot';

import { type OwnText, OwnTextSchema, type Session, SessionSchema } from '../schemas';
import { FORMAT_VERSION, migrateData } from './migrations';
import { parseJson, recoverFlatObjects, recoverOwnText } from './recovery';

const EnvelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  installId: v.optional(v.string()),
  data: v.optional(v.unknown()),
});

/** A later release wrote the value, so this one must neither read nor replace it. */
export class NewerFormatError extends Error {}

export interface StoredItem {
  key: string;
  text: string;
}

export interface Decoded<Value> {
  value: Value;
  /** False if `value` is only the part that could be recovered. */
  isValid: boolean;
}

export function encodeValue(data: unknown, installId?: string): string {
  return JSON.stringify({ version: FORMAT_VERSION, installId, data });
}

function decodeEnvelope({ key, text }: StoredItem) {
  const { success, output } = v.safeParse(EnvelopeSchema, parseJson(text));
  if (!success) return undefined;
  if (output.version > FORMAT_VERSION) {
    throw new NewerFormatError(`Key ${key} has version ${output.version}, over ${FORMAT_VERSION}.`);
  }
  return { installId: output.installId, data: migrateData(key, output.data, output.version) };
}

/** A session outside `month` is invalid, since no later update or delete could locate it. */
export function decodeSessions(item: StoredItem, month = ''): Decoded<Session[]> {
  const data = decodeEnvelope(item)?.data;
  const isArray = Array.isArray(data);
  const entries: unknown[] = isArray ? data : recoverFlatObjects(item.text);
  const value = entries
    .filter((entry) => v.is(SessionSchema, entry))
    .filter(({ localDate }) => localDate.startsWith(month));
  return { value, isValid: isArray && value.length === entries.length };
}

export function decodeOwnText(item: StoredItem, id: string): Decoded<OwnText | null> {
  const data = decodeEnvelope(item)?.data;
  if (v.is(OwnTextSchema, data) && data.id === id) return { value: data, isValid: true };
  return { value: recoverOwnText(item.text, id), isValid: false };
}

/**
 * Decodes a record whose fields all have defaults; an invalid field alone takes its default.
 * A record with a different `installId` counts as absent.
 */
export function decodeRecord<Value>(
  item: StoredItem,
  schema: v.GenericSchema<unknown, Value>,
  installId?: string,
): Decoded<Value> {
  const envelope = decodeEnvelope(item);
  if (!envelope || envelope.installId !== installId) {
    return { value: v.parse(schema, {}), isValid: envelope !== undefined };
  }
  const { issues = [] } = v.safeParse(schema, envelope.data);
  const validFields = Object.entries(Object(envelope.data)).filter(([field]) =>
    issues.every((issue) => issue.path?.[0].key !== field),
  );
  return { value: v.parse(schema, Object.fromEntries(validFields)), isValid: issues.length === 0 };
}
