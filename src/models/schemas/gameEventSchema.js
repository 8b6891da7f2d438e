import { z } from 'zod';
import { EVENT_TYPE_LABELS } from '../gameEvent';
import { formatDuration, getPeriodLengthSec } from '../gameFormat';
import { countSchema, createRangeSchema, idSchema, periodSchema, recordShape, sideSchema } from './commonSchemas';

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

/** Validates the event form's `minutesLeft` and `secondsLeft` against the period's length in `format`. */
export function createEventTimeSchema(format) {
  return z
    .object({ period: periodSchema, minutesLeft: countSchema, secondsLeft: createRangeSchema({ min: 0, max: 59 }) })
    .superRefine(({ period, minutesLeft, secondsLeft }, context) => {
      const lengthSec = getPeriodLengthSec(format, period);
      if (minutesLeft * 60 + secondsLeft <= lengthSec) return;
      const message = `Enter a time from 0:00 to ${formatDuration(lengthSec)}.`;
      context.addIssue({ code: 'custom', path: ['secondsLeft'], message });
    });
}
