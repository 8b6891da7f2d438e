import { useState } from 'react';
import { useDevice } from '../context/ServiceContext';

/** Returns `existingId`, or one new id for the life of the form, so that a repeated save cannot create two records. */
export function useRecordId(existingId) {
  const device = useDevice();
  const [id] = useState(() => existingId ?? device.createId());
  return id;
}
