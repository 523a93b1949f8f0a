import type { OwnText } from '@/lib/schemas';
import { decodeOwnText } from '@/lib/storage/serialization';

import type { BulkReader } from './bulkReader';
import type { KeyValueStore, StorageEntry } from './keyValueStore';

/** A collection of texts, each under the key `prefix + id`. */
export function createTextRepository(store: KeyValueStore, reader: BulkReader, prefix: string) {
  const createEntry = (key: string): StorageEntry<OwnText | null> => ({
    key,
    defaultValue: null,
    decode: (item) => decodeOwnText(item, key.slice(prefix.length)),
  });

  return {
    readAll: store.createTransaction(async () => {
      const { values, readError } = await reader.readAll(prefix, createEntry);
      return { texts: values.filter((text) => text !== null), readError };
    }),
    writeText: store.createTransaction((text: OwnText) =>
      // An update, so that an unreadable value is never overwritten.
      store.updateValue(createEntry(prefix + text.id), () => text),
    ),
    removeText: store.createTransaction((id: string) => store.purgeKey(prefix + id)),
  };
}
