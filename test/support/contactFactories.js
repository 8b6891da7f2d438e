import { saveContact } from '../../src/services/contactService';
import { seedTeam } from './factories';

export const GRANT = { ownerType: 'player', ownerId: 'grant' };
export const HAWKS = { ownerType: 'team', ownerId: 'hawks' };

/** Saves a contact for each of `names`, with the name as its id, and links them to `ownerRef` in that order. */
export async function seedContacts(context, ownerRef, names) {
  for (const name of names) {
    await saveContact(context, {
      id: name,
      name,
      phone: '(202) 555-0100',
      email: `${name.toLowerCase()}@example.com`,
      ownerRef,
    });
  }
}

/** Saves the team, and gives Miles Grant the contacts Ana (primary), Ben and Cam. */
export async function seedTeamWithContacts(context) {
  await seedTeam(context);
  await seedContacts(context, GRANT, ['Ana', 'Ben', 'Cam']);
}
