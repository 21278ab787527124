/** Compares by code unit, which orders ISO dates and plates and is faster than `localeCompare`. */
export const compareStrings = (first, second) => Number(first > second) - Number(first < second);

/** Returns a copy of `records` with `changes` merged into the record that has `id`. */
export const updateById = (records, id, changes) =>
  records.map((record) => (record.id === id ? { ...record, ...changes } : record));
