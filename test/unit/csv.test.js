import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsvRow } from '../../src/services/reports/csv';

const csvText = fc.string({ unit: fc.constantFrom(...'ab1é ,;"\'\r\n\t=+-@') });

const parseRow = (text) => Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data[0];

test('a record ends with CRLF', () => {
  expect(formatCsvRow(['Grant', 3])).toBe('Grant,3\r\n');
});

test('null is an empty field, and zero is not', () => {
  expect(formatCsvRow([null, 0])).toBe(',0\r\n');
});

test.each([
  ['Grant, Jr.', '"Grant, Jr."'],
  ['The "Pit"', '"The ""Pit"""'],
  ['Field 1\nNorth', '"Field 1\nNorth"'],
])('%j is quoted', (value, expected) => {
  expect(formatCsvRow([value])).toBe(`${expected}\r\n`);
});

test.each(['=1+1', '+1', '-3', '@SUM(A1)', ' =1+1', '\tA1', '＝1+1'])('the text %j gets an apostrophe', (value) => {
  expect(formatCsvRow([value])).toBe(`'${value}\r\n`);
});

test('the number -3 gets no apostrophe', () => {
  expect(formatCsvRow([-3])).toBe('-3\r\n');
});

test('a CSV parser reads any text back, apart from a leading apostrophe', () => {
  fc.assert(
    fc.property(fc.array(csvText, { minLength: 2 }), (values) => {
      const fields = parseRow(formatCsvRow(values));
      expect(fields).toHaveLength(values.length);
      values.forEach((value, index) => expect([value, `'${value}`]).toContain(fields[index]));
    }),
  );
});

test('no text field starts as a formula', () => {
  fc.assert(
    fc.property(csvText, (value) => {
      expect(parseRow(formatCsvRow([value, 0]))[0]).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});
