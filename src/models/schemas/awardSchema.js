import { z } from 'zod';
import { OWNER_TYPE_LABELS } from '../owner';
import { idSchema, imageNameSchema, localDateSchema, recordShape } from './commonSchemas';

const OWNER_MESSAGE = 'Choose a player or a team.';

export const awardInputSchema = z.object({
  title: z.string().trim().min(1, 'Enter a title.'),
  date: localDateSchema,
  ownerType: z.enum(Object.keys(OWNER_TYPE_LABELS), OWNER_MESSAGE),
  ownerId: z.string(OWNER_MESSAGE).pipe(idSchema),
  notes: z.string(),
  imageUris: z.array(imageNameSchema),
});

export const awardSchema = awardInputSchema.extend(recordShape);
