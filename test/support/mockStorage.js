const values = new Map();

function guarded(operation, run) {
  return async (key, value) => {
    if (mockStorage.failsAt(operation, key ?? '')) throw new Error(`Could not ${operation} ${key}`);
    return run(key, value);
  };
}

/** AsyncStorage in memory, which fails where `failsAt(operation, key)` says so. */
export const mockStorage = {
  values,
  failsAt: () => false,
  getAllKeys: guarded('list', () => [...values.keys()]),
  getItem: guarded('read', (key) => values.get(key) ?? null),
  setItem: guarded('write', (key, value) => void values.set(key, value)),
  removeItem: guarded('remove', (key) => void values.delete(key)),

  clearFailures() {
    mockStorage.failsAt = () => false;
  },
  reset() {
    mockStorage.clearFailures();
    values.clear();
  },
  keysUnder: (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
  data: (key) => JSON.parse(values.get(key) ?? '{}').data,
  log: () => mockStorage.keysUnder('log/').sort().reverse().flatMap(mockStorage.data),
};
