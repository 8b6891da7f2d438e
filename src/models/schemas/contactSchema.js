import { z } from 'zod';
import { getContactLinkId } from '../contactLink';
import { OWNER_TYPE_LABELS } from '../owner';
import { countSchema, idSchema, recordShape } from './commonSchemas';

// Both patterns are loose on purpose: address books hold extensions, short codes and international addresses.
const PHONE_PATTERN = /^$|\d/;
const EMAIL_PATTERN = /^$|^[^\s@]+@[^\s@]+$/;

export const contactInputSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  relation: z.string().trim(),
  phone: z.string().trim().regex(PHONE_PATTERN, 'Enter a phone number, or leave this empty.'),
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
