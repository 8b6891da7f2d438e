import { CorruptRecordError, ValidationError } from './errors';

function mapIssuesToFields(issues) {
  const fieldErrors = {};
  for (const issue of issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  return fieldErrors;
}

/** Returns `{ [field]: message }`, which is empty when `values` satisfy `schema`. */
export function getFieldErrors(schema, values) {
  return mapIssuesToFields(schema.safeParse(values).error?.issues ?? []);
}

/** Parses user input, or throws a ValidationError. */
export function parseInput(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (error) throw new ValidationError(error.issues[0].message, mapIssuesToFields(error.issues));
  return data;
}

/** Parses a stored record as it is opened, or throws a CorruptRecordError. Passes null through. */
export function parseStoredRecord(schema, record) {
  if (record === null) return null;
  const { data, error } = schema.safeParse(record);
  if (error) throw new CorruptRecordError(record.id, error);
  return data;
}
