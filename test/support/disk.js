const values = new Map();

function guarded(operation, run) {
  return async (key, value) => {
    if (disk.failsAt(operation, key ?? '')) throw new Error(`Could not ${operation} ${key}`);
    return run(key, value);
  };
}

/** AsyncStorage in memory, which fails where `failsAt(operation, key)` says so. */
export const disk = {
  values,
  failsAt: () => false,
  getAllKeys: guarded('list', () => [...values.keys()]),
  getItem: guarded('read', (key) => values.get(key) ?? null),
  setItem: guarded('write', (key, value) => void values.set(key, value)),
  removeItem: guarded('remove', (key) => void values.delete(key)),

  mend() {
    disk.failsAt = () => false;
  },
  wipe() {
    disk.mend();
    values.clear();
  },
  keysUnder: (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
  data: (key) => JSON.parse(values.get(key) ?? '{}').data,
  log: () => disk.keysUnder('log/').sort().reverse().flatMap(disk.data),
};
