export const FORMAT_VERSION = 1;

/** Every collection name, with the label that recovery messages show. */
export const COLLECTION_LABELS = {
  players: 'players',
  teams: 'teams',
  games: 'games',
  statLines: 'stat lines',
  gameEvents: 'game events',
  liveSessions: 'live sessions',
  liveActions: 'live actions',
  plays: 'plays',
  packets: 'packets',
  contacts: 'contacts',
  contactLinks: 'contact links',
  awards: 'awards',
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_LABELS);

export const COLLECTIONS_DIRECTORY = 'collections';
export const JOURNAL_DIRECTORY = 'journal';
export const QUARANTINE_DIRECTORY = 'quarantine';

const isRecord = (value) => typeof value?.id === 'string' && typeof value.updatedAt === 'number';

export const isRecordList = (value) => Array.isArray(value) && value.every(isRecord);
