import { z } from 'zod';
import { HAND_LABELS, POSITION_LABELS } from '../player';
import { countSchema, imageNameSchema, recordShape, timestampSchema } from './commonSchemas';

export const playerInputSchema = z
  .object({
    firstName: z.string().trim(),
    lastName: z.string().trim(),
    jerseyText: z
      .string()
      .trim()
      .regex(/^\d{0,3}$/, 'Use up to three digits.'),
    position: z.enum(Object.keys(POSITION_LABELS)).nullable(),
    hand: z.enum(Object.keys(HAND_LABELS)).nullable(),
    photoUri: imageNameSchema.nullable(),
    notes: z.string(),
  })
  .refine((player) => player.firstName || player.lastName || player.jerseyText, {
    path: ['firstName'],
    message: 'Enter a name or a jersey number.',
  });

export const playerSchema = playerInputSchema.safeExtend({
  ...recordShape,
  createdAt: timestampSchema,
  jersey: countSchema.nullable(),
  deleted: z.boolean(),
});
