import { z } from 'zod';
import { idSchema, recordShape, timestampSchema } from './commonSchemas';
import { tacticsNameSchema } from './playSchema';

export const packetInputSchema = z.object({
  name: tacticsNameSchema,
  gameId: idSchema.nullable(),
  playIds: z.array(idSchema).refine((ids) => new Set(ids).size === ids.length, 'A packet holds each play once.'),
});

export const packetSchema = packetInputSchema.extend({ ...recordShape, createdAt: timestampSchema });
