/** Caches the result of `compute` for as long as its argument object is alive. */
export function memoizeByIdentity<Source extends object, Result>(
  compute: (source: Source) => Result,
) {
  const cache = new WeakMap<Source, Result>();
  return (source: Source): Result => {
    const result = cache.get(source) ?? compute(source);
    cache.set(source, result);
    return result;
  };
}
