import { useState } from 'react';
import { useSelector } from 'react-redux';

/** Selects the record with `id`, and keeps its last value while its screen closes after a delete. */
export function useRecord(selectById, id) {
  const record = useSelector((state) => selectById(state, id));
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? lastRecord;
}
