import { useState } from 'react';
import { getFieldErrors } from '../models/validation';
import { isEmptyObject, pickChangedFields } from '../utils/collections';
import { useFormValues } from './useFormValues';

/** Form state validated by the zod `schema`. `changes` holds only the fields that differ from `initialValues`. */
export function useForm(schema, initialValues) {
  const [baseline] = useState(initialValues);
  const { values, setValues, setIsFrozen } = useFormValues(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const changes = pickChangedFields(baseline, values);
  const allErrors = getFieldErrors(schema, values);
  const errors = Object.fromEntries(Object.entries(allErrors).filter(([field]) => wasSubmitted || field in changes));
  const setFields = (fields) => setValues((current) => ({ ...current, ...fields }));

  /** Reveals every error, and returns whether there is none. */
  function validateForm() {
    setWasSubmitted(true);
    return isEmptyObject(allErrors);
  }

  return {
    values,
    changes,
    errors,
    isDirty: !isEmptyObject(changes),
    submitError: wasSubmitted ? Object.values(allErrors)[0] : undefined,
    setFields,
    setIsFrozen,
    validateForm,
    getFieldProps: (field) => ({
      value: values[field],
      error: errors[field],
      onChange: (value) => setFields({ [field]: value }),
    }),
  };
}
