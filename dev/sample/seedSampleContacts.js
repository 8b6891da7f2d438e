import { linkContact } from '../../src/services/contactLinkService';
import { saveContact } from '../../src/services/contactService';
import { normalizeText } from '../../src/utils/text';

// Name, relation, the end of a fictional 555-01xx number, and the owners by type. An owner's first contact is primary.
const CONTACTS = [
  ['Renee Grant', 'Mother', '12', { player: ['grant'] }],
  ['Marcus Grant', 'Father', '13', { player: ['grant'] }],
  ['Odessa Wright', 'Grandmother', '19', { player: ['grant', 'brooks'] }],
  ['Tom Delaney', 'Head coach', '01', { team: ['hawks'] }],
  ['Kate Sorensen', 'Head coach', '02', { team: ['storm'] }],
  ['Anika Patel', 'Mother, team manager', '24', { player: ['patel'], team: ['hawks'] }],
  ['Lee Carver', 'Athletic trainer', '05', { team: ['hawks', 'storm'] }],
  ['Lucía Reyes', 'Mother', '31', { player: ['reyes'] }],
  ['Ngozi Okafor', 'Mother', '37', { player: ['okafor'] }],
  ['Paul Ellis', 'Father', '52', { player: ['ellis'] }],
  ['Andre Cole', 'Guardian', '58', { player: ['cole'] }],
  ['Jenna Brooks', 'Aunt', '66', { player: ['brooks'] }],
];

export async function seedSampleContacts(context) {
  for (const [name, relation, phoneSuffix, ownerSlugsByType] of CONTACTS) {
    const nameParts = normalizeText(name).split(' ');
    const { id: contactId } = await saveContact(context, {
      id: `sample-contact-${nameParts.join('-')}`,
      name,
      relation,
      phone: `(202) 555-01${phoneSuffix}`,
      email: `${nameParts.join('.')}@example.com`,
    });
    for (const [ownerType, slugs] of Object.entries(ownerSlugsByType)) {
      for (const slug of slugs) await linkContact(context, { ownerType, ownerId: `sample-${slug}`, contactId });
    }
  }
}
