import { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../backup/backupFormat';
import { getStatLineId } from '../statLine';
import { awardSchema } from './awardSchema';
import { idSchema, imageNameSchema, recordShape, timestampSchema } from './commonSchemas';
import { contactLinkSchema, contactSchema } from './contactSchema';
import { gameEventSchema } from './gameEventSchema';
import { gameSchema } from './gameSchema';
import { liveActionSchema } from './liveActionSchema';
import { liveSessionSchema } from './liveSessionSchema';
import { packetSchema } from './packetSchema';
import { playerSchema } from './playerSchema';
import { playSchema } from './playSchema';
import { statLineInputSchema, statLineSchema } from './statLineSchema';
import { teamSchema } from './teamSchema';

const requireDerivedLineId = (schema) =>
  schema.refine((line) => line.id === getStatLineId(line.gameId, line.playerId), { path: ['id'] });

// A backup holds up to hundreds of thousands of records, which a compiled schema parses several times faster.
const compileSchemas = (schemasByName) =>
  Object.fromEntries(Object.entries(schemasByName).map(([name, schema]) => [name, z.compile(schema)]));

/** The schema of each collection's records. */
export const RECORD_SCHEMAS = compileSchemas({
  players: playerSchema,
  teams: teamSchema,
  games: gameSchema,
  statLines: requireDerivedLineId(statLineSchema),
  gameEvents: gameEventSchema,
  liveSessions: liveSessionSchema,
  liveActions: liveActionSchema,
  plays: playSchema,
  packets: packetSchema,
  contacts: contactSchema,
  contactLinks: contactLinkSchema,
  awards: awardSchema,
});

/** Replaces RECORD_SCHEMAS.statLines for a line of a saved game, which must also satisfy the counter rules. */
export const savedStatLineSchema = z.compile(
  requireDerivedLineId(statLineInputSchema.safeExtend({ ...recordShape, gameId: idSchema })),
);

// A search for one invalid character, because a pattern that matches megabytes can overflow the regex engine's stack.
function isBase64(text) {
  const paddingIndex = text.indexOf('=');
  const hasValidPadding = paddingIndex === -1 || ['=', '=='].includes(text.slice(paddingIndex));
  return text.length > 0 && text.length % 4 === 0 && hasValidPadding && !/[^A-Za-z0-9+/=]/.test(text);
}

/** What a backup of any version has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT) });

export const backupVersionSchema = z.object({ version: z.literal(BACKUP_VERSION) });

/** Everything but the records, which are validated in batches so that the screen can show progress. */
export const backupEnvelopeSchema = z
  .object({
    createdAt: timestampSchema,
    fileNumber: z.int().min(1),
    fileCount: z.int().min(1),
    unreadableCollections: z.array(z.enum(Object.keys(RECORD_SCHEMAS))),
    collections: z.strictObject(
      Object.fromEntries(Object.keys(RECORD_SCHEMAS).map((name) => [name, z.custom(Array.isArray)])),
    ),
    images: z.array(z.object({ name: imageNameSchema, base64: z.string().refine(isBase64) })),
  })
  .refine((envelope) => envelope.fileNumber <= envelope.fileCount, { path: ['fileNumber'] });
