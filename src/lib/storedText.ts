import * as v from 'valibot';

import { type Session, SessionSchema } from './records';

const FORMAT_VERSION = 1;

const VersionedSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  installId: v.optional(v.string()),
  data: v.optional(v.unknown()),
});

/** A later release wrote the value, so this one must neither read nor replace it. */
export class NewerFormatError extends Error {}

export interface Decoded<Value> {
  value: Value;
  /** False where `value` is only what could be rescued from the text. */
  intact: boolean;
}

export function encode(data: unknown, installId?: string): string {
  return JSON.stringify({ version: FORMAT_VERSION, installId, data });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function unwrap(text: string) {
  const { success, output } = v.safeParse(VersionedSchema, parseJson(text));
  if (!success) return undefined;
  if (output.version > FORMAT_VERSION) throw new NewerFormatError();
  return output;
}

/** A session outside its `month` counts as damage: it could never be found again to delete. */
export function decodeSessions(text: string, month = ''): Decoded<Session[]> {
  const data = unwrap(text)?.data;
  const whole = Array.isArray(data);
  // Sessions are flat, so each unbroken pair of braces in damaged text may still be one.
  const entries: unknown[] = whole ? data : (text.match(/\{[^{}]*\}/g) ?? []).map(parseJson);
  const value = entries
    .filter((entry) => v.is(SessionSchema, entry))
    .filter(({ localDate }) => localDate.startsWith(month));
  return { value, intact: whole && value.length === entries.length };
}

/**
 * Reads a record whose fields all have defaults; a bad field falls back alone.
 * One that another install wrote counts as absent.
 */
export function decodeFields<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
  installId?: string,
): Decoded<Value> {
  const stored = unwrap(text);
  if (!stored || stored.installId !== installId) {
    return { value: v.parse(schema, {}), intact: stored !== undefined };
  }
  const { issues = [] } = v.safeParse(schema, stored.data);
  const sound = Object.entries(Object(stored.data)).filter(([field]) =>
    issues.every((issue) => issue.path?.[0].key !== field),
  );
  return { value: v.parse(schema, Object.fromEntries(sound)), intact: issues.length === 0 };
}
