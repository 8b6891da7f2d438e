import { z } from 'zod';
import { getContactLinkId } from '../contactLink';
import { OWNER_TYPE_LABELS } from '../owner';
import { countSchema, idSchema, recordShape } from './commonSchemas';

// Digits with any punctuation, and an optional extension: formats differ by country and by address book.
const PHONE_PATTERN = /^$|^[^\p{L}\d]*\d\P{L}*((x|ext\.?)\s*\d+)?$/iu;
const EMAIL_PATTERN = /^$|^[^\s@]+@[^\s@]+$/;

export const contactInputSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  relation: z.string().trim(),
  phone: z.string().trim().regex(PHONE_PATTERN, 'Enter one number, like 202-555-0143.'),
  email: z.string().trim().regex(EMAIL_PATTERN, 'Enter an address like name@example.com.'),
  // Absent in a backup, because the id is only valid on the device that imported the contact.
  sourceDeviceId: z.string().nullable().default(null),
});

export const contactSchema = contactInputSchema.extend(recordShape);

export const contactLinkSchema = z
  .object({
    ...recordShape,
    contactId: idSchema,
    ownerType: z.enum(Object.keys(OWNER_TYPE_LABELS)),
    ownerId: idSchema,
    priority: countSchema,
  })
  .refine((link) => link.id === getContactLinkId(link), { path: ['id'] });
