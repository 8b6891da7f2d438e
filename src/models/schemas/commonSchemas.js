import { z } from 'zod';

const COUNT_MESSAGE = 'Enter a whole number, 0 or more.';

// Ids are used as object keys, so the names of Object.prototype's members are refused.
export const idSchema = z
  .string()
  .min(1)
  .max(200)
  .refine((id) => !(id in Object.prototype));
// A later time cannot be formatted as a date.
export const timestampSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));
export const countSchema = z.int(COUNT_MESSAGE).min(0, COUNT_MESSAGE);
export const localDateSchema = z.iso.date('Choose a date.');
export const sideSchema = z.enum(['us', 'them']);
export const roleSchema = z.enum(['field', 'goalkeeper']);
export const disciplineSchema = z.enum(['boys', 'girls']);
export const periodSchema = z.int().min(1).max(999);

/** A position as a fraction of the field's width or length. */
export const coordinateSchema = z.number().min(0).max(1);

/** A plain file name inside the images directory, never a path or a URL. */
export const imageNameSchema = z.string().regex(/^[\w-]{1,100}\.(jpg|png)$/);

export const recordShape = { id: idSchema, updatedAt: timestampSchema };

export function createRangeSchema({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}
