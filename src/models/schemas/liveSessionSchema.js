import { z } from 'zod';
import { STARTING_SCORE_RANGE } from '../live/liveSession';
import {
  countSchema,
  createRangeSchema,
  disciplineSchema,
  idSchema,
  periodSchema,
  recordShape,
  roleSchema,
  timestampSchema,
} from './commonSchemas';
import { gameFormatSchema } from './gameSchema';

export const liveSetupSchema = gameFormatSchema.extend({
  discipline: disciplineSchema,
  startOur: createRangeSchema(STARTING_SCORE_RANGE),
  startTheir: createRangeSchema(STARTING_SCORE_RANGE),
  trackedPlayerIds: z.array(idSchema).min(1, 'Choose at least one player to track.'),
  startGoalkeeperId: idSchema.nullable(),
  tracksShotLocations: z.boolean().optional(),
});

export const liveSessionSchema = liveSetupSchema.extend({
  ...recordShape,
  createdAt: timestampSchema,
  gameId: idSchema,
  // A continued session starts from a live score, which has no upper limit.
  startOur: countSchema,
  startTheir: countSchema,
  startPeriod: periodSchema,
  startElapsedSec: countSchema,
  roles: z.record(idSchema, roleSchema),
  state: z.enum(['setup', 'running', 'paused', 'ended', 'applied']),
  currentPeriod: periodSchema,
  elapsedSec: countSchema,
  elapsedRemainderMs: countSchema,
  clockStartedAt: timestampSchema.nullable(),
  cursor: countSchema,
  ourScore: countSchema,
  theirScore: countSchema,
  hasShotLocations: z.boolean().optional(),
});
