import { useCallback, useRef, useState } from 'react';

/**
 * Returns `{ values, setValues, setIsFrozen }`. `setValues` never changes, and does nothing while frozen. useFormSubmit
 * freezes a submitted form: a failed write can wait long for Retry, and would not include an edit made meanwhile.
 */
export function useFormValues(initialValues) {
  const [values, setStoredValues] = useState(initialValues);
  const isFrozenRef = useRef(false);

  const setValues = useCallback((update) => {
    if (!isFrozenRef.current) setStoredValues(update);
  }, []);

  function setIsFrozen(isFrozen) {
    isFrozenRef.current = isFrozen;
  }

  return { values, setValues, setIsFrozen };
}
