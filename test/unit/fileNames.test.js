import fc from 'fast-check';
import { createFileName } from '../../src/services/exportFiles';

test.each([
  ['2027-04-10 Hawks vs St. Mary’s (JV)', '2027-04-10-Hawks-vs-St-Marys-JV.pdf'],
  ['../../contacts.json', 'contacts-json.pdf'],
  ['A/B\\C:D*E?"F"<G>|#%', 'A-B-C-D-E-F-G.pdf'],
  ['Jose\u0301 東京', 'José-東京.pdf'],
  ['🥍 …', 'Creasebook.pdf'],
])('%j becomes %s', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('a name of four-byte letters fits the 255 bytes that file systems allow', () => {
  expect(Buffer.byteLength(createFileName('𠮷'.repeat(300), 'json'))).toBeLessThanOrEqual(255);
});

test('any title gives letters and digits between single hyphens', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }), (title) => {
      expect(createFileName(title, 'csv')).toMatch(/^[\p{L}\p{M}\p{N}]+(-[\p{L}\p{M}\p{N}]+)*\.csv$/u);
    }),
  );
});
