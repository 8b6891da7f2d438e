import { z } from 'zod';
import { FIELD_TYPES } from '../play/fieldTypes';
import { ITEM_KIND_LABELS, PLAY_LIMITS, STROKE_KIND_LABELS } from '../play/play';
import { coordinateSchema, idSchema, recordShape, timestampSchema } from './commonSchemas';

const hasUniqueIds = (elements) => new Set(elements.map((element) => element.id)).size === elements.length;

const itemSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(ITEM_KIND_LABELS)),
  x: coordinateSchema,
  y: coordinateSchema,
  label: z.string().max(PLAY_LIMITS.labelLength),
});

const strokeSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(STROKE_KIND_LABELS)),
  points: z
    .array(z.tuple([coordinateSchema, coordinateSchema]))
    .min(2)
    .max(PLAY_LIMITS.pointsPerStroke),
});

const stepSchema = z
  .object({
    order: z.int().min(0),
    note: z.string().max(PLAY_LIMITS.noteLength),
    items: z.array(itemSchema).max(PLAY_LIMITS.itemsPerStep),
    strokes: z.array(strokeSchema).max(PLAY_LIMITS.strokesPerStep),
  })
  .refine((step) => hasUniqueIds([...step.items, ...step.strokes]), 'A step holds the same item or line twice.');

export const tacticsNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(PLAY_LIMITS.nameLength, `Use up to ${PLAY_LIMITS.nameLength} characters.`);

export const playStepsSchema = z
  .array(stepSchema)
  .min(1)
  .max(PLAY_LIMITS.stepCount)
  .refine((steps) => steps.every((step, index) => step.order === index), 'The steps are out of order.');

export const playInputSchema = z.object({ name: tacticsNameSchema });

export const playSchema = playInputSchema.extend({
  ...recordShape,
  createdAt: timestampSchema,
  templateId: idSchema.nullable(),
  fieldType: z.enum(Object.keys(FIELD_TYPES)),
  steps: playStepsSchema,
});
