import { z } from 'zod';
import { EVENT_TYPE_LABELS } from '../gameEvent';
import { countSchema, idSchema, periodSchema, recordShape, sideSchema } from './commonSchemas';

export const gameEventInputSchema = z.object({
  period: periodSchema,
  clockSec: countSchema,
  type: z.enum(Object.keys(EVENT_TYPE_LABELS)),
  side: sideSchema,
  playerId: idSchema.nullable(),
  assistPlayerId: idSchema.nullable(),
  durationSec: countSchema.nullable(),
  detail: z.string().trim(),
});

export const gameEventSchema = gameEventInputSchema.extend({ ...recordShape, gameId: idSchema });
