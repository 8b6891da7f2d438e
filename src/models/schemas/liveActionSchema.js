import { z } from 'zod';
import { LIVE_ACTIONS } from '../live/liveActionTypes';
import { coordinateSchema, countSchema, idSchema, periodSchema, recordShape, sideSchema } from './commonSchemas';

// Optional fields are omitted when unused, because a season holds thousands of actions.
export const liveActionInputSchema = z.object({
  action: z.enum(Object.keys(LIVE_ACTIONS)),
  playerId: idSchema.nullable(),
  period: periodSchema,
  clockSec: countSchema,
  assistPlayerId: idSchema.nullish(),
  freePosition: z.boolean().optional(),
  side: sideSchema.optional(),
  durationSec: countSchema.optional(),
  detail: z.string().optional(),
  releasedActionId: idSchema.optional(),
  location: z.tuple([coordinateSchema, coordinateSchema]).nullish(),
});

export const liveActionSchema = liveActionInputSchema.extend({
  ...recordShape,
  sessionId: idSchema,
  seq: z.int().min(1),
  sortKey: z.number().optional(),
  undone: z.boolean(),
  dropped: z.boolean().optional(),
  deleted: z.boolean().optional(),
});
