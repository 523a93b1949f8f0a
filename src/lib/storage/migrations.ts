/** Converts one key's data from a format version to the next. */
type Migration = (key: string, data: unknown) => unknown;

/** Every other format 1 value is valid in format 2 as it is. */
const migrateFormat1: Migration = (key, data) => {
  if (key !== 'settings' || typeof data !== 'object' || data === null) return data;
  if (!('timeToBreathe' in data)) return data;
  const { timeToBreathe, ...settings } = data;
  return { ...settings, pacedSentenceMode: timeToBreathe ? 'rest' : 'continue' };
};

/** The migration at index n converts version n + 1. */
const MIGRATIONS = [migrateFormat1];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Runs in memory. A key is rewritten in the current format only when its value next changes. */
export function migrateData(key: string, data: unknown, version: number): unknown {
  return MIGRATIONS.slice(version - 1).reduce((value, migrate) => migrate(key, value), data);
}
