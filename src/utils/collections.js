/** Compares by code unit, which orders ISO dates and plates and is faster than `localeCompare`. */
export const compareStrings = (first, second) => Number(first > second) - Number(first < second);

/** Returns a copy of `records` with `changes` merged into the record that has `id`. */
export const updateById = (records, id, changes) =>
  records.map((record) => (record.id === id ? { ...record, ...changes } : record));

/** Returns a Map from each key to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
