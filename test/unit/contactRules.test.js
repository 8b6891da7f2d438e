import { CONTACT_DEFAULTS } from '../../src/models/contact';
import { CONTACT_CHANNELS, listContactChannels } from '../../src/models/contactChannel';
import { buildImportReview, findLocalCopy } from '../../src/models/contactImport';
import { createContactLink, renumberContactLinks } from '../../src/models/contactLink';
import { contactInputSchema, contactLinkSchema } from '../../src/models/schemas/contactSchema';
import { getFieldErrors } from '../../src/models/validation';

const buildContact = (fields) => ({ ...CONTACT_DEFAULTS, name: 'Dana Lund', ...fields });

const buildLink = ({ updatedAt = 1, ...fields }) => ({
  ...createContactLink({ ownerType: 'player', ownerId: 'grant', ...fields }),
  updatedAt,
});

const DEVICE_CONTACT = {
  sourceDeviceId: 'device-1',
  name: 'Dana Lund',
  phones: ['(202) 555-0143', '(202) 555-0178'],
  emails: ['dana@example.com'],
};

describe('validation', () => {
  test.each([
    '',
    '202.555.0143',
    '+44 20 7946 0958',
    '\u202a+1 (202) 555\u20110143\u202c',
    '202-555-0143 Ext. 12',
    '5550143,,12#',
  ])('accepts the phone %j', (phone) => {
    expect(getFieldErrors(contactInputSchema, buildContact({ phone }))).toEqual({});
  });

  test.each([
    ['name', '  '],
    ['phone', 'ask Sam'],
    ['phone', '555-0143 or 555-0178'],
    ['email', 'dana.example.com'],
    ['email', 'dana@example.com, sam@example.com'],
  ])('refuses the %s %j', (field, value) => {
    expect(Object.keys(getFieldErrors(contactInputSchema, buildContact({ [field]: value })))).toEqual([field]);
  });

  test('refuses a link whose id does not derive from its owner and contact', () => {
    const link = { ...buildLink({ contactId: 'ana', priority: 0 }), id: 'other' };
    expect(Object.keys(getFieldErrors(contactLinkSchema, link))).toEqual(['id']);
  });
});

describe('channels', () => {
  test.each([
    ['call', '+1 (202) 555-0143', 'tel:+12025550143'],
    ['call', '202-555-0143 ext. 12', 'tel:2025550143,12'],
    ['call', '5550143;12#', 'tel:5550143,12%23'],
    ['message', '202-555-0143 x12', 'sms:2025550143'],
    ['mail', 'dana.lund@example.com', 'mailto:dana.lund@example.com'],
    ['mail', 'dana@example.com?body=text', 'mailto:dana@example.com%3Fbody%3Dtext'],
  ])('%s for %j opens %s', (channel, value, expectedUrl) => {
    expect(CONTACT_CHANNELS[channel].buildUrl(value)).toBe(expectedUrl);
  });

  test('a contact with no phone can only be emailed', () => {
    expect(listContactChannels(buildContact({ email: 'dana@example.com' }))).toEqual(['mail']);
  });
});

describe('import', () => {
  test.each([
    ['its device id, after a rename', { name: 'Erik’s mom', sourceDeviceId: 'device-1' }],
    ['its name and any of its numbers', { name: 'dana lund', phone: '202.555.0178' }],
    ['its name and email address', { email: 'Dana@Example.com' }],
  ])('finds the local copy by %s', (_description, fields) => {
    const contact = buildContact(fields);
    expect(findLocalCopy([contact], DEVICE_CONTACT)).toBe(contact);
  });

  test.each([
    ['only the name', {}],
    ['only a household number', { name: 'Per Lund', phone: '(202) 555-0143' }],
  ])('a contact that shares %s is another person', (_description, fields) => {
    expect(findLocalCopy([buildContact(fields)], DEVICE_CONTACT)).toBeNull();
  });

  test('the review keeps stored values and fills only the empty ones', () => {
    const stored = buildContact({ name: 'Dana', relation: 'Mother', phone: '555-0199' });
    expect(buildImportReview(stored, DEVICE_CONTACT).values).toEqual({
      ...stored,
      email: 'dana@example.com',
      sourceDeviceId: 'device-1',
    });
  });

  test('the review lists a number once, however it is formatted', () => {
    const { phones } = buildImportReview(buildContact({ phone: '202-555-0178' }), DEVICE_CONTACT);
    expect(phones).toEqual(['202-555-0178', '(202) 555-0143']);
  });
});

describe('renumbering', () => {
  test('of two primaries, the more recently changed one stays', () => {
    const links = [
      buildLink({ contactId: 'ana', priority: 0 }),
      buildLink({ contactId: 'ben', priority: 0, updatedAt: 2 }),
    ];
    expect(renumberContactLinks(links)).toEqual([{ ...links[0], priority: 1 }]);
  });

  test('each owner is numbered separately', () => {
    const links = [
      buildLink({ contactId: 'ana', priority: 0 }),
      buildLink({ ownerId: 'reyes', contactId: 'ana', priority: 3 }),
    ];
    expect(renumberContactLinks(links)).toEqual([{ ...links[1], priority: 0 }]);
  });
});
