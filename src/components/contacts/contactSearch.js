import { getContactSearchText } from '../../models/contact';

export const CONTACT_SEARCH = {
  label: 'Search contacts',
  placeholder: 'Name, player or team',
  getText: getContactSearchText,
  emptyState: { icon: 'search', title: 'No contacts match', message: 'Try a name, a player, a team or a number.' },
};
