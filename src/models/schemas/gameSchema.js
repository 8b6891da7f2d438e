import { z } from 'zod';
import { RESULT_LABELS } from '../game';
import { PERIOD_COUNT_RANGE, PERIOD_LENGTH_RANGE_MIN } from '../gameFormat';
import {
  countSchema,
  createRangeSchema,
  idSchema,
  localDateSchema,
  recordShape,
  timestampSchema,
} from './commonSchemas';

export const gameFormatSchema = z.object({
  periods: createRangeSchema(PERIOD_COUNT_RANGE),
  periodLengthMin: createRangeSchema(PERIOD_LENGTH_RANGE_MIN),
  overtimeLengthsMin: z.array(createRangeSchema(PERIOD_LENGTH_RANGE_MIN)).min(1),
});

export const gameInputSchema = z
  .object({
    mode: z.enum(['individual', 'coach']),
    teamId: idSchema.nullable(),
    opponent: z.string().trim(),
    date: localDateSchema,
    venue: z.string().trim(),
    season: z.string().trim(),
    ourScore: countSchema,
    theirScore: countSchema,
    overtime: z.boolean(),
    tiebreak: z.boolean(),
    format: gameFormatSchema.nullable(),
    notes: z.string(),
    status: z.enum(['draft', 'saved']),
    excludedFromStats: z.boolean().optional(),
  })
  .refine((game) => game.overtime || !game.tiebreak, { path: ['tiebreak'], message: 'A tiebreak needs overtime.' });

export const gameSchema = gameInputSchema.safeExtend({
  ...recordShape,
  createdAt: timestampSchema,
  result: z.enum(Object.keys(RESULT_LABELS)),
  playerIds: z.array(idSchema),
  trackedLocked: z.boolean(),
});
