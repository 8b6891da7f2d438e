import { z } from 'zod';
import { getSecondsInGoal, MAX_MINUTES } from '../statLine';
import { STAT_KEYS } from '../stats';
import { countSchema, idSchema, recordShape, roleSchema } from './commonSchemas';

/** Each rule is the field that shows the error, its message, and the condition that a valid line satisfies. */
const COUNTER_RULES = [
  ['goals', 'Goals cannot exceed shots.', (line) => line.goals <= line.shots],
  [
    'shotsSaved',
    'Goals plus saved shots cannot exceed shots.',
    (line) => line.shotsSaved === 0 || line.goals + line.shotsSaved <= line.shots,
  ],
  [
    'freePositionGoals',
    'Free-position goals cannot exceed free-position shots.',
    (line) => line.freePositionGoals <= line.freePositionShots,
  ],
  ['freePositionShots', 'Free-position shots cannot exceed shots.', (line) => line.freePositionShots <= line.shots],
  [
    'shotsFaced',
    'Saves plus goals allowed cannot exceed shots faced.',
    (line) => line.saves + line.goalsAllowed <= line.shotsFaced,
  ],
  [
    'minutes',
    `Time in goal cannot exceed ${MAX_MINUTES} minutes.`,
    (line) => getSecondsInGoal(line) <= MAX_MINUTES * 60,
  ],
  ['seconds', 'Seconds run from 0 to 59.', (line) => line.seconds <= 59],
];

/** A draft's lines keep what was typed, so they are exempt from COUNTER_RULES. */
export const draftStatLineSchema = z.object({
  playerId: idSchema.nullable(),
  role: roleSchema,
  ...Object.fromEntries(STAT_KEYS.map((key) => [key, countSchema])),
  didNotPlay: z.boolean(),
  notes: z.string(),
});

export const statLineInputSchema = draftStatLineSchema.superRefine((line, context) => {
  for (const [field, message, isSatisfied] of COUNTER_RULES) {
    if (!isSatisfied(line)) context.addIssue({ code: 'custom', path: [field], message });
  }
});

export const statLineSchema = draftStatLineSchema.extend({ ...recordShape, gameId: idSchema });
