import { pickRosterFile } from '../../src/services/rosterImportService';
import { createTestContext } from './testContext';

/** Reads `bytes` as the roster file that the user picked. */
export function readRosterBytes(bytes) {
  const file = { name: 'roster.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
  return pickRosterFile(createTestContext({ documents: { pickDocument: async () => file } }));
}

export const listPlayerFields = ({ rows }) => rows.filter((row) => row.skipReason === null).map((row) => row.fields);
