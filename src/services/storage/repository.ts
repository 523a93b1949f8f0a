import * as v from 'valibot';

import {
  CalibrationSchema,
  EntitlementSchema,
  SettingsSchema,
  SyllablesSchema,
} from '@/lib/schemas';
import { decodeRecord } from '@/lib/storage/serialization';

import type { InstallMarker } from '../InstallMarker';
import { createBulkReader } from './bulkReader';
import { createKeyValueStore, type StorageEntry } from './keyValueStore';
import { createLogRepository } from './logRepository';
import { createTextRepository } from './textRepository';

export type RecordKey = 'settings' | 'calibration' | 'entitlement' | 'syllables';

export interface StoredRecord<Value> {
  key: RecordKey;
  defaultValue: Value;
  read(): Promise<Value>;
  patch(fields: Partial<Value>): Promise<void>;
  /** Overwrites the stored value without reading it. */
  replace(value: Value): Promise<void>;
}

/** Every read and write of stored data, one at a time in call order. */
export function createRepository(installMarker: InstallMarker, onRepair: () => void) {
  const store = createKeyValueStore(onRepair);
  const reader = createBulkReader(store);
  const { createTransaction } = store;

  function createRecord<Value>(
    key: RecordKey,
    schema: v.GenericSchema<unknown, Value>,
    scope: 'user' | 'install',
  ): StoredRecord<Value> {
    const defaultValue = v.parse(schema, {});
    async function getEntry(): Promise<StorageEntry<Value>> {
      const installId = scope === 'install' ? await installMarker.getInstallId() : undefined;
      return {
        key,
        defaultValue,
        installId,
        decode: (item) => decodeRecord(item, schema, installId),
      };
    }
    return {
      key,
      defaultValue,
      read: createTransaction(async () => store.readValue(await getEntry())),
      patch: createTransaction(async (fields: Partial<Value>) =>
        store.updateValue(await getEntry(), (value) => ({ ...value, ...fields })),
      ),
      replace: createTransaction(async (value: Value) => store.writeValue(await getEntry(), value)),
    };
  }

  return {
    settings: createRecord('settings', SettingsSchema, 'user'),
    syllables: createRecord('syllables', SyllablesSchema, 'user'),
    calibration: createRecord('calibration', CalibrationSchema, 'install'),
    entitlement: createRecord('entitlement', EntitlementSchema, 'install'),
    log: createLogRepository(store, reader),
    texts: createTextRepository(store, reader, 'text/'),
    textDrafts: createTextRepository(store, reader, 'text-draft/'),
    skipFailedKeys: createTransaction(reader.skipFailedKeys),
  };
}

export type Repository = ReturnType<typeof createRepository>;
