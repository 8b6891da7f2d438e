/** A refused request. `message` is shown to the user; `fieldErrors` maps a form field to its message. */
export class ValidationError extends Error {
  constructor(message, fieldErrors = {}) {
    super(message);
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}

/** A stored record that does not match its schema. */
export class CorruptRecordError extends Error {
  constructor(id, cause) {
    super(`Stored record id=${id} does not match its schema`, { cause });
    this.name = 'CorruptRecordError';
  }
}
