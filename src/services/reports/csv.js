/** Starts every CSV file, because Excel does not otherwise read it as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

// Spreadsheets evaluate text that starts with one of these, in its ASCII or its full-width form.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const QUOTED_CHARACTERS = /[",\r\n]/;

function formatField(value) {
  if (value === null) return '';
  if (typeof value === 'number') return String(value);
  const text = FORMULA_START.test(value) ? `'${value}` : value;
  return QUOTED_CHARACTERS.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/**
 * Formats one RFC 4180 record. Each of `values` is a string, a number or null. Only strings are guarded against
 * evaluation as a formula, so pass a negative figure as a number.
 */
export const formatCsvRow = (values) => `${values.map(formatField).join(',')}\r\n`;
