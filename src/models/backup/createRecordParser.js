import { RECORD_SCHEMAS, savedStatLineSchema } from '../schemas/backupSchema';

/**
 * Returns `parseRecord(collectionName, record)`, which gives zod's `{ data, error }`. `games` are the unvalidated games
 * that the records belong to. Backup and import share it, so the app never writes a record that it would refuse.
 */
export function createRecordParser(games) {
  const savedGameIds = new Set(games.filter((game) => game?.status === 'saved').map((game) => game.id));
  return function parseRecord(collectionName, record) {
    const isSavedLine = collectionName === 'statLines' && savedGameIds.has(record?.gameId);
    return (isSavedLine ? savedStatLineSchema : RECORD_SCHEMAS[collectionName]).safeParse(record);
  };
}
