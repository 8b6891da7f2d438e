import { z } from 'zod';
import { SHORT_NAME_MAX_LENGTH } from '../team';
import { disciplineSchema, idSchema, imageNameSchema, recordShape } from './commonSchemas';

export const teamInputSchema = z.object({
  name: z.string().trim().min(1, 'Enter the team’s name.'),
  shortName: z.string().trim().max(SHORT_NAME_MAX_LENGTH, `Use up to ${SHORT_NAME_MAX_LENGTH} characters.`),
  logoUri: imageNameSchema.nullable(),
  homeField: z.string().trim(),
  season: z.string().trim(),
  discipline: disciplineSchema,
  playerIds: z.array(idSchema),
});

export const teamSchema = teamInputSchema.extend({ ...recordShape, deleted: z.boolean() });
