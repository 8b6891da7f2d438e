import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createPrinter } from '../../src/device/printer';
import { markup } from '../../src/services/reports/markup';
import { sharePdf } from '../../src/services/reports/pdfDocument';
import { createMemoryFiles } from '../support/createMemoryFiles';

const mockContentsByUri = new Map();
const mockDirectoryUris = new Set();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/font.ttf' }) }) },
}));
// As strict as expo-file-system: a move needs the target's directory, and `overwrite` to replace a file.
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      const directoryUri = uri.slice(0, uri.lastIndexOf('/'));
      this.uri = uri;
      this.parentDirectory = { uri: directoryUri, create: () => mockDirectoryUris.add(directoryUri) };
    }

    async base64() {
      return Buffer.from(mockContentsByUri.get(this.uri)).toString('base64');
    }

    async move(target, { overwrite } = {}) {
      if (!mockDirectoryUris.has(target.parentDirectory.uri)) throw new Error(`No directory for uri=${target.uri}`);
      if (mockContentsByUri.has(target.uri) && !overwrite) throw new Error(`Target exists: uri=${target.uri}`);
      mockContentsByUri.set(target.uri, mockContentsByUri.get(this.uri));
      mockContentsByUri.delete(this.uri);
    }
  },
}));

const PRINTED_URI = 'file:///cache/Print/5f0c.pdf';
const EXPORTED_URI = 'file:///cache/exports/Report.pdf';

const shareFile = jest.fn();

function printReport(platform, documentFields) {
  jest.replaceProperty(Platform, 'OS', platform);
  const printer = createPrinter(createMemoryFiles({ rootUri: 'file:///cache' }));
  const device = { printer, sharing: { shareFile } };
  return sharePdf({ device }, { title: 'Report', body: markup`<p>Hawks</p>`, ...documentFields });
}

const getPrintOptions = () => printToFileAsync.mock.lastCall[0];

beforeEach(() => {
  shareFile.mockClear();
  mockDirectoryUris.clear();
  mockContentsByUri.clear();
  mockContentsByUri.set('file:///cache/font.ttf', 'glyphs');
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockContentsByUri.set(PRINTED_URI, html);
    return { uri: PRINTED_URI, numberOfPages: 1 };
  });
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['portrait', { width: 612, height: 792 }],
  ['landscape', { width: 792, height: 612 }],
])('a %s page is US Letter', async (orientation, expectedSize) => {
  await printReport('ios', { orientation });
  expect(getPrintOptions()).toMatchObject(expectedSize);
});

test('iOS gets its margins from the print option only', async () => {
  await printReport('ios');
  expect(getPrintOptions().margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
  expect(getPrintOptions().html).not.toContain('@page');
});

test('Android gets its margins from CSS', async () => {
  await printReport('android');
  expect(getPrintOptions().html).toMatch(/@page {[^}]*margin: 36pt/);
});

test('Android ignores the system font size', async () => {
  await printReport('android');
  expect(getPrintOptions().textZoom).toBe(100);
});

test('the bundled fonts are inlined', async () => {
  await printReport('ios');
  expect(getPrintOptions().html).toContain(`data:font/ttf;base64,${Buffer.from('glyphs').toString('base64')}`);
});

test('the PDF is shared under its title, not its random name', async () => {
  await printReport('ios');
  expect(mockContentsByUri.get(EXPORTED_URI)).toContain('Hawks');
  expect(shareFile).toHaveBeenCalledWith({ path: 'exports/Report.pdf', mimeType: 'application/pdf' });
});

test('a second PDF with the same title replaces the first', async () => {
  await printReport('ios');
  await printReport('ios', { body: markup`<p>Corrected</p>` });
  expect(mockContentsByUri.get(EXPORTED_URI)).toContain('Corrected');
});

test('a failed print shares nothing', async () => {
  printToFileAsync.mockRejectedValue(new Error('PDF was not rendered'));
  await expect(printReport('ios')).rejects.toThrow('PDF was not rendered');
  expect(shareFile).not.toHaveBeenCalled();
});
